import Toast from 'react-native-toast-message';
import { announceMessage } from '../lib/announcements';

const DURATIONS_MS = { success: 2500, info: 4000, error: 6000 };

export function showToast(message: string, type: keyof typeof DURATIONS_MS = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  announceMessage(message);
}
