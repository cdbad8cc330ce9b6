import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, TintedIcon, type Glyph } from './Icon';
import { Text, type TextColor } from './Text';
import type { Tone } from './tokens';

export interface RowProps {
  title: string;
  detail?: string;
  /** Shown on a tile of the tone's tint. */
  icon?: Glyph;
  tone?: Tone;
  /** Takes the icon's place: a plain `Icon`, a `Monogram`, a tick. */
  leading?: ReactNode;
  /** A badge or a value. It takes the chevron's place. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a button or a switch. */
  control?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  titleColor?: TextColor;
  onPress?(): void;
}

const LAYOUT = 'min-h-[52px] shrink grow basis-40 flex-row items-center gap-3 py-3';

export function Row(props: RowProps): ReactNode {
  const { title, detail, icon, tone, leading, trailing, control, children, titleColor, onPress } = props;
  const content = (
    <>
      {icon ? <TintedIcon icon={icon} tone={tone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-28">
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !control && <Icon icon={ChevronRight} color="caption" size={18} />}
    </>
  );
  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`${LAYOUT} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {control}
    </View>
  );
}
