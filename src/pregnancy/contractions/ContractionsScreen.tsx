import { gapMs, labourAdvice, lengthMs, type Contraction } from '@halewise/core/pregnancy/contractions';
import { gestationalAge, gestationDays, PRETERM_BEFORE_DAYS } from '@halewise/core/pregnancy/gestation';
import { localDate } from '@halewise/core/time/calendar';
import { HOUR_MS, SECOND_MS } from '@halewise/core/time/durations';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { useKeepAwake } from '@/src/device/use-keep-awake';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatCountdown, formatMoment, formatTime, joinDetails } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { ListPage } from '@/src/ui/page/ListPage';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { CallNowCard } from '../signs/CallNowCard';
import { TimerCard } from './TimerCard';
import { useContractionTimer } from './use-contraction-timer';

const words = copy.pregnancy.contractions;

interface ContractionRowProps {
  one: Contraction;
  previous?: Contraction;
  now: Date;
  onRemove(one: Contraction): void;
}

function ContractionRow({ one, previous, now, onRemove }: ContractionRowProps): ReactNode {
  const gap = previous ? gapMs(previous, one) : Infinity;
  return (
    <Row
      title={one.endedAt ? words.lasted(formatCountdown(lengthMs(one, now))) : words.underWay}
      detail={joinDetails(formatMoment(one.startedAt, now), gap < HOUR_MS && words.apart(formatCountdown(gap)))}
      control={
        <RoundButton icon={X} label={words.removeOne(formatTime(one.startedAt))} onPress={() => onRemove(one)} />
      }
    />
  );
}

function Contractions({ pregnancy }: PregnancyProps): ReactNode {
  const device = useDevice();
  const now = useNow(SECOND_MS);
  const timer = useContractionTimer(pregnancy.id);
  const confirm = useConfirm();
  const clear = useAction(async () => (await confirm(words.clearQuestion)) && timer.clear());

  const days = gestationDays(pregnancy.dueDate, localDate(now));
  const { weeks } = gestationalAge(pregnancy.dueDate, localDate(now));
  const advice = labourAdvice(timer.contractions, days, now);
  // Nobody in labour should have to unlock a phone for each contraction.
  useKeepAwake(timer.contractions.some(({ startedAt }) => now.getTime() - Date.parse(startedAt) < HOUR_MS));
  useEffect(() => {
    if (advice) device.vibrate('warning');
  }, [advice, device]);

  const items = timer.contractions.map((one, place, all) => ({ id: one.startedAt, one, previous: all[place - 1] }));
  const button = timer.isRunning
    ? { icon: Square, label: words.stop, onPress: timer.stop }
    : { icon: Play, label: words.start, onPress: timer.start };
  return (
    <ListPage
      overline={copy.pregnancy.week(weeks)}
      title={words.title}
      items={items.reverse()}
      sectionOf={() => words.timed}
      renderItem={({ one, previous }) => (
        <ContractionRow one={one} previous={previous} now={now} onRemove={timer.remove} />
      )}
      below={items.length > 0 && <Button variant="destructive" label={words.clear} onPress={clear.run} />}
      footer={<Button size="large" {...button} />}
    >
      {advice && (
        <CallNowCard why={words.call[advice]} reason={joinDetails(copy.pregnancy.weeksPregnant(weeks), words.reason)} />
      )}
      <TimerCard timer={timer} now={now} />
      {!advice && (
        <Banner
          tone="rose"
          title={words.whenToCall.title}
          message={days < PRETERM_BEFORE_DAYS ? words.whenToCall.preterm : words.whenToCall.atTerm}
        />
      )}
    </ListPage>
  );
}

export const ContractionsScreen = forActivePregnancy(Contractions);
