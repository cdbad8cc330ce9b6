import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from '@/src/ui/Row';
import { useIsLargeText } from '@/src/ui/use-is-large-text';
import { useIsNarrow } from '@/src/ui/use-is-narrow';

/** Keeps a medicine's long name whole: a narrow phone drops the icon, and large text puts the button below. */
export function PillRow({ icon = Pill, control, ...row }: RowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const placed = control && isLargeText ? <View className="w-full">{control}</View> : control;
  return <Row icon={isNarrow ? undefined : icon} tone="violet" control={placed} {...row} />;
}
