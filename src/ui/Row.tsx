import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, TintedIcon, type Glyph } from './Icon';
import { Text, type TextColor } from './Text';
import type { Tone } from './tokens';
import { useIsLargeText } from './use-is-large-text';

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

/** With large text, the icon's tile gives way and a wide control moves under the words, so that no name is broken. */
export function Row(props: RowProps): ReactNode {
  const { title, detail, icon, tone, leading, trailing, control, children, titleColor, onPress } = props;
  const isLargeText = useIsLargeText();
  const mayWrap = isLargeText && Boolean(control);
  const size = `${isLargeText ? 'basis-44' : 'basis-40'} ${mayWrap ? 'py-0' : 'py-3'}`;
  const layout = `min-h-[52px] shrink grow flex-row items-center gap-3 ${size}`;
  const content = (
    <>
      {icon && !isLargeText ? <TintedIcon icon={icon} tone={tone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className={`shrink grow ${isLargeText ? 'basis-52' : 'basis-28'}`}>
          <Text variant="strong" color={titleColor} maxFontSizeMultiplier={1.8}>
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
    <View className={`flex-row items-center gap-3 ${mayWrap ? 'flex-wrap py-3' : 'flex-nowrap py-0'}`}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={`${layout} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control}
    </View>
  );
}
