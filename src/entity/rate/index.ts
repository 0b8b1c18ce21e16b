export { isRateFarFromQuote } from './lib/pairQuote';
export type { PairQuote, PairRate, RateSnapshot } from './model/rate';
export { usePairQuote, usePairRates, useSavePairRates } from './model/usePairRates';
export { useRates, useSaveRates } from './model/useRates';
export { MainCurrencyTotal } from './ui/MainCurrencyTotal';
export { RateDate } from './ui/RateDate';
