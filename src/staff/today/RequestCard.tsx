import type { Appointment } from '@halewise/core/care/appointment';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatVisitTime } from '@/src/care/visit-time';
import { useToday } from '@/src/device/use-now';
import { initialsOf, Monogram } from '@/src/ui/Avatar';
import { Card } from '@/src/ui/Card';
import { Text } from '@/src/ui/Text';
import { VisitMoves } from './VisitMoves';

export function RequestCard({ request }: { request: Appointment }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Monogram text={initialsOf(request.patientName)} tone="rose" />
        <View className="flex-1">
          <Text variant="strong">{request.patientName}</Text>
          <Text variant="caption">{request.doctorName}</Text>
          <Text variant="label" color="accent">
            {formatVisitTime(request, today)}
          </Text>
        </View>
      </View>
      <Text>{request.reason}</Text>
      <VisitMoves visit={request} size="small" />
    </Card>
  );
}
