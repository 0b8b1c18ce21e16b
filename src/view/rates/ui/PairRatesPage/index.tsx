import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairRates, useSavePairRates } from '~/entity/rate';
import { createPairRatesSchema, type PairRatesValues } from '../../model/rateSchemas';
import { useDirectionWarning } from '../../model/useDirectionWarning';
import { PairList } from '../PairList';
import { RateFormLoader } from '../RateFormLoader';
import { RateFormScreen } from '../RateFormScreen';

export function PairRatesPage(): ReactElement {
  const { t } = useTranslation('rates');
  const query = usePairRates();
  const { mutateAsync: savePairRates } = useSavePairRates();
  const getWarning = useDirectionWarning(query.data ?? []);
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
          getWarning={getWarning}
          onSave={savePairRates}>
          <PairList />
        </RateFormScreen>
      )}
    />
  );
}
