import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** A tab stays mounted while others are in front, so its query would otherwise never be asked again. */
export function useRefetchOnReturn({ refetch }: { refetch(): unknown }): void {
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) refetch();
      wasShown.current = true;
    }, [refetch]),
  );
}
