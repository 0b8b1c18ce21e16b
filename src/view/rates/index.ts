export { PairRatesPage } from './ui/PairRatesPage';
export { RatesPage } from './ui/RatesPage';
