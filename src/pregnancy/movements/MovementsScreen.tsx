import { gestationalAge } from '@halewise/core/pregnancy/gestation';
import { COUNTING_FROM_WEEK, reasonToCall } from '@halewise/core/pregnancy/movements';
import { localDate } from '@halewise/core/time/calendar';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Hint } from '@/src/ui/Hint';
import { ListPage } from '@/src/ui/page/ListPage';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';
import { CallNowCard } from '../signs/CallNowCard';
import { CounterCard } from './CounterCard';
import { CountRow } from './CountRow';
import { useMovementCounter, type MovementCounter } from './use-movement-counter';

const words = copy.pregnancy.movements;

function CounterButtons({ counter }: { counter: MovementCounter }): ReactNode {
  const record = useAction(counter.record);
  if (!counter.count) return <Button label={words.start} onPress={counter.start} />;
  if (!counter.isFinished)
    return <Button size="large" icon={Footprints} label={words.felt} onPress={counter.addMovement} />;
  return (
    <>
      <Text role="alert" variant="strong" className="text-center">
        {words.question}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={words.asUsual}
          onPress={() => record.run(false)}
        />
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={words.notAsUsual}
          onPress={() => record.run(true)}
        />
      </ButtonRow>
    </>
  );
}

function Movements({ pregnancy }: PregnancyProps): ReactNode {
  const now = useNow();
  const { movementCounts } = usePregnancyRecords(pregnancy.id);
  const counter = useMovementCounter(pregnancy.id, now);
  const reportChange = useAction(() => counter.record(true));
  const { weeks } = gestationalAge(pregnancy.dueDate, localDate(now));
  const counts = counter.count ? [...movementCounts, counter.count] : movementCounts;
  const reason = reasonToCall(counts, pregnancy.dueDate, now);

  return (
    <ListPage
      overline={copy.pregnancy.week(weeks)}
      title={words.title}
      items={[...movementCounts].reverse()}
      sectionOf={() => words.history}
      renderItem={(count) => <CountRow pregnancy={pregnancy} count={count} now={now} />}
      footer={<CounterButtons counter={counter} />}
    >
      {reason ? (
        <CallNowCard
          why={words.call[reason]}
          reason={joinDetails(copy.pregnancy.weeksPregnant(weeks), words.outcomes[reason])}
        />
      ) : (
        <Banner
          tone="rose"
          icon={Heart}
          {...words.rule}
          actions={[{ label: words.report, onPress: reportChange.run }]}
        />
      )}
      <CounterCard counter={counter} />
      {weeks < COUNTING_FROM_WEEK && <Hint>{words.early}</Hint>}
    </ListPage>
  );
}

export const MovementsScreen = forActivePregnancy(Movements);
