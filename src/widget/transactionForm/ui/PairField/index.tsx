import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairRates } from '~/entity/rate';
import { useProfile } from '~/shared/session';
import { Banner, Chip, ChipRow, Field } from '~/shared/ui';
import { type CurrencyPair, formatPair, listQuotedPairs } from '../../lib/currencyPairs';
import { type CurrencyChoiceProps, CurrencyField } from '../CurrencyField';

/** Offers each pair that the owner quotes as one tap, and any other pair as two currencies. */
export function PairField(props: CurrencyChoiceProps): ReactElement {
  const { pair: currentPair, initialPair, onChange } = props;
  const { t } = useTranslation('transactionForm');
  const { currencies } = useProfile().business;
  const { data: pairRates = [] } = usePairRates();
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  if (currencies.length < 2) return <Banner variant="warning" message={t('pair.unavailable')} />;

  // The preselected pair is first, so that it is visible without scrolling.
  const initialCodes = [initialPair.currency, initialPair.toCurrency];
  const getRank = ({ currency, toCurrency }: CurrencyPair): number =>
    initialCodes.includes(currency) && initialCodes.includes(toCurrency) ? 0 : 1;
  const pairs = listQuotedPairs(pairRates, currencies).sort(
    (left, right) => getRank(left) - getRank(right)
  );
  const selectedPair = isOtherChosen
    ? undefined
    : pairs.find((pair) => formatPair(pair) === formatPair(currentPair));

  return (
    <>
      {pairs.length > 0 && (
        <Field label={t('pair.label')}>
          <ChipRow isScrollable role="radiogroup" aria-label={t('pair.label')}>
            {pairs.map((pair) => (
              <Chip
                key={formatPair(pair)}
                role="radio"
                label={formatPair(pair)}
                isSelected={pair === selectedPair}
                onPress={() => {
                  setIsOtherChosen(false);
                  onChange(pair);
                }}
              />
            ))}
            <Chip
              role="radio"
              label={t('pair.other')}
              isSelected={!selectedPair}
              onPress={() => setIsOtherChosen(true)}
            />
          </ChipRow>
        </Field>
      )}
      {!selectedPair && (
        <>
          <CurrencyField {...props} name="currency" label={t('pair.source')} />
          <CurrencyField {...props} name="toCurrency" label={t('pair.target')} />
        </>
      )}
    </>
  );
}
