export { QUOTE_SCALE } from './lib/fraction';
export { findConflictingRate, isRateFarFromQuote } from './lib/pairQuote';
export {
  buildSnapshot,
  OPPOSITE_DIRECTIONS,
  type RatesByCurrency,
  restateRates,
  swapRateDirection,
} from './lib/restateRates';
export type { DirectedRate, PairQuote, PairRate, RateSnapshot } from './model/rate';
export { usePairQuote, usePairRates, useSavePairRates } from './model/usePairRates';
export { useRates, useSaveRates } from './model/useRates';
export { MainCurrencyTotal } from './ui/MainCurrencyTotal';
export { RateDate } from './ui/RateDate';
export { RatesLoader } from './ui/RatesLoader';
export { useRateFieldLayout } from './ui/useRateFieldLayout';
