/** A saved transaction has no status mark. */
export const STATUS_STYLES = {
  pending: { icon: 'time-outline', tone: 'note', color: 'note' },
  awaiting_approval: { icon: 'hourglass-outline', tone: 'note', color: 'note' },
  failed: { icon: 'alert-circle', tone: 'danger', color: 'danger' },
  declined: { icon: 'close-circle', tone: 'danger', color: 'danger' },
  voided: { icon: 'ban-outline', tone: 'neutral', color: 'muted' },
} as const;
