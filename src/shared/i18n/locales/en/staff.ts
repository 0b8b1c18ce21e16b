export const staff = {
  title: 'Staff',
  introduction: 'Everyone has their own sign-in, so each transaction shows who recorded it.',
  memberTitle: 'Staff member',
  memberNotFound: 'Staff member not found',
  statuses: {
    owner: 'Owner',
    active: 'Active',
    disabled: 'Disabled',
    queued: 'Sending invitation',
    delayed: 'Invitation not sent yet',
    sent: 'Invited',
    expired: 'Invitation expired',
  },
  invitations: {
    queued: 'The invitation is being sent.',
    delayed:
      'The mail server hasn’t accepted this invitation yet. Mizan keeps trying. Check that the address is right.',
    sent: 'Not accepted yet. An invitation works for 7 days, and resending replaces it.',
    expired: 'This invitation no longer works. Send a new one.',
  },
  invite: {
    title: 'Invite staff',
    introduction:
      'They’ll get an email in English, with a link for choosing their name and password.',
    submit: 'Send invitation',
    done: 'Sending the invitation',
    alreadyMember: 'This person is already on your staff list.',
    resend: 'Resend invitation',
    resent: 'Sending a new invitation',
  },
  permissions: 'Permissions',
  permissionsHint:
    'All staff can add customers and record transactions. Overdrafts, reports and business settings are yours alone.',
  canVoid: {
    label: 'Void and correct',
    description: 'Can void or correct any saved transaction',
    badge: 'Can void',
  },
  disable: {
    action: 'Disable access',
    title: 'Disable access?',
    memberMessage:
      '{{name}} will be signed out and can’t sign in until you enable access again. Their transactions stay in the books.',
    invitationMessage: 'The invitation will stop working.',
    confirm: 'Disable',
  },
  disabledHint:
    'This person can’t sign in. To settle entries that they left unsent, sign in on their phone and open Sync.',
  enable: 'Enable access',
  phones: {
    title: 'Signed-in phones',
    introduction: 'Sign out a phone that is lost, or that you don’t recognize.',
    current: 'This phone',
    unknownDevice: 'Unknown phone',
    lastUsedAt: 'Last used {{time}}',
    member: 'Person',
    device: 'Phone',
    signedIn: 'Signed in',
    lastUsed: 'Last used',
    revokeTitle: 'Sign out this phone?',
    revokeMessage:
      'As soon as it connects, it is signed out and its copy of the accounts is removed. Its unsent entries are kept.',
    revoke: 'Sign out phone',
    revoked: 'Phone signed out',
  },
} as const;
