import type { Appointment } from '@halewise/core/care/appointment';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatClockTime, formatDate, joinDetails } from '@/src/i18n/format';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { StatusBadge } from './StatusBadge';

export function AppointmentRow({ visit }: { visit: Appointment }): ReactNode {
  const { id, date, time, doctorName, facility, status } = visit;
  const dayTile = (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-tile bg-blue-tint p-1">
      <Text variant="caption" color="blue" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="strong" color="blue" className="-mt-0.5" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
  return (
    <Row
      leading={dayTile}
      title={doctorName}
      detail={joinDetails(formatClockTime(time), facility.name)}
      trailing={<StatusBadge status={status} />}
      onPress={() => router.push(`/appointments/${id}`)}
    />
  );
}
