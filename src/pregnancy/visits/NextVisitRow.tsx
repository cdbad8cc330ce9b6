import { bookedVisit } from '@halewise/core/pregnancy/contacts';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { visitLog } from '@halewise/core/pregnancy/visit';
import { addDays, localDate, localMoment } from '@halewise/core/time/calendar';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay } from '@/src/i18n/format';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useServices } from '@/src/store/hooks';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { usePickDate } from '@/src/ui/overlay/use-pick-date';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import type { PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';

const words = copy.pregnancy.visits;

export function NextVisitRow({ pregnancy }: PregnancyProps): ReactNode {
  const { logs } = useServices();
  const today = useToday();
  const { visits } = usePregnancyRecords(pregnancy.id);
  const pickDate = usePickDate();
  const askForNotices = useAskForNotices();
  const confirm = useConfirm();
  const toast = useToast();
  const booked = bookedVisit(pregnancy, visits, today);

  const book = useAction(async () => {
    const tomorrow = addDays(today, 1);
    const value = localMoment(booked ?? tomorrow);
    const picked = await pickDate({ label: words.next, mode: 'date', value, min: localMoment(tomorrow, '00:00') });
    if (!picked) return;
    const lastVisit = visits.at(-1);
    if (lastVisit) await logs.save(visitLog, { ...lastVisit, nextVisit: localDate(picked) });
    else await logs.save(pregnancyLog, { ...pregnancy, firstVisit: localDate(picked) });
    await askForNotices();
    toast(copy.common.saved);
  });

  const clear = useAction(async () => {
    if (!(await confirm(words.clearQuestion))) return;
    const bookings = visits.filter(({ nextVisit }) => nextVisit && nextVisit >= today);
    for (const visit of bookings) await logs.save(visitLog, { ...visit, nextVisit: undefined });
    if (pregnancy.firstVisit) await logs.save(pregnancyLog, { ...pregnancy, firstVisit: undefined });
  });

  return (
    <Row
      icon={CalendarHeart}
      tone="rose"
      title={words.next}
      detail={booked ? formatDay(booked, today) : words.setNext}
      control={booked && <RoundButton icon={X} label={copy.common.clear(words.next)} onPress={clear.run} />}
      onPress={book.run}
    />
  );
}
