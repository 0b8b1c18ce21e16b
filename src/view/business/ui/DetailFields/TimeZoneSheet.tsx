import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '~/shared/i18n';
import { SelectSheet } from '~/shared/ui';
import { buildTimeZoneOptions } from '../../lib/selectOptions';

interface TimeZoneSheetProps {
  value: string;
  onChange(timeZone: string): void;
  onClose(): void;
}

/** Mounted only while open, so that building its options does not delay the form. */
export function TimeZoneSheet(props: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation('business');
  const language = useLanguage();
  const options = useMemo(
    () => buildTimeZoneOptions(props.value, language),
    [props.value, language]
  );
  return <SelectSheet isOpen title={t('timeZone')} options={options} {...props} />;
}
