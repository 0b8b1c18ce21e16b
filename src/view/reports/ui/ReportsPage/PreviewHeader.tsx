import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutboxState } from '~/entity/outbox';
import type { Report } from '~/entity/report';
import { Banner, ChipGroup, Text, Title } from '~/shared/ui';
import { StatementOverview } from '../StatementOverview';
import { SummaryOverview } from '../SummaryOverview';

interface PreviewHeaderProps {
  report: Report;
  currencies: string[];
  /** Undefined if `currencies` is empty. */
  currency: string | undefined;
  onCurrencyChange(currency: string): void;
}

export function PreviewHeader(props: PreviewHeaderProps): ReactElement {
  const { report, currencies, currency, onCurrencyChange } = props;
  const { t } = useTranslation('reports');
  const unsyncedCount = useOutboxState(
    ({ items, colleagueItems }) => items.length + colleagueItems.length
  );

  return (
    <>
      {unsyncedCount > 0 && (
        <Banner
          variant="note"
          icon="time-outline"
          message={t('unsynced', { count: unsyncedCount })}
        />
      )}
      {!!currency && (
        <>
          <View className="gap-1">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Title size="heading">{t('preview.title')}</Title>
              {currencies.length > 1 && (
                <Text size="caption" color="muted" className="max-w-full">
                  {t('preview.allCurrencies')}
                </Text>
              )}
            </View>
            {currencies.length > 1 && (
              <ChipGroup
                isScrollable
                label={t('currency')}
                options={currencies.map((code) => ({ value: code, label: code }))}
                value={currency}
                onChange={onCurrencyChange}
              />
            )}
          </View>
          {report.type === 'statement' ? (
            <StatementOverview statement={report} currency={currency} />
          ) : (
            <SummaryOverview summary={report} currency={currency} />
          )}
        </>
      )}
    </>
  );
}
