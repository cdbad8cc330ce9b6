import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme';
import { useAction } from '../use-action';

export function usePullToRefresh(
  onRefresh?: () => PromiseLike<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { accent, card } = useColors();
  const refresh = useAction(async () => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}
