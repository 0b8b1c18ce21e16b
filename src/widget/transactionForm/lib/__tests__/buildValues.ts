import type { FormValues } from '../../model/formValues';

/** The default is a deposit of 100 USD, with values left over in the fields of the other types. */
export function buildValues(values: Partial<FormValues> = {}): FormValues {
  return {
    type: 'deposit',
    accountId: 'amal',
    toAccountId: 'bilal',
    currency: 'USD',
    toCurrency: 'ILS',
    amount: '100',
    rate: '3.68',
    rateDirection: 'multiply',
    commissionType: 'none',
    commissionValue: '',
    memo: '',
    photoUris: [],
    reason: '',
    ...values,
  };
}
