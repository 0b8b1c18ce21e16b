export const sync = {
  title: 'Sync',
  counts: {
    pending_one: '{{count}} entry pending',
    pending_other: '{{count}} entries pending',
    failed_one: '{{count}} entry failed',
    failed_other: '{{count}} entries failed',
    colleague_one: '{{count}} entry left by staff',
    colleague_other: '{{count}} entries left by staff',
    unreadable_one: '{{count}} entry can’t be read',
    unreadable_other: '{{count}} entries can’t be read',
  },
  status: {
    offline: 'Offline',
    offlineHint: 'Keep working. Entries stay on this phone and are sent when it reconnects.',
    interrupted: 'Sync is interrupted',
    sending: 'Syncing',
    sendingHint: 'You can keep working meanwhile.',
    attention: 'Some entries need attention',
    attentionHint: 'They aren’t counted in any balance until you settle them.',
    synced: 'Everything is synced',
    lastSynced: 'Last synced {{date}}',
    syncNow: 'Sync now',
  },
  newCustomer: 'New customer',
  sendToOwner: 'Send to owner',
  discard: {
    action: 'Discard',
    title: 'Discard this entry?',
    transactionMessage:
      'It will never reach the books. If cash has changed hands, record it instead. This can’t be undone.',
    accountMessage: 'This customer won’t be added. This can’t be undone.',
    keep: 'Keep it',
  },
  colleague: {
    hint: 'Staff confirmed these on this phone, then signed out before they were sent.',
    author: 'Entered by {{name}}, {{date}}',
    unsent: 'Not sent',
    record: 'Record in my name',
    recordAll: 'Record all in my name',
    recordAllTitle: 'Record all of them in your name?',
    recordAllMessage:
      'They are sent in the order they were entered. Any that are already in the books are skipped.',
  },
  outcomes: {
    queued: 'Recording in your name',
    already_saved: 'This was already in the books, so nothing changed',
    discarded: 'Entry discarded',
  },
  unreadable: {
    message:
      'The data is kept on this phone, but not sent or counted. Update Mizan. If that doesn’t help, check the day’s transactions and record whatever is missing.',
    share: 'Share the stored data',
  },
  alert: {
    title_one: 'This entry wasn’t saved',
    title_other: '{{count}} entries weren’t saved',
    consequence: 'No balance has changed. Settle this before the customer leaves, if you can.',
    remaining: 'And {{remainingCount}} more',
    review: 'Review',
    later: 'Later',
  },
} as const;
