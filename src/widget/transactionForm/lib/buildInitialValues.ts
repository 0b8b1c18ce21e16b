import type { DisplayedBalance } from '~/entity/balance';
import type { PairRate } from '~/entity/rate';
import type { ApiSchemas } from '~/shared/api';
import { formatAmountInput } from '~/shared/money';
import type { GetExponent } from '~/shared/session';
import type { FormSource, FormValues, ParsedTransaction } from '../model/formValues';
import { EMPTY_RATE } from './applySelection';
import { listQuotedPairs } from './currencyPairs';
import { getDefaultCommission } from './defaultCommission';

interface PrefillContext {
  business: Pick<ApiSchemas['Business'], 'mainCurrency' | 'currencies' | 'defaultCommissions'>;
  /** The balances of the preselected account. */
  balances: readonly Pick<DisplayedBalance, 'currency' | 'amountMinor'>[];
  pairRates: readonly PairRate[];
  getExponent: GetExponent;
}

/** Returns the main currency, unless the customer holds only other currencies. */
function chooseCurrency({ business, balances }: PrefillContext): string {
  const heldCurrency = [business.mainCurrency, ...business.currencies].find((currency) =>
    balances.some((balance) => balance.currency === currency && balance.amountMinor > 0n)
  );
  return heldCurrency ?? business.mainCurrency;
}

function chooseTargetCurrency(currency: string, { business, pairRates }: PrefillContext): string {
  const quotedTargets = listQuotedPairs(pairRates, business.currencies)
    .filter((pair) => pair.currency === currency)
    .map((pair) => pair.toCurrency);
  const candidates = [...quotedTargets, business.mainCurrency, ...business.currencies];
  return candidates.find((candidate) => candidate !== currency) ?? '';
}

function copyTransaction(fields: ParsedTransaction['fields'], context: PrefillContext): FormValues {
  return {
    type: fields.type,
    accountId: fields.accountId,
    toAccountId: fields.toAccountId ?? '',
    currency: fields.currency,
    toCurrency: fields.toCurrency ?? chooseTargetCurrency(fields.currency, context),
    amount: formatAmountInput(fields.amountMinor, context.getExponent(fields.currency)),
    rate: fields.rate ?? '',
    rateDirection: fields.rateDirection ?? 'multiply',
    commissionType: fields.commissionType,
    commissionValue: fields.commissionType === 'none' ? '' : fields.commissionValue,
    memo: fields.memo ?? '',
    photoUris: [],
    reason: '',
  };
}

export function buildInitialValues(source: FormSource, context: PrefillContext): FormValues {
  if (source.kind === 'retry') return copyTransaction(source.item.request, context);
  if (source.kind === 'correction') return copyTransaction(source.original, context);

  const { type, accountId = '' } = source;
  const currency = chooseCurrency(context);
  return {
    type,
    accountId,
    toAccountId: '',
    currency,
    toCurrency: chooseTargetCurrency(currency, context),
    amount: '',
    ...EMPTY_RATE,
    ...getDefaultCommission(context.business.defaultCommissions, { type, currency }),
    memo: '',
    photoUris: [],
    reason: '',
  };
}
