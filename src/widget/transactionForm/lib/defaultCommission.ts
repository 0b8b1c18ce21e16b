import type { ApiSchemas } from '~/shared/api';
import type { FormValues, Selection } from '../model/formValues';

export type Commission = Pick<FormValues, 'commissionType' | 'commissionValue'>;
export type DefaultCommissions = readonly ApiSchemas['DefaultCommission'][];

/** A fixed default applies only in its own currency. */
export function getDefaultCommission(
  defaults: DefaultCommissions,
  { type, currency }: Pick<Selection, 'type' | 'currency'>
): Commission {
  const match = defaults.find((commission) => commission.type === type);
  const isApplicable =
    match?.commissionType === 'percent' ||
    (match?.commissionType === 'fixed' && match.currency === currency);
  return isApplicable
    ? { commissionType: match.commissionType, commissionValue: match.commissionValue }
    : { commissionType: 'none', commissionValue: '' };
}
