export const lock = {
  title: 'Mizan is locked',
  instructions: {
    biometric: 'Unlock with your face, fingerprint or passcode.',
    passcode: 'Unlock with your phone’s passcode.',
  },
  failure: 'Couldn’t confirm that it’s you.',
  unlock: 'Unlock',
  retry: 'Try again',
  prompts: {
    unlock: 'Unlock Mizan',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
  },
  setting: {
    label: 'App lock',
    biometric: 'Face or fingerprint on launch and after 2 minutes away',
    passcode: 'Your phone’s passcode on launch and after 2 minutes away',
    none: 'To use the lock, first set a passcode in your phone’s settings.',
  },
} as const;
