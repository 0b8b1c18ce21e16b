import type { ApiSchemas } from '~/shared/api';
import { divideHalfUp, getPowerOfTen, MAX_AMOUNT_MINOR, parseScaledDecimal } from '~/shared/money';
import type { GetExponent } from '~/shared/session';

/** Maximum number of decimals in a rate or a percentage. */
export const RATE_SCALE = 6;
export const MAX_RATE = 10n ** 9n;

const SCALED_ONE = getPowerOfTen(RATE_SCALE);
const SCALED_HUNDRED = 100n * SCALED_ONE;
const MAX_SCALED_RATE = MAX_RATE * SCALED_ONE;

export type BreakdownInput = Pick<
  ApiSchemas['NewTransaction'],
  | 'type'
  | 'currency'
  | 'amountMinor'
  | 'commissionType'
  | 'commissionValue'
  | 'toCurrency'
  | 'rate'
  | 'rateDirection'
>;

export type Breakdown = Pick<
  ApiSchemas['Transaction'],
  'commissionMinor' | 'netMinor' | 'toAmountMinor'
>;

export type BreakdownError =
  | 'invalid_amount'
  | 'invalid_commission'
  | 'commission_exceeds_amount'
  | 'same_currency'
  | 'invalid_rate'
  | 'invalid_converted_amount';

function isAmountInRange(amountMinor: bigint): boolean {
  return amountMinor > 0n && amountMinor <= MAX_AMOUNT_MINOR;
}

/** Returns `decimal` × 10^RATE_SCALE, or null unless it is a percentage from 0 to 100. */
export function parseScaledPercent(decimal: string): bigint | null {
  const percent = parseScaledDecimal(decimal, RATE_SCALE);
  return percent !== null && percent <= SCALED_HUNDRED ? percent : null;
}

function calculateCommission(input: BreakdownInput, exponent: number): bigint | null {
  switch (input.commissionType) {
    case 'none':
      return 0n;
    case 'fixed': {
      const commission = parseScaledDecimal(input.commissionValue, exponent);
      return commission !== null && commission <= MAX_AMOUNT_MINOR ? commission : null;
    }
    case 'percent': {
      const percent = parseScaledPercent(input.commissionValue);
      if (percent === null) return null;
      return divideHalfUp(BigInt(input.amountMinor) * percent, SCALED_HUNDRED);
    }
  }
}

function convertAmount(
  input: BreakdownInput,
  getExponent: GetExponent
): { toAmountMinor: number } | { error: BreakdownError } {
  if (!input.toCurrency || input.toCurrency === input.currency) return { error: 'same_currency' };
  const rate = parseScaledDecimal(input.rate ?? '', RATE_SCALE);
  if (!rate || rate > MAX_SCALED_RATE) return { error: 'invalid_rate' };

  const [multiplier, divisor] =
    input.rateDirection === 'divide' ? [SCALED_ONE, rate] : [rate, SCALED_ONE];
  const toAmount = divideHalfUp(
    BigInt(input.amountMinor) * multiplier * getPowerOfTen(getExponent(input.toCurrency)),
    divisor * getPowerOfTen(getExponent(input.currency))
  );
  if (!isAmountInRange(toAmount)) return { error: 'invalid_converted_amount' };
  return { toAmountMinor: Number(toAmount) };
}

/** The server has the same calculation. Both run test/cases/breakdown.json. */
export function calculateBreakdown(
  input: BreakdownInput,
  getExponent: GetExponent
): Breakdown | { error: BreakdownError } {
  const amount = BigInt(input.amountMinor);
  if (!isAmountInRange(amount)) return { error: 'invalid_amount' };

  const commission = calculateCommission(input, getExponent(input.currency));
  if (commission === null) return { error: 'invalid_commission' };
  const isDeposit = input.type === 'deposit';
  if (isDeposit && commission >= amount) return { error: 'commission_exceeds_amount' };

  const conversion =
    input.type === 'exchange' ? convertAmount(input, getExponent) : { toAmountMinor: null };
  if ('error' in conversion) return conversion;

  // Each value is at most 2 × 10^15, which a number holds exactly.
  return {
    commissionMinor: Number(commission),
    netMinor: Number(isDeposit ? amount - commission : -(amount + commission)),
    toAmountMinor: conversion.toAmountMinor,
  };
}
