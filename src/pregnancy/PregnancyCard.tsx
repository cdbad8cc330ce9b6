import { recentBirth } from '@halewise/core/pregnancy/births';
import { antenatalContacts, bookedVisit, pendingContact } from '@halewise/core/pregnancy/contacts';
import { gestationalAge } from '@halewise/core/pregnancy/gestation';
import type { Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import type { AntenatalVisit } from '@halewise/core/pregnancy/visit';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatDay } from '@/src/i18n/format';
import { useAppSelector } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import type { PregnancyProps } from './for-pregnancy';
import { PostnatalRow } from './postnatal/PostnatalRow';
import { selectActivePregnancy, selectBirths, usePregnancyRecords } from './select';
import { WeekRing } from './weeks/WeekRing';

const words = copy.pregnancy;

function whatIsNext(pregnancy: Pregnancy, visits: AntenatalVisit[], today: CalendarDate): string {
  const booked = bookedVisit(pregnancy, visits, today);
  if (booked) return words.visits.nextOn(formatDay(booked, today));
  const pending = pendingContact(antenatalContacts(pregnancy.dueDate, visits, today));
  return pending?.status === 'overdue' ? words.visits.overdue(pending.key) : words.dueOn(formatDate(pregnancy.dueDate));
}

function WeekRow({ pregnancy, today }: PregnancyProps & { today: CalendarDate }): ReactNode {
  const { visits } = usePregnancyRecords(pregnancy.id);
  const age = gestationalAge(pregnancy.dueDate, today);
  return (
    <Row
      leading={<WeekRing dueDate={pregnancy.dueDate} on={today} />}
      title={words.weekAndDay(age)}
      detail={whatIsNext(pregnancy, visits, today)}
      onPress={() => router.push('/pregnancy')}
    />
  );
}

/** For Home: her week and next visit, or in the six weeks after a birth, her own checks. */
export function PregnancyCard(): ReactNode {
  const today = useToday();
  const pregnancy = useAppSelector(selectActivePregnancy);
  const birth = recentBirth(useAppSelector(selectBirths), today);
  if (!pregnancy && !birth) return null;
  return (
    <Rows>
      {pregnancy && <WeekRow pregnancy={pregnancy} today={today} />}
      {birth && <PostnatalRow birth={birth} />}
    </Rows>
  );
}
