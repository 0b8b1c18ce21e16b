import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type ApiSchemas, TEXT_LIMITS } from '~/shared/api';
import { isTimeZoneSupported } from '~/shared/date';

export type BusinessValues = ApiSchemas['NewBusiness'];

export function useBusinessSchema(): z.ZodType<BusinessValues> {
  const { t } = useTranslation('business');
  return z.object({
    name: z.string().trim().min(1).max(TEXT_LIMITS.name),
    timeZone: z.string().refine(isTimeZoneSupported, t('unsupportedTimeZone')),
    mainCurrency: z.string(),
    currencies: z.array(z.string()),
  });
}
