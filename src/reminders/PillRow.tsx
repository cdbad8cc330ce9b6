import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/src/ui/Row';
import { useIsNarrow } from '@/src/ui/use-is-narrow';

/** A row titled with a medicine. On a narrow phone the icon gives way, so that a long name stays whole. */
export function PillRow({ icon = Pill, ...row }: RowProps): ReactNode {
  const isNarrow = useIsNarrow();
  return <Row icon={isNarrow ? undefined : icon} tone="violet" {...row} />;
}
