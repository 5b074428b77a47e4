import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on the phone, where `role="alert"` alone is silent. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
