export const receipts = {
  title: 'Receipt',
  language: 'Customer’s language',
  sharePdf: 'Share PDF',
  shareText: 'Share text',
  titles: {
    deposit: 'Deposit receipt',
    withdrawal: 'Withdrawal receipt',
    exchange: 'Exchange receipt',
    transfer: 'Transfer receipt',
    opening_balance: 'Opening balance',
  },
  credited: 'Added to the account',
  debited: 'Taken from the account',
  creditedToReceiver: 'Sent to the receiver',
  notices: {
    pending: {
      title: 'Pending',
      message:
        'This transaction isn’t final yet. It gets its number when it reaches the office’s records.',
    },
    awaiting_approval: {
      title: 'Waiting for approval',
      message: 'This transaction takes effect only if the owner approves it.',
    },
    failed: {
      title: 'Not saved',
      message: 'This transaction wasn’t recorded and changed no balance. This receipt isn’t valid.',
    },
    declined: {
      title: 'Declined',
      message: 'This transaction was declined and changed no balance. This receipt isn’t valid.',
    },
    voided: {
      title: 'Voided',
      message: 'This transaction was voided on {{time}}. This receipt is no longer valid.',
    },
  },
} as const;
