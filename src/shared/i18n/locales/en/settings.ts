export const settings = {
  sections: {
    phone: 'This phone',
    pricing: 'Rates and commissions',
    business: 'Business',
    records: 'Records',
    signIn: 'Your sign-in',
  },
  roles: {
    owner: 'Owner',
    staff: 'Staff member',
  },
  language: 'Language',
  currencySummary: 'Main: {{mainCurrency}} · Active: {{activeCount}}',
  delayedInvitation: 'An invitation hasn’t gone out',
  version: 'Mizan {{version}}',
  offline: 'You’re offline. Changes here need a connection.',
} as const;
