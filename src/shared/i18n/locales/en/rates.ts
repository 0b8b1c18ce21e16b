export const rates = {
  total: {
    label: 'Total in {{currency}}',
    missing: '{{currencies}} left out: rate missing',
  },
  date: {
    current: 'Rates from {{date}}',
    outdated: 'Old rates from {{date}}',
  },
  offline: 'You’re offline. Saving rates needs a connection.',
  saved: 'Rates saved',
  singleCurrency: {
    title: 'Only one currency',
    message: 'Turn on a second currency in Settings to set its rate.',
  },
  validation: {
    invalid: 'Enter a rate above zero.',
    tooLarge: 'This rate is too large.',
    tooManyDecimals: 'Use at most {{max}} decimals.',
    buyAboveSell: 'Can’t be below the buy rate.',
  },
  snapshot: {
    title: 'Rates for totals',
    hint: 'These convert balances into each account’s total in {{currency}}. Saving confirms all of them as today’s rates.',
    fieldLabel: '{{currency}} rate',
    swap: 'Swap the direction of the {{currency}} rate',
    missingHint: 'Without a rate, totals leave this currency out.',
  },
  pairs: {
    title: 'Buy and sell rates',
    hint: 'Exchange fills these in on every phone, offline too.',
    unit: '{{quote}} for 1 {{base}}',
    buy: 'We buy {{currency}}',
    sell: 'We sell {{currency}}',
    buyLabel: '{{pair}} buy rate',
    sellLabel: '{{pair}} sell rate',
    add: 'Add a pair',
    base: 'Currency you buy and sell',
    quote: 'Priced in',
    duplicate: 'This pair is already on the list.',
    emptyTitle: 'No pairs yet',
    emptyMessage: 'Set your rates once, and tellers won’t have to type them for each exchange.',
  },
} as const;
