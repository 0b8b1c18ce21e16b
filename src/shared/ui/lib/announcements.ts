import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Module state, like the screen reader itself: toasts are also announced from outside React.
let areAnnouncementsMuted = false;

/** The app lock mutes announcements, since they can name a customer or an amount. */
export function setAnnouncementsMuted(isMuted: boolean): void {
  areAnnouncementsMuted = isMuted;
}

export function announceMessage(message: string): void {
  if (!areAnnouncementsMuted) AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
