import type { EmergencyCard } from '@halewise/core/ambulance/emergency-card';
import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/src/device/use-now';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { formatAge, formatNumber, joinDetails } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row, type RowProps } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.ambulance.card;

function Facts({ lines, ...row }: Pick<RowProps, 'title' | 'icon' | 'tone'> & { lines: string[] }): ReactNode {
  if (lines.length === 0) return <Row {...row} detail={words.noneRecorded} />;
  return (
    <Row {...row}>
      {lines.map((line, place) => (
        <Text key={place} color="ink">
          {line}
        </Text>
      ))}
    </Row>
  );
}

/** The same for the patient and for the crew. */
export function EmergencyCardView({ card }: { card: EmergencyCard }): ReactNode {
  const { bloodGroup, ageYears, sex, weeksPregnant, contact } = card;
  const now = useNow();
  const dial = useDial();
  const alerts = card.alerts.map(({ title, takenAt }) => joinDetails(title, formatAge(takenAt, now)));
  const stats = [
    { label: words.bloodGroup, value: bloodGroup ?? words.notKnown },
    { label: words.age, value: ageYears === null ? words.notKnown : formatNumber(ageYears) },
    { label: words.sex, value: sex ? copy.auth.profile.sexes[sex] : words.notKnown },
  ];

  return (
    <Rows>
      <View className="py-3">
        <Stats stats={stats} />
      </View>
      {weeksPregnant !== null && (
        <Facts icon={Baby} tone="rose" title={words.pregnancy} lines={[words.week(weeksPregnant)]} />
      )}
      <Facts icon={ShieldAlert} tone="danger" title={words.allergies} lines={card.allergies} />
      <Facts icon={HeartPulse} tone="blue" title={words.conditions} lines={card.conditions} />
      <Facts icon={Pill} tone="violet" title={words.medicines} lines={card.medicines} />
      <Facts icon={Activity} tone="caution" title={words.alerts} lines={alerts} />
      {contact && (
        <Row
          icon={User}
          title={contact.name}
          detail={joinDetails(contact.relation || copy.ambulance.contact.title, contact.phone)}
          control={<RoundButton icon={Phone} label={words.call(contact.name)} onPress={() => dial(contact.phone)} />}
        />
      )}
    </Rows>
  );
}
