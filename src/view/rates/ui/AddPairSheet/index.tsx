import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/shared/session';
import { Button, ChipGroup, Field, Sheet, Text } from '~/shared/ui';
import { type CurrencyPair, findUnpairedCurrencies } from '../../lib/currencyPairs';

interface CurrencyChoiceProps {
  label: string;
  currencies: string[];
  value: string;
  onChange(currency: string): void;
}

function CurrencyChoice({ currencies, ...choiceProps }: CurrencyChoiceProps): ReactElement {
  const options = currencies.map((currency) => ({ value: currency, label: currency }));
  return (
    <Field label={choiceProps.label}>
      <ChipGroup options={options} {...choiceProps} />
    </Field>
  );
}

interface AddPairSheetProps {
  listedPairs: readonly CurrencyPair[];
  onAdd(pair: CurrencyPair): void;
  onClose(): void;
}

/** Offers only pairs that are not listed yet, priced in the main currency by default. */
export function AddPairSheet({ listedPairs, onAdd, onClose }: AddPairSheetProps): ReactElement {
  const { t } = useTranslation(['rates', 'common']);
  const { mainCurrency, currencies } = useProfile().business;
  const [selectedBase, setSelectedBase] = useState<string | null>(null);
  const [selectedQuote, setSelectedQuote] = useState(mainCurrency);

  const findQuotes = (code: string): string[] =>
    findUnpairedCurrencies(code, currencies, listedPairs);
  const bases = currencies.filter((code) => findQuotes(code).length > 0);
  const base =
    selectedBase ?? bases.find((code) => findQuotes(code).includes(mainCurrency)) ?? bases[0];
  const quotes = base ? findQuotes(base) : [];
  const quote = quotes.includes(selectedQuote) ? selectedQuote : quotes[0];

  if (!base || !quote) {
    return (
      <Sheet isOpen title={t('pairs.add')} onClose={onClose}>
        <Text color="muted">{t('pairs.allListed')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={t('pairs.add')}
      onClose={onClose}
      footer={<Button label={t('common:actions.add')} onPress={() => onAdd({ base, quote })} />}>
      <CurrencyChoice
        label={t('pairs.base')}
        currencies={bases}
        value={base}
        onChange={setSelectedBase}
      />
      <CurrencyChoice
        label={t('pairs.quote')}
        currencies={quotes}
        value={quote}
        onChange={setSelectedQuote}
      />
    </Sheet>
  );
}
