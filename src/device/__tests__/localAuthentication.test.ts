import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import { localAuthentication } from '../localAuthentication';

const mockScreenCaptureCalls: string[] = [];

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async () => mockScreenCaptureCalls.push('enable'),
  disableAppSwitcherProtectionAsync: async () => mockScreenCaptureCalls.push('disable'),
  preventScreenCaptureAsync: async () => mockScreenCaptureCalls.push('prevent'),
  allowScreenCaptureAsync: async () => mockScreenCaptureCalls.push('allow'),
}));

const PROMPT = { message: 'Unlock Mizan', cancelLabel: 'Cancel' };

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_WEAK, 'biometric'],
  [SecurityLevel.BIOMETRIC_STRONG, 'biometric'],
])('reports security level %i as %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await localAuthentication.getEnrolledLevel()).toBe(expected);
});

test('prompts with the passcode as a fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await localAuthentication.authenticateUser(PROMPT)).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock Mizan', disableDeviceFallback: false })
  );
});

test('fails if the user cancels the prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await localAuthentication.authenticateUser(PROMPT)).toBe(false);
});

test.each([
  ['ios', true, ['enable']],
  ['ios', false, ['disable']],
  ['android', true, ['allow', 'prevent']],
  ['android', false, ['allow']],
] as const)('on %s sets app switcher protection to %s', async (platform, isEnabled, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await localAuthentication.setAppSwitcherProtection(isEnabled);

  expect(mockScreenCaptureCalls.splice(0)).toEqual(expected);
});
