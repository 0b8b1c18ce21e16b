import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { COMMISSION_TYPES } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { useGetExponent } from '~/shared/session';
import { parseFixedCommission, parsePercentCommission } from '../lib/parseCommissionValue';

type Commission = Omit<ApiSchemas['DefaultCommission'], 'type'>;

/** The schema converts the form's values into a commission, or into null for none. */
export function useCommissionSchema(): z.ZodType<Commission | null> {
  const { t } = useTranslation('business');
  const getExponent = useGetExponent();

  return z
    .object({
      commissionType: z.enum(COMMISSION_TYPES),
      commissionValue: z.string(),
      currency: z.string(),
    })
    .transform(({ commissionType, commissionValue, currency }, context) => {
      if (commissionType === 'none') return null;
      const isFixed = commissionType === 'fixed';
      const result = isFixed
        ? parseFixedCommission(commissionValue, getExponent(currency))
        : parsePercentCommission(commissionValue);
      if ('error' in result) {
        const message = t(`commissions.errors.${result.error}`);
        context.addIssue({ code: 'custom', path: ['commissionValue'], message });
        return z.NEVER;
      }
      return {
        commissionType,
        commissionValue: result.decimal,
        currency: isFixed ? currency : null,
      };
    });
}
