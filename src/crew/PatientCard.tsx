import type { CrewJob } from '@halewise/core/ambulance/dispatch';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { EmergencyCardView } from '@/src/ambulance/card/EmergencyCardView';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.crew.job;
const { title } = copy.ambulance.card;

/** The emergency card is one row while the crew needs the map, and is laid open on scene. */
export function PatientCard({ job: { card, status } }: { job: CrewJob }): ReactNode {
  const openSheet = useSheet();
  if (!card) return <Hint>{words.noCard}</Hint>;

  const wholeCard = <EmergencyCardView card={card} />;
  if (status === 'on_scene') return wholeCard;

  const { weeksPregnant, allergies } = card;
  return (
    <Rows>
      <Row
        icon={IdCard}
        tone="danger"
        title={title}
        detail={weeksPregnant === null ? undefined : words.pregnant(weeksPregnant)}
        onPress={() => openSheet(title, () => wholeCard)}
      >
        {allergies.length > 0 && (
          <Text variant="label" color="danger">
            {words.allergic(allergies)}
          </Text>
        )}
      </Row>
    </Rows>
  );
}
