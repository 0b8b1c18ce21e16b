export const business = {
  setup: {
    title: 'Your business',
    introduction:
      'A few details and you’re ready for your first customer. You can change them later.',
    submit: 'Create business',
    alreadyExists: 'Your business was already set up. Check its details in Settings.',
  },
  detailsTitle: 'Name and time zone',
  name: 'Business name',
  nameHint: 'Printed on receipts and statements.',
  timeZone: 'Time zone',
  timeZoneHint: 'Sets the day that each new transaction counts on.',
  unsupportedTimeZone: 'This phone doesn’t know this time zone. Choose a nearby city.',
  saved: 'Changes saved',
  currencies: {
    title: 'Currencies',
    main: 'Main currency',
    mainHint: 'Used for totals only. It changes no balance.',
    active: 'Active currencies',
    add: 'Add currencies',
    mainBadge: 'Main',
    heldBadge: 'In use',
    heldHint:
      'A currency that is in use stays active until every customer’s balance in it is zero.',
  },
  commissions: {
    title: 'Default commissions',
    introduction:
      'Each new transaction starts with this commission. The teller can still change it.',
    titles: {
      deposit: 'Commission on deposits',
      withdrawal: 'Commission on withdrawals',
      exchange: 'Commission on exchanges',
      transfer: 'Commission on transfers',
    },
    type: 'Commission type',
    amount: 'Commission amount',
    percent: 'Commission percentage',
    currency: 'Currency',
    noneHint: 'These transactions start with no commission.',
    fixedHint: 'Applies only to transactions in {{currency}}.',
    errors: {
      invalid_amount: 'Enter an amount above zero and within the limit.',
      invalid_percent: 'Enter a percentage above 0 and up to 100.',
      too_many_decimals: 'Use fewer digits after the decimal point.',
    },
  },
} as const;
