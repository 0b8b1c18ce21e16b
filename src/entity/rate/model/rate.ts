import type { ApiSchemas } from '~/shared/api';

export type RateSnapshot = ApiSchemas['RateSnapshot'];
export type PairRate = ApiSchemas['PairRate'];

/** Converts a source currency into a target currency by multiplying or dividing by `rate`. */
export interface DirectedRate {
  rate: string;
  rateDirection: ApiSchemas['RateDirection'];
}

/** The owner's rate for one side of a pair. */
export interface PairQuote extends DirectedRate {
  updatedAt: string;
}
