import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairRates, useSavePairRates } from '~/entity/rate';
import { createPairRatesSchema, type PairRatesValues } from '../../model/rateSchemas';
import { PairList } from '../PairList';
import { RateFormLoader } from '../RateFormLoader';
import { RateFormScreen } from '../RateFormScreen';

export function PairRatesPage(): ReactElement {
  const { t } = useTranslation('rates');
  const query = usePairRates();
  const { mutateAsync: savePairRates } = useSavePairRates();
  const title = t('pairs.title');

  return (
    <RateFormLoader
      title={title}
      query={query}
      renderForm={(pairRates) => (
        <RateFormScreen<PairRatesValues>
          title={title}
          initialValues={{ items: pairRates }}
          isInitiallyEmpty={pairRates.length === 0}
          schema={createPairRatesSchema(t)}
          onSave={savePairRates}>
          <PairList />
        </RateFormScreen>
      )}
    />
  );
}
