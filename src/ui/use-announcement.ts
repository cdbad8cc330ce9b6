import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsLockedContext } from './is-locked';

/** Has a screen reader say the words when they appear or change, once the app is unlocked. iOS has no live regions. */
export function useAnnouncement(words: string | undefined): void {
  const isLocked = use(IsLockedContext);
  useEffect(() => {
    if (words && !isLocked) AccessibilityInfo.announceForAccessibility(words);
  }, [words, isLocked]);
}
