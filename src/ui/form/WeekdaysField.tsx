import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { MONDAY_FIRST, weekdayName } from '@/src/i18n/weekdays';
import { Text } from '../Text';
import { Labelled, type FieldProps } from './field';

function Weekday({ weekday, isChosen, onPress }: { weekday: number; isChosen: boolean; onPress(): void }): ReactNode {
  const look = isChosen ? 'border-action bg-action' : 'border-line bg-card';
  return (
    <Pressable
      role="checkbox"
      aria-label={weekdayName(weekday, 'weekday')}
      aria-checked={isChosen}
      onPress={onPress}
      className="flex-1 px-0.5 active:opacity-70"
    >
      <View className={`min-h-12 items-center justify-center rounded-tile border ${look}`}>
        <Text variant="label" color={isChosen ? 'on-action' : 'ink'} maxFontSizeMultiplier={1.2}>
          {weekdayName(weekday)}
        </Text>
      </View>
    </Pressable>
  );
}

/** Holds days of the week, from 0 for Sunday. */
export function WeekdaysField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>): ReactNode {
  const { control, name, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  const chosen: number[] = field.value;
  const toggle = (weekday: number): void =>
    field.onChange(chosen.includes(weekday) ? chosen.filter((other) => other !== weekday) : [...chosen, weekday]);

  return (
    <Labelled {...labels} error={fieldState.error?.message}>
      {/* Seven thumbs need 308 points, so on the narrowest phones the row borrows from the page's margins. */}
      <View className="w-full min-w-[308px] flex-row self-center">
        {MONDAY_FIRST.map((weekday) => (
          <Weekday
            key={weekday}
            weekday={weekday}
            isChosen={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
    </Labelled>
  );
}
