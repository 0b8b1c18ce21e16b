import { usePairRates } from '../../model/usePairRates';
import { useRates } from '../../model/useRates';

/** Keeps both rate queries active, so that they are stored before any screen needs them offline. */
export function RatesLoader(): null {
  useRates();
  usePairRates();
  return null;
}
