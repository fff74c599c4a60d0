import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say a text when it appears. Browsers ignore this and speak a live region,
 * which iOS lacks and which React Native's `Text` does not pass on to Android.
 */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
