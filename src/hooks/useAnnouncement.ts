import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on phones. A browser speaks the element's `alert` or `status` role instead. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
