import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '../BackButton';
import { Text } from '../Text';
import { useIsLargeText } from '../use-is-large-text';

// At full size, "Hydrochlorothiazide" would break before its last letter.
const LONG_WORD = /[a-z]{16}/i;

export interface PageHeaderProps {
  title: string;
  /** The small accent line above the title. */
  overline?: string;
  subtitle?: string;
  /** Round buttons at the top right. */
  actions?: ReactNode;
  /** A tab or a role's first screen: no back button, and the actions sit beside the title. */
  isRoot?: boolean;
  onBack?(): void;
}

export function PageHeader({ title, overline, subtitle, actions, isRoot, onBack }: PageHeaderProps): ReactNode {
  const wrappingWidth = useIsLargeText() ? 'basis-52' : 'basis-36';
  const isOneWord = !overline && !subtitle && !title.includes(' ');
  const rootWidth = isOneWord ? 'basis-auto' : wrappingWidth;
  const words = (
    <View className={isRoot ? `shrink grow justify-center ${rootWidth}` : 'gap-0.5'}>
      {overline ? (
        <Text variant="label" color="accent">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant={LONG_WORD.test(title) ? 'greeting' : 'title'}>
        {title}
      </Text>
      {subtitle ? <Text>{subtitle}</Text> : null}
    </View>
  );
  return (
    <View className="gap-3">
      <View className="min-h-11 flex-row flex-wrap justify-between gap-2">
        {isRoot ? words : <BackButton onPress={onBack} />}
        <View className="flex-row items-start gap-2">{actions}</View>
      </View>
      {!isRoot && words}
    </View>
  );
}
