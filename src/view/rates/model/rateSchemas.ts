import type { TFunction } from 'i18next';
import { z } from 'zod';
import { QUOTE_SCALE, type RatesByCurrency } from '~/entity/rate';
import { MAX_RATE, RATE_SCALE } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { getPowerOfTen, parseDecimalInput, parseScaledDecimal } from '~/shared/money';

export type PairRatesValues = ApiSchemas['PairRatesRequest'];

/** Parses a rate field into the API's decimal string. An empty field stays empty. */
function createRateSchema(t: TFunction<'rates'>, scale: number): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    if (text === '') return text;
    const result = parseDecimalInput(text, scale);
    const decimal = 'decimal' in result ? result.decimal : '';
    const scaledRate = parseScaledDecimal(decimal, scale);

    if ('error' in result && result.error === 'too_many_decimals') {
      context.addIssue(t('validation.tooManyDecimals', { max: String(scale) }));
    } else if (!scaledRate) {
      context.addIssue(t('validation.invalid'));
    } else if (scaledRate > MAX_RATE * getPowerOfTen(scale)) {
      context.addIssue(t('validation.tooLarge'));
    }
    return decimal;
  });
}

function isSpreadValid({ buyRate, sellRate }: ApiSchemas['NewPairRate']): boolean {
  const scaledBuyRate = parseScaledDecimal(buyRate, RATE_SCALE);
  const scaledSellRate = parseScaledDecimal(sellRate, RATE_SCALE);
  return !scaledBuyRate || !scaledSellRate || scaledBuyRate <= scaledSellRate;
}

export function createRatesSchema(t: TFunction<'rates'>): z.ZodType<RatesByCurrency> {
  return z.record(
    z.string(),
    z.object({
      rate: createRateSchema(t, QUOTE_SCALE),
      rateDirection: z.enum(['multiply', 'divide']),
    })
  );
}

export function createPairRatesSchema(t: TFunction<'rates'>): z.ZodType<PairRatesValues> {
  const rateSchema = z.string().min(1).pipe(createRateSchema(t, RATE_SCALE));
  const pairSchema = z
    .object({ base: z.string(), quote: z.string(), buyRate: rateSchema, sellRate: rateSchema })
    .refine(isSpreadValid, { path: ['sellRate'], error: t('validation.buyAboveSell') });
  return z.object({ items: z.array(pairSchema) });
}
