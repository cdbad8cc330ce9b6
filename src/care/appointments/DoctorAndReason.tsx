import type { Appointment } from '@halewise/core/care/appointment';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { initialsOf, Monogram } from '@/src/ui/Avatar';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

export function DoctorAndReason({ visit, onDoctorPress }: { visit: Appointment; onDoctorPress(): void }): ReactNode {
  const { doctorName, specialty, reason } = visit;
  return (
    <Rows>
      <Row
        leading={<Monogram text={initialsOf(doctorName)} />}
        title={doctorName}
        detail={copy.care.specialties[specialty]}
        onPress={onDoctorPress}
      />
      <Row icon={MessageSquareText} title={copy.care.booking.reason}>
        <Text>{reason}</Text>
      </Row>
    </Rows>
  );
}
