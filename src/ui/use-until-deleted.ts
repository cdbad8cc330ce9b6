import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from './go-back';
import { useLastKnown } from './use-last-known';

/**
 * The entry that a screen is about. Once it is deleted, each such screen closes as it comes to the front,
 * so the person ends up where they were before they opened the entry.
 */
export function useUntilDeleted<Entry>(entry: Entry | undefined): Entry | undefined {
  const lastKnown = useLastKnown(entry);
  const mustClose = useIsFocused() && entry === undefined && lastKnown !== undefined;
  useEffect(() => {
    if (mustClose) goBack();
  }, [mustClose]);
  return lastKnown;
}
