import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPreview } from '~/entity/spreadsheet';
import { Amount, Card, DetailRow, SectionHeading, Text, Title } from '~/shared/ui';

export function ImportTotals({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { accountCount, errorCount, skippedAccounts, totals } = preview;

  return (
    <View className="gap-2 px-4 pt-3">
      {errorCount > 0 && <SectionHeading>{t('import.validRows')}</SectionHeading>}
      <Card>
        <Title className="pb-1">{t('import.newCount', { count: accountCount })}</Title>
        {totals.map(({ currency, amountMinor }) => (
          <DetailRow key={currency} label={t('import.total', { currency })}>
            <Amount amountMinor={amountMinor} currency={currency} />
          </DetailRow>
        ))}
        {skippedAccounts.length > 0 && (
          <DetailRow label={t('import.skippedRows')}>{String(skippedAccounts.length)}</DetailRow>
        )}
      </Card>
      <Text size="caption" color="muted">
        {t(totals.length > 0 ? 'import.totalsHint' : 'import.noBalances')}
      </Text>
    </View>
  );
}
