import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FirstLineIcon } from './FirstLineIcon';
import type { Glyph } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { TINT_CLASSES, type Tone } from './tokens';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  /** Leads the message. It is not announced, or a screen reader would repeat the banner each minute. */
  age?: string;
  icon?: Glyph;
  actions?: TextButtonProps[];
  onPress?(): void;
}

/** A tinted notice. A red one is announced to screen readers. */
export function Banner({ tone, title, message, age, icon, actions = [], onPress }: BannerProps): ReactNode {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].join('. ') : undefined);

  const words = (
    <View className="flex-row gap-3">
      <FirstLineIcon icon={icon ?? (isAlert ? TriangleAlert : Info)} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="ink">
            {age ? `${age} ${message}` : message}
          </Text>
        ) : null}
      </View>
    </View>
  );
  return (
    <View role={isAlert ? 'alert' : undefined} className={`gap-3 rounded-card p-4 ${TINT_CLASSES[tone]}`}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className="-m-3 p-3 active:opacity-70">
          {words}
        </Pressable>
      ) : (
        words
      )}
      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-6 pl-8">
          {actions.map((action) => (
            <TextButton key={action.label} color={tone} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
