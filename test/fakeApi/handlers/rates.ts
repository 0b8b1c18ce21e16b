import type { ApiSchemas } from '~/shared/api';
import { requireMember, requireOwner } from '../access';
import { getCurrentTime } from '../database';
import { refuseRequest } from '../errors';
import { publishEvents } from '../events';
import { http } from '../http';
import { buildSinglePage } from '../paginate';

type NewPairRate = ApiSchemas['NewPairRate'];

function isSamePairRate(left: NewPairRate, right: NewPairRate): boolean {
  const fields = ['base', 'quote', 'buyRate', 'sellRate'] as const;
  return fields.every((field) => left[field] === right[field]);
}

function checkPairRate({ base, quote, buyRate, sellRate }: NewPairRate): void {
  if (base === quote) refuseRequest('same_currency', 'quote');
  const isValid = Number(buyRate) > 0 && Number(buyRate) <= Number(sellRate);
  if (!isValid) refuseRequest('invalid_rate', 'buyRate');
}

export const rateHandlers = [
  http.get('/rates', ({ request, response }) =>
    response(200).json(requireMember(request).office.rates)
  ),

  http.put('/rates', async ({ request, response }) => {
    const { office } = requireOwner(request);
    const { base, quotes, quoteDirections } = await request.json();
    const areQuotesValid = Object.values(quotes).every((quote) => Number(quote) > 0);
    if (!areQuotesValid) refuseRequest('invalid_rate', 'quotes');

    const fetchedAt = getCurrentTime();
    office.rates = { base, quotes, quoteDirections: quoteDirections ?? {}, fetchedAt };
    publishEvents(office, 'rates');
    return response(200).json(office.rates);
  }),

  http.get('/pair-rates', ({ request, response }) =>
    response(200).json(buildSinglePage(requireMember(request).office.pairRates))
  ),

  http.put('/pair-rates', async ({ request, response }) => {
    const { office } = requireOwner(request);
    const { items } = await request.json();
    items.forEach(checkPairRate);

    office.pairRates = items.map((item) => {
      const unchanged = office.pairRates.find((stored) => isSamePairRate(stored, item));
      return unchanged ?? { ...item, updatedAt: getCurrentTime() };
    });
    publishEvents(office, 'pair_rates');
    return response(200).json(buildSinglePage(office.pairRates));
  }),
];
