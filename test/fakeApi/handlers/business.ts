import type { ApiSchemas } from '~/shared/api';
import { CURRENCY_EXPONENTS } from '../../support/currencies';
import { requireOwner, requireSession } from '../access';
import type { Office } from '../database';
import { refuseRequest } from '../errors';
import { publishEvents } from '../events';
import { http } from '../http';
import { addStaffMember, buildOffice, includeCurrency } from '../offices';
import { buildSinglePage } from '../paginate';

function applyPatch({ business }: Office, patch: ApiSchemas['BusinessPatch']): Office['business'] {
  let currencies = patch.currencies ?? business.currencies;
  if (patch.mainCurrency) currencies = includeCurrency(currencies, patch.mainCurrency);
  return {
    ...business,
    currencies,
    name: patch.name ?? business.name,
    mainCurrency: patch.mainCurrency ?? business.mainCurrency,
    timeZone: patch.timeZone ?? business.timeZone,
    defaultCommissions: (patch.defaultCommissions ?? business.defaultCommissions).filter(
      ({ currency }) => !currency || currencies.includes(currency)
    ),
  };
}

function checkCurrencies(office: Office, { currencies, mainCurrency }: Office['business']): void {
  if (!currencies.includes(mainCurrency)) refuseRequest('invalid_request', 'currencies');
  const hasInactiveBalance = [...office.accounts.values()]
    .flatMap((account) => account.balances)
    .some(({ currency, amountMinor }) => amountMinor !== 0 && !currencies.includes(currency));
  if (hasInactiveBalance) refuseRequest('currency_in_use', 'currencies');
}

export const businessHandlers = [
  http.get('/me', ({ request, response }) => {
    const { email, membership } = requireSession(request).user;
    return response(200).json({
      email,
      staffMember: membership?.staffMember ?? null,
      business: membership?.office.business ?? null,
    });
  }),

  http.get('/currencies', ({ request, response }) => {
    requireSession(request);
    const entries = Object.entries(CURRENCY_EXPONENTS);
    const currencies = entries.map(([code, exponent]) => ({ code, exponent }));
    return response(200).json(buildSinglePage(currencies));
  }),

  http.post('/business', async ({ request, response }) => {
    const { user } = requireSession(request);
    if (user.membership) return response(200).json(requireOwner(request).office.business);

    const office = buildOffice(await request.json());
    const staffMember = addStaffMember(office, {
      authSubject: user.id,
      email: user.email,
      displayName: user.displayName,
      role: 'owner',
      canVoid: true,
      status: 'active',
    });
    user.membership = { office, staffMember };
    return response(201).json(office.business);
  }),

  http.patch('/business', async ({ request, response }) => {
    const { office } = requireOwner(request);
    const business = applyPatch(office, await request.json());
    checkCurrencies(office, business);
    office.business = business;
    publishEvents(office, 'business');
    return response(200).json(business);
  }),
];
