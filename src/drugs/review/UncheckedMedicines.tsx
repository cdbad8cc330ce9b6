import type { MyMedicine } from '@halewise/core/my-medicines/kept-review';
import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.drugs.myReview;

export function UncheckedMedicines({ medicines }: { medicines: MyMedicine[] }): ReactNode {
  if (medicines.every(({ status }) => status === 'checked')) return null;
  return (
    <Rows>
      {medicines.map(
        ({ key, name, status }) =>
          status !== 'checked' && (
            <Row
              key={key}
              icon={CircleQuestionMark}
              tone="blue"
              title={name}
              onPress={status === 'not_recognised' ? () => router.push(`/reminders/${key}/edit`) : undefined}
            >
              <Text variant="label" color="blue">
                {words.marks[status]}
              </Text>
              <Text variant="caption">{words.reasons[status]}</Text>
            </Row>
          ),
      )}
    </Rows>
  );
}
