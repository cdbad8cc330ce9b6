import type { ToiletDetail } from '@halewise/core/toilets/toilet';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToiletQuery } from '@/src/api/toilets';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';

interface RoutedToiletProps {
  /** The page's title until the toilet has come. */
  title: string;
  children(toilet: ToiletDetail, refetch: () => PromiseLike<unknown>): ReactNode;
}

/** Loads the toilet that the address names. */
export function RoutedToilet({ title, children }: RoutedToiletProps): ReactNode {
  const query = useToiletQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <WhenLoaded title={title} query={query}>
      {(toilet) => children(toilet, query.refetch)}
    </WhenLoaded>
  );
}
