export const auth = {
  fields: {
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters. A few words work well.',
    code: 'Code or link',
    codeHint: 'Copy it from the email and paste it here.',
  },
  signIn: {
    tagline: 'Every customer’s balance, in every currency.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    useInvitation: 'I have an invitation',
  },
  signedOut: {
    title: 'You were signed out',
    staff_disabled:
      'The owner has turned off your access. Any unsent entries stay on this phone for the owner to settle.',
    session_expired:
      'Your sign-in expired or was ended from another phone. Sign in again, and any unsent entries will be sent.',
    passcode_removed:
      'This phone’s passcode was removed, so the app lock can’t protect it. Sign in with your password.',
  },
  invitation: {
    title: 'Welcome to Mizan',
    introduction:
      'Choose your name and a password. You’ll sign in with the email address that was invited.',
    name: 'Your name',
    nameHint: 'Shown on the transactions that you record.',
    submit: 'Accept invitation',
    invalidCode:
      'This invitation is incorrect, used or expired. If you’ve already accepted it, sign in. Otherwise, ask for a new one.',
  },
  forgotPassword: {
    title: 'Forgot password',
    introduction:
      'Enter the email address that you sign in with, and we’ll send a link for choosing a new password.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    sentMessage: 'If {{email}} is registered, a link is on its way. It works for 30 minutes.',
    enterCode: 'Enter the code',
    sendAgain: 'I didn’t get it',
  },
  resetPassword: {
    title: 'Reset password',
    introduction: 'A new password signs you out on every phone.',
    submit: 'Save password',
    invalidCode:
      'This link is incorrect, used or expired. Ask for a new one from the sign-in screen.',
    done: 'Password saved. Sign in with it now.',
  },
  changePassword: {
    title: 'Change password',
    introduction: 'You stay signed in here. Your other phones are signed out.',
    wrongPassword: 'This isn’t your current password.',
    done: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need your password and a connection to sign in again.',
    cancel: 'Stay signed in',
    unsentItems_one: '{{count}} entry hasn’t been sent',
    unsentItems_other: '{{count}} entries haven’t been sent',
    unsentPhotos_one: '{{count}} photo hasn’t been sent',
    unsentPhotos_other: '{{count}} photos haven’t been sent',
    unsentMessage:
      'Unsent work stays on this phone, and is missing from the books until you sign in here again.',
  },
  link: {
    title: 'Sign out to use this link',
    signedInAs: 'This phone is signed in as {{name}}.',
    signedIn: 'Someone is already signed in on this phone.',
    signOut: 'Sign out and continue',
  },
  notFound: {
    title: 'This link doesn’t work',
    message: 'It may be incomplete or out of date.',
    action: 'Back to Mizan',
  },
} as const;
