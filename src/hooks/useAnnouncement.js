import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Has a screen reader say the text when it appears or changes. Live regions work only on Android.
export function useAnnouncement(text) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
