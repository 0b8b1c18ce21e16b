export const approvals = {
  title: 'Approval requests',
  banner: {
    owner_one: '{{count}} request needs your approval',
    owner_other: '{{count}} requests need your approval',
    staff_one: '{{count}} request is waiting for the owner',
    staff_other: '{{count}} requests are waiting for the owner',
  },
  newRequest: '{{name}} needs your approval',
  sections: { pending: 'Waiting', decided: 'Decided' },
  empty: {
    title: 'No requests yet',
    ownerMessage: 'When staff need to take a balance below zero, they ask you here.',
    staffMessage:
      'When a transaction would take a balance below zero, you can send it to the owner.',
  },
  offline: 'You’re offline, so this list may be out of date.',
  requestedBy: 'Requested by {{name}}, {{date}}',
  balanceBefore: 'Balance before',
  balanceAfter: 'Balance after',
  approve: {
    action: 'Approve',
    title: 'Approve this request?',
    done: 'Approved and recorded',
  },
  decline: {
    action: 'Decline',
    title: 'Decline this request?',
    reason: 'Reason',
    reasonHint: '{{name}} will see this.',
    done: 'Request declined',
  },
  outcome: {
    approvedTitle: 'Your request was approved',
    declinedTitle: 'Your request was declined',
    severalTitle: 'The owner answered your requests',
    approvedBy: 'Approved by {{name}}, {{date}}',
    declinedBy: 'Declined by {{name}}, {{date}}',
    recorded: 'Recorded without an approval',
    approvedHint: 'It’s in the books. Don’t enter it again.',
    declinedHint: 'What was declined isn’t in the books, and changed no balance.',
    acknowledge: 'Got it',
  },
} as const;
