import type { LocalAuthentication } from '~/shared/device';

type EnrolledLevel = Awaited<ReturnType<LocalAuthentication['getEnrolledLevel']>>;

/** The phone's face, fingerprint and passcode prompt. */
export class FakeLock {
  enrolledLevel: EnrolledLevel = 'biometric';
  /** Decides each prompt. A pending promise keeps the prompt open. */
  answerPrompt: () => boolean | Promise<boolean> = () => true;
  isAppSwitcherProtected = false;
  /** Each prompt that was shown, with the credential that the phone asked for. */
  readonly prompts: { message: string; level: EnrolledLevel }[] = [];

  readonly adapter: LocalAuthentication = {
    getEnrolledLevel: async () => this.enrolledLevel,
    authenticateUser: async ({ message }) => {
      if (this.enrolledLevel === 'none') return false;
      this.prompts.push({ message, level: this.enrolledLevel });
      return this.answerPrompt();
    },
    setAppSwitcherProtection: async (isEnabled) => {
      this.isAppSwitcherProtected = isEnabled;
    },
  };
}
