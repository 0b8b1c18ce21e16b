import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySummary } from '~/entity/report';
import { formatDate } from '~/shared/date';
import { useLanguage } from '~/shared/i18n';
import { Amount, Card, Text } from '~/shared/ui';
import { findByCurrency } from '../../lib/previewRows';
import { ActivityCard } from '../ActivityCard';
import { CommissionChart } from '../CommissionChart';
import { TotalsCard } from '../TotalsCard';

interface SummaryOverviewProps {
  summary: DailySummary;
  currency: string;
}

export function SummaryOverview({ summary, currency }: SummaryOverviewProps): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const totals = findByCurrency(summary.totals, currency);
  const position = findByCurrency(summary.positions, currency);

  return (
    <>
      {totals && (
        <>
          <Card>
            <Text size="caption" font="strong" color="muted">
              {t('summary.commission')}
            </Text>
            <Amount
              size="display"
              amountMinor={totals.commissionMinor}
              currency={currency}
              className="self-start"
            />
            <CommissionChart summary={summary} currency={currency} />
          </Card>
          <ActivityCard title={t('summary.totals')} activity={totals} />
          <Text size="caption" color="muted">
            {t('summary.legend')}
          </Text>
        </>
      )}
      {position && (
        <TotalsCard
          title={t('summary.positions', { date: formatDate(summary.endDate, language) })}
          currency={currency}
          lines={[
            [t('summary.owedToCustomers'), position.owedToCustomersMinor],
            [t('summary.owedByCustomers'), position.owedByCustomersMinor],
          ]}
          result={[t('summary.net'), position.netMinor]}
        />
      )}
    </>
  );
}
