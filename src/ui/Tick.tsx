import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';

/** A circle that is filled and ticked once something is done. */
export function Tick({ isDone }: { isDone: boolean }): ReactNode {
  const look = isDone ? 'border-accent bg-accent' : 'border-caption bg-transparent';
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full border-[1.5px] ${look}`}>
      {isDone && <Icon icon={Check} color="on-action" size={16} />}
    </View>
  );
}

interface TickRowProps {
  title: string;
  detail?: string;
  isTicked: boolean;
  onChange(isTicked: boolean): void;
}

export function TickRow({ title, detail, isTicked, onChange }: TickRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      className="active:opacity-60"
    >
      <Row title={title} detail={detail} leading={<Tick isDone={isTicked} />} />
    </Pressable>
  );
}
