import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDateInZone, useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { Badge, Text } from '~/shared/ui';
import { useIsOutdated } from '../../model/useIsOutdated';

/** Shows when rates were set, as a warning label once they are over 24 hours old. */
export function RateDate({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation('rates');
  const { timeZone } = useProfile().business;
  const { formatDate, formatDateTime } = useDateFormatter(timeZone);

  if (useIsOutdated(timestamp)) {
    const date = formatDate(getDateInZone(timestamp, timeZone));
    return <Badge tone="note" icon="calendar-outline" label={t('date.outdated', { date })} />;
  }
  return (
    <Text size="caption" color="muted">
      {t('date.current', { date: formatDateTime(timestamp) })}
    </Text>
  );
}
