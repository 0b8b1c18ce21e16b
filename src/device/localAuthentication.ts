import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { LocalAuthentication } from '~/shared/device';
import { createMutex } from '~/shared/lib';

const MAX_BLUR_INTENSITY = 1;

const runExclusive = createMutex();

function setIosProtection(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

async function setAndroidProtection(isEnabled: boolean): Promise<void> {
  // The module ignores a repeated `prevent`, although a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}

export const localAuthentication: LocalAuthentication = {
  async getEnrolledLevel() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },

  async authenticateUser({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    return result.success;
  },

  setAppSwitcherProtection(isEnabled) {
    const setProtection = Platform.OS === 'ios' ? setIosProtection : setAndroidProtection;
    return runExclusive(() => setProtection(isEnabled));
  },
};
