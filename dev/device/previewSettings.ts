import type { LayoutDirection } from '~/shared/device';

/** The state of the simulated phone. Stored as JSON in localStorage, where a test can set it. */
export interface PreviewSettings {
  apiUrl: string;
  layoutDirection: LayoutDirection;
  enrolledLevel: 'none' | 'passcode' | 'biometric';
  isCameraAllowed: boolean;
}

export const PREVIEW_SETTINGS_KEY = 'preview-settings';

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
  layoutDirection: 'ltr',
  enrolledLevel: 'passcode',
  isCameraAllowed: true,
};

function readOverrides(): Partial<PreviewSettings> {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}');
}

export function getPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...readOverrides() };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify({ ...readOverrides(), ...changes }));
}
