import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_KINDS, type CurrencyActivity } from '~/entity/report';
import { TotalsCard } from '../TotalsCard';

const LISTED_KINDS = [...ACTIVITY_KINDS, 'openingBalances'] as const;

interface ActivityCardProps {
  title: string;
  activity: CurrencyActivity;
}

export function ActivityCard({ title, activity }: ActivityCardProps): ReactElement {
  const { t } = useTranslation('reports');

  return (
    <TotalsCard
      title={title}
      currency={activity.currency}
      lines={LISTED_KINDS.filter((kind) => activity[kind].count > 0).map((kind) => [
        `${t(`activity.${kind}`)} (${activity[kind].count})`,
        activity[kind].amountMinor,
      ])}
      result={[t('summary.commission'), activity.commissionMinor]}
    />
  );
}
