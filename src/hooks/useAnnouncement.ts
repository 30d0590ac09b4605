import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `sentences` to the screen reader on mount and whenever their text changes. */
export function useAnnouncement(
  sentences: readonly (string | undefined)[],
): void {
  const announcement = sentences.filter(Boolean).join('\n');

  useEffect(() => {
    if (announcement !== '') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
