import type { ReportedKind } from '@halewise/core/moderation/report';
import type { ReportedItem } from '@halewise/core/moderation/reported-item';
import type { Toilet } from '@halewise/core/toilets/toilet';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatAge, joinDetails } from '@/src/i18n/format';
import { ToiletFacts } from '@/src/toilets/ToiletFacts';
import { accessOf, offersOf } from '@/src/toilets/wording';
import { Badge } from '@/src/ui/Badge';
import { Card } from '@/src/ui/Card';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Row, type RowProps } from '@/src/ui/Row';
import { Stars } from '@/src/ui/Stars';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { RulingButtons } from './RulingButtons';

const words = copy.moderation.queue;

const LOOKS: Record<ReportedKind, Pick<RowProps, 'icon' | 'tone'>> = {
  review: { icon: Stethoscope, tone: 'accent' },
  toilet: { icon: ToiletIcon, tone: 'blue' },
  toilet_comment: { icon: MessageSquare, tone: 'blue' },
};

function ListedToilet({ toilet }: { toilet: Toilet }): ReactNode {
  const openSheet = useSheet();
  return (
    <>
      <Text color="ink">{joinDetails(accessOf(toilet), offersOf(toilet), toilet.hours, toilet.note)}</Text>
      <TextButton
        label={words.showPlace}
        spokenLabel={words.showPlaceOf(toilet.name)}
        onPress={() => openSheet(toilet.name, () => <ToiletFacts toilet={toilet} />)}
      />
    </>
  );
}

function Reasons({ item: { reasons, status } }: { item: ReportedItem }): ReactNode {
  return reasons.map(({ reason, count, notes }) => (
    <View key={reason} className="items-start gap-1">
      <Badge
        icon={Flag}
        tone={status === 'waiting' ? 'caution' : 'neutral'}
        label={words.tally(copy.moderation.reasons[reason], count)}
      />
      {notes.map((note, place) => (
        <Text key={place} variant="caption" color="secondary" className="max-w-full">
          {note}
        </Text>
      ))}
    </View>
  ));
}

export function ReportedCard({ item }: { item: ReportedItem }): ReactNode {
  const { kind, about, at, rating, toilet } = item;
  const now = useNow();
  return (
    <Card>
      <View className="-my-3">
        <Row {...LOOKS[kind]} title={about} detail={joinDetails(copy.moderation.kinds[kind], formatAge(at, now))} />
      </View>
      <View className="gap-1.5 rounded-tile bg-page p-3">
        {toilet && <ListedToilet toilet={toilet} />}
        {rating && (
          <>
            <Stars count={rating.stars} />
            <Text color={rating.text ? 'ink' : 'caption'}>{rating.text || words.noText}</Text>
          </>
        )}
      </View>
      <Reasons item={item} />
      <RulingButtons item={item} />
    </Card>
  );
}
