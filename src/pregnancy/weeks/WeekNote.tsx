import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.pregnancy;

export function WeekNote({ week }: { week: number }): ReactNode {
  const [, baby, you] = words.weekNotes.findLast(([fromWeek]) => fromWeek <= week) ?? words.weekNotes[0];
  return (
    <Rows>
      <Row icon={Sprout} tone="rose" title={words.growing}>
        <Text>{baby}</Text>
      </Row>
      <Row icon={Heart} title={words.forYou}>
        <Text>{you}</Text>
      </Row>
    </Rows>
  );
}
