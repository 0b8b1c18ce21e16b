import type { FormValues, Selection } from '../model/formValues';
import {
  type Commission,
  type DefaultCommissions,
  getDefaultCommission,
} from './defaultCommission';

export const EMPTY_RATE = { rate: '', rateDirection: 'multiply' } as const;

function getNextCommission(
  values: FormValues,
  next: Selection,
  defaults: DefaultCommissions
): Commission {
  const { commissionType, commissionValue } = values;
  const previousDefault = getDefaultCommission(defaults, values);
  const isDefault =
    commissionType === previousDefault.commissionType &&
    commissionValue === previousDefault.commissionValue;
  if (isDefault || next.type !== values.type) return getDefaultCommission(defaults, next);

  // The type stays fixed, so that Save asks for the amount in the new currency.
  const isStale = commissionType === 'fixed' && next.currency !== values.currency;
  return { commissionType, commissionValue: isStale ? '' : commissionValue };
}

/** Changes the type or a currency, and resets each value whose meaning would change with it. */
export function applySelection(
  values: FormValues,
  changes: Partial<Selection>,
  defaults: DefaultCommissions
): FormValues {
  const next = { ...values, ...changes };
  if (next.toCurrency === next.currency) next.toCurrency = values.currency;

  const isRateCurrent =
    next.type === values.type &&
    next.currency === values.currency &&
    next.toCurrency === values.toCurrency;
  return {
    ...next,
    ...getNextCommission(values, next, defaults),
    ...(!isRateCurrent && EMPTY_RATE),
  };
}
