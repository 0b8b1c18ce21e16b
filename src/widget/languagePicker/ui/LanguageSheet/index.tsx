import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS, useChangeLanguage, useErrorMessage, useLanguage } from '~/shared/i18n';
import { SelectSheet, type SheetControlProps, showToast } from '~/shared/ui';

export function LanguageSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();

  return (
    <SelectSheet
      {...sheetProps}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) =>
        changeLanguage(value).catch((error: unknown) => showToast(getErrorMessage(error), 'error'))
      }
    />
  );
}
