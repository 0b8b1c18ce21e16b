import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DailySummary } from '~/entity/report';
import { formatDate } from '~/shared/date';
import { useLanguage } from '~/shared/i18n';
import { Amount, DetailRow, Divider, Text } from '~/shared/ui';
import { buildChartLayout } from '../../lib/commissionChart';
import { ChartBars } from './ChartBars';

interface CommissionChartProps {
  summary: DailySummary;
  currency: string;
}

export function CommissionChart({ summary, currency }: CommissionChartProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const layout = useMemo(() => buildChartLayout(summary, currency), [summary, currency]);
  const [selectedDate, setSelectedDate] = useState<string>();
  if (!layout) return null;

  const selectedBar = layout.bars.find(({ date }) => date === selectedDate) ?? layout.highestBar;
  const date = formatDate(selectedBar.date, language);

  return (
    <View className="-mb-1.5 mt-3 gap-1.5">
      <ChartBars
        label={t('summary.chart', { currency })}
        layout={layout}
        selectedDate={selectedBar.date}
        onSelect={setSelectedDate}
      />
      <View className="flex-row justify-between gap-4 pb-1">
        <Text size="caption" color="muted" className="shrink">
          {formatDate(summary.startDate, language)}
        </Text>
        <Text size="caption" color="muted" align="end" className="shrink">
          {formatDate(summary.endDate, language)}
        </Text>
      </View>
      <Divider />
      <DetailRow label={selectedBar === layout.highestBar ? t('summary.bestDay', { date }) : date}>
        <Amount amountMinor={selectedBar.commissionMinor} currency={currency} />
      </DetailRow>
    </View>
  );
}
