const PASSWORD = 'mizan-development';

export const OWNER_LOGIN = {
  email: 'owner@example.com',
  password: PASSWORD,
  displayName: 'Samir Khoury',
};

export const TELLER_LOGIN = {
  email: 'teller@example.com',
  password: PASSWORD,
  displayName: 'Lina Mansour',
};

/** Unlocks the preview's stand-in for the phone's passcode prompt. */
export const DEVICE_PASSCODE = '1234';
