import { recentBirth } from '@halewise/core/pregnancy/births';
import { bookedVisit, postnatalContacts } from '@halewise/core/pregnancy/contacts';
import { addDays, localDate, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import type { Notice } from '@/src/device/notifications';
import { copy } from '@/src/i18n/copy';
import type { WantedNotice } from '@/src/notifications/plan';
import type { AppState } from '@/src/store/store';
import { selectActivePregnancy, selectBirths, selectChecks, selectPregnancyRecords } from './select';

const words = copy.pregnancy;
const EVENING = '18:00';
const EARLY_MORNING = '07:00';
const MORNING = '09:00';

function reminderAt(date: CalendarDate, time: string, notice: Notice): WantedNotice {
  const at = localMoment(date, time).toISOString();
  return { ...notice, priority: 'reminder', discreet: words.discreetNotice, trigger: { type: 'once', at } };
}

function visitNotices(state: AppState, today: CalendarDate): WantedNotice[] {
  const pregnancy = selectActivePregnancy(state);
  if (!pregnancy) return [];
  const { visits, questions } = selectPregnancyRecords(state, pregnancy.id);
  const booked = bookedVisit(pregnancy, visits, today);
  if (!booked) return [];

  const { eveningBefore, thatMorning, body } = words.visits.notices;
  const shared = { body: body(questions.filter(({ isAsked }) => !isAsked).length), url: '/pregnancy' };
  return [
    reminderAt(addDays(booked, -1), EVENING, { id: `visit/${booked}/evening`, title: eveningBefore, ...shared }),
    reminderAt(booked, EARLY_MORNING, { id: `visit/${booked}/morning`, title: thatMorning, ...shared }),
  ];
}

function postnatalNotices(state: AppState, today: CalendarDate): WantedNotice[] {
  const birth = recentBirth(selectBirths(state), today);
  if (!birth) return [];
  return postnatalContacts(birth.date, selectChecks(state, birth.id), today)
    .filter(({ status }) => status === 'next' || status === 'later')
    .map(({ key, dueFrom }) =>
      reminderAt(dueFrom, MORNING, {
        id: `postnatal/${key}`,
        title: words.postnatal.notice.title,
        body: words.postnatal.stages[key].purpose,
        url: `/pregnancy/postnatal?birthId=${birth.id}`,
      }),
    );
}

export function pregnancyNotices(state: AppState, now: Date): WantedNotice[] {
  return [...visitNotices(state, localDate(now)), ...postnatalNotices(state, localDate(now))];
}
