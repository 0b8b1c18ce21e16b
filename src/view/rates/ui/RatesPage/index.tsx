import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RateDate, restateRates, useRates, useSaveRates } from '~/entity/rate';
import { useProfile } from '~/shared/session';
import { Text } from '~/shared/ui';
import { buildRatesRequest } from '../../lib/buildRatesRequest';
import { createRatesSchema } from '../../model/rateSchemas';
import { RateField } from '../RateField';
import { RateFormLoader } from '../RateFormLoader';
import { RateFormScreen } from '../RateFormScreen';

export function RatesPage(): ReactElement {
  const { t } = useTranslation('rates');
  const { business } = useProfile();
  const { mainCurrency, currencies } = business;
  const query = useRates();
  const { mutateAsync: saveRates } = useSaveRates();
  const title = t('snapshot.title');

  return (
    <RateFormLoader
      title={title}
      query={query}
      renderForm={(snapshot) => (
        <RateFormScreen
          // The values are relative to these currencies, which another phone can change.
          key={[mainCurrency, ...currencies].join()}
          title={title}
          initialValues={restateRates(snapshot, mainCurrency, currencies)}
          schema={createRatesSchema(t)}
          onSave={(rates) => saveRates(buildRatesRequest(rates, snapshot, business))}>
          <View className="gap-2">
            <Text color="muted">{t('snapshot.hint', { currency: mainCurrency })}</Text>
            <RateDate timestamp={snapshot.fetchedAt} />
          </View>
          {currencies
            .filter((currency) => currency !== mainCurrency)
            .map((currency) => (
              <RateField key={currency} currency={currency} mainCurrency={mainCurrency} />
            ))}
        </RateFormScreen>
      )}
    />
  );
}
