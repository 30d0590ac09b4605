import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `status` to the screen reader whenever it changes, but not its first value.
 * Pass undefined while the status is unknown or its screen is covered.
 */
export function useChangeAnnouncement(status: string | undefined): void {
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const previousStatus = previousStatusRef.current;
    previousStatusRef.current = status;
    if (status && previousStatus && status !== previousStatus) {
      // Without `queue`, iOS would interrupt an alert about the same event.
      AccessibilityInfo.announceForAccessibilityWithOptions(status, {
        queue: true,
      });
    }
  }, [status]);
}
