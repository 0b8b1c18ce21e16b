import type { Localization } from '~/shared/device';
import { getPreviewSettings, updatePreviewSettings } from './previewSettings';

export const localization: Localization = {
  getLanguageCodes: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getCurrencyCode: () => null,

  async applyLayoutDirection(layoutDirection) {
    if (layoutDirection === getPreviewSettings().layoutDirection) return;
    updatePreviewSettings({ layoutDirection });
    location.reload();
  },
};
