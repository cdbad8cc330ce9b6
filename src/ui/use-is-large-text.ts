import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** Whether the phone's text is so large that words need the room of whatever stands beside them. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}
