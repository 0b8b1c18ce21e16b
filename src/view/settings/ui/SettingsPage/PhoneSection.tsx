import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLanguage } from '~/shared/i18n';
import { Row, RowGroup } from '~/shared/ui';
import { AppLockRow } from '~/widget/appLock';
import { LanguageSheet } from '~/widget/languagePicker';

export function PhoneSection(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup title={t('sections.phone')}>
        <AppLockRow />
        <Row
          icon="globe-outline"
          label={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <LanguageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
