import type { Lifecycle } from '~/shared/device';
import { updatePreviewSettings } from './previewSettings';
import { createElement, showSystemDialog } from './systemDialog';

export const lifecycle: Lifecycle = {
  subscribeToStatus(listener) {
    const notifyListener = (): void => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },

  getMonotonicTimeMs: () => performance.now(),

  async openSystemSettings() {
    const isConfirmed = await showSystemDialog('Device settings', [
      createElement('button', { type: 'submit' }, 'Allow camera'),
    ]);
    if (isConfirmed) updatePreviewSettings({ isCameraAllowed: true });
  },
};
