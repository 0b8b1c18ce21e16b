import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Text } from '~/shared/ui';
import type { CurrencyPair } from '../../lib/currencyPairs';
import type { PairRatesValues } from '../../model/rateSchemas';
import { AddPairSheet } from '../AddPairSheet';
import { PairFields } from '../PairFields';

export function PairList(): ReactElement {
  const { t } = useTranslation('rates');
  const { values, dirty, setValues, setTouched } = useFormikContext<PairRatesValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { items } = values;

  function addPair(pair: CurrencyPair): void {
    setIsSheetOpen(false);
    void setValues({ items: [...items, { ...pair, buyRate: '', sellRate: '' }] });
  }

  function removePair(removedIndex: number): void {
    // Formik stores `touched` by index, and the later pairs move up.
    void setTouched({}, false);
    void setValues({ items: items.filter((_, index) => index !== removedIndex) });
  }

  const addButton = (
    <Button
      variant={items.length === 0 && !dirty ? 'primary' : 'secondary'}
      icon="add"
      label={t('pairs.add')}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon="swap-horizontal"
          title={t('pairs.emptyTitle')}
          message={t('pairs.emptyMessage')}>
          {addButton}
        </EmptyState>
      ) : (
        <>
          <Text color="muted">{t('pairs.hint')}</Text>
          {items.map((pair, index) => (
            <PairFields
              key={`${pair.base}/${pair.quote}`}
              name={`items.${index}`}
              pair={pair}
              onRemove={() => removePair(index)}
            />
          ))}
          {addButton}
        </>
      )}
      {isSheetOpen && (
        <AddPairSheet listedPairs={items} onAdd={addPair} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
