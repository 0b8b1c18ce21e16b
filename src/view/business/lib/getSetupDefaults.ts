import type { ApiSchemas } from '~/shared/api';
import type { Localization } from '~/shared/device';

const FALLBACK_CURRENCY = 'USD';

export function getSetupDefaults(
  localization: Localization,
  currencyCodes: string[]
): ApiSchemas['NewBusiness'] {
  const phoneCurrency = localization.getCurrencyCode();
  const phoneTimeZone = localization.getTimeZone();
  const mainCurrency = currencyCodes.find((code) => code === phoneCurrency) ?? FALLBACK_CURRENCY;

  return {
    name: '',
    mainCurrency,
    currencies: [...new Set([mainCurrency, 'USD', 'EUR'])],
    // A phone can report an offset such as "GMT+03:00", which is not an IANA name.
    timeZone: phoneTimeZone?.includes('/') ? phoneTimeZone : 'UTC',
  };
}
