import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  useChangeLanguage,
  useErrorMessage,
  useLanguage,
} from '~/shared/i18n';
import { SelectSheet, type SheetControlProps, showToast } from '~/shared/ui';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();

  return (
    <SelectSheet
      {...sheetProps}
      title={t('language')}
      options={OPTIONS}
      value={language}
      onChange={(value) =>
        changeLanguage(value).catch((error: unknown) => showToast(getErrorMessage(error), 'error'))
      }
    />
  );
}
