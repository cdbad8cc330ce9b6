import type { Appointment } from '@halewise/core/care/appointment';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatVisitTime } from '@/src/care/visit-time';
import { useToday } from '@/src/device/use-now';
import { initialsOf, Monogram } from '@/src/ui/Avatar';
import { Card } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { VisitMoves } from './VisitMoves';

export function RequestCard({ request }: { request: Appointment }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <View className="-my-3">
        <Row
          leading={<Monogram text={initialsOf(request.patientName)} tone="rose" />}
          title={request.patientName}
          detail={request.doctorName}
        >
          <Text variant="label" color="accent">
            {formatVisitTime(request, today)}
          </Text>
        </Row>
      </View>
      <Text>{request.reason}</Text>
      <VisitMoves visit={request} size="small" />
    </Card>
  );
}
