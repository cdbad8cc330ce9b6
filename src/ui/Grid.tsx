import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from './use-is-large-text';

const WIDTHS = ['w-full', 'w-1/2', 'w-1/3', 'w-1/4'];

/** Equal cells in rows. Large text gets one column fewer. */
export function Grid({ columns, children }: { columns: 2 | 3 | 4; children: ReactNode }): ReactNode {
  const width = WIDTHS[columns - (useIsLargeText() ? 2 : 1)];
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {cells.map((cell) => (
        <View key={cell.key} className={`p-1 ${width}`}>
          {cell}
        </View>
      ))}
    </View>
  );
}
