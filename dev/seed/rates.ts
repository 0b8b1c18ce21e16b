export const RATE_SNAPSHOT = { base: 'USD', quotes: { EUR: '0.92', ILS: '3.70', JOD: '0.709' } };

export const PAIR_RATES = [
  { base: 'USD', quote: 'ILS', buyRate: '3.68', sellRate: '3.72' },
  { base: 'EUR', quote: 'ILS', buyRate: '3.99', sellRate: '4.05' },
  { base: 'JOD', quote: 'ILS', buyRate: '5.18', sellRate: '5.25' },
  { base: 'EUR', quote: 'USD', buyRate: '1.078', sellRate: '1.095' },
  { base: 'USD', quote: 'JOD', buyRate: '0.707', sellRate: '0.711' },
];
