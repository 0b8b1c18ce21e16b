import type { LocalAuthentication } from '~/shared/device';
import { DEVICE_PASSCODE } from '../testLogins';
import { getPreviewSettings } from './previewSettings';
import { createElement, showSystemDialog } from './systemDialog';

export const localAuthentication: LocalAuthentication = {
  getEnrolledLevel: async () => getPreviewSettings().enrolledLevel,

  authenticateUser: ({ message, cancelLabel }) =>
    showSystemDialog(
      'Device passcode',
      [
        createElement('p', {}, message),
        createElement('input', {
          type: 'password',
          inputMode: 'numeric',
          ariaLabel: 'Passcode',
          placeholder: `Enter ${DEVICE_PASSCODE}`,
          pattern: DEVICE_PASSCODE,
          required: true,
        }),
        createElement('button', { type: 'submit' }, 'OK'),
      ],
      cancelLabel
    ),

  // A browser has no app switcher.
  setAppSwitcherProtection: async () => undefined,
};
