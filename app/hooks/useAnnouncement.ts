import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `message` to a screen reader on mount and after each change. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
