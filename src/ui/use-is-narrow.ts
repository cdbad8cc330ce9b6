import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < ROOMY_WIDTH;
}
