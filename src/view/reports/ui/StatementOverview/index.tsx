import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement } from '~/entity/report';
import { Text } from '~/shared/ui';
import { findByCurrency } from '../../lib/previewRows';
import { TotalsCard } from '../TotalsCard';

interface StatementOverviewProps {
  statement: Statement;
  currency: string;
}

export function StatementOverview({
  statement,
  currency,
}: StatementOverviewProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const section = findByCurrency(statement.currencies, currency);
  if (!section) return null;

  return (
    <>
      <TotalsCard
        currency={currency}
        lines={[
          [t('statement.opening'), section.openingMinor],
          [t('statement.debits'), section.debitMinor],
          [t('statement.credits'), section.creditMinor],
        ]}
        result={[t('statement.closing'), section.closingMinor]}
      />
      <Text size="caption" color="muted">
        {t('statement.legend')}
      </Text>
    </>
  );
}
