import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolateLtrText } from '~/shared/i18n';
import { useGetExponent, useProfile } from '~/shared/session';
import { Amount, Badge, Spinner, Text } from '~/shared/ui';
import { calculateTotal, type CurrencyAmount } from '../../lib/calculateTotal';
import { useRates } from '../../model/useRates';
import { RateDate } from '../RateDate';

interface MainCurrencyTotalProps {
  balances: readonly CurrencyAmount[];
}

export function MainCurrencyTotal({ balances }: MainCurrencyTotalProps): ReactElement {
  const { t } = useTranslation('rates');
  const { mainCurrency } = useProfile().business;
  const getExponent = useGetExponent();
  const { data: snapshot, isPending } = useRates();
  const { totalMinor, missingCurrencies, isConverted } = calculateTotal(
    balances,
    mainCurrency,
    snapshot,
    getExponent
  );
  const isIncomplete = missingCurrencies.length > 0;
  const isLoading = isPending && isIncomplete;

  return (
    <View className="gap-1">
      <View
        accessible
        role="row"
        className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text color="muted">{t('total.label', { currency: mainCurrency })}</Text>
        {isLoading && <Spinner />}
        {!isLoading && totalMinor !== null && (
          <Amount size="large" amountMinor={totalMinor} currency={mainCurrency} />
        )}
      </View>
      {isConverted && snapshot && <RateDate timestamp={snapshot.fetchedAt} />}
      {isIncomplete && !isLoading && (
        <Badge
          tone="danger"
          icon="alert-circle"
          label={t('total.missing', { currencies: isolateLtrText(missingCurrencies.join(', ')) })}
        />
      )}
    </View>
  );
}
