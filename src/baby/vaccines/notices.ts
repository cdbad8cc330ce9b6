import { owedDoses, vaccineCard } from '@halewise/core/baby/vaccine-card';
import { addDays, localDate, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import type { WantedNotice } from '@/src/notifications/plan';
import type { AppState } from '@/src/store/store';
import { selectBabies, selectBabyRecords, type BabyRecords, type NamedBaby } from '../select';
import { doseName } from './wording';

const words = copy.baby.vaccines.notices;
const MORNING = '08:00';
const ASK_AGAIN_AFTER_DAYS = 7;
// The phone holds few notifications, and medicines need most of them.
const DATES_PLANNED = 3;

function noticesFor(baby: NamedBaby, records: BabyRecords, today: CalendarDate): WantedNotice[] {
  const owed = owedDoses(vaccineCard(baby.birthDate, records, today));
  const dates = [...new Set(owed.map(({ dueOn }) => dueOn))]
    .filter((date) => addDays(date, ASK_AGAIN_AFTER_DAYS) >= today)
    .slice(0, DATES_PLANNED);

  return dates.flatMap((dueOn): WantedNotice[] => {
    const body = joinDetails(...owed.filter((dose) => dose.dueOn === dueOn).map(({ key }) => doseName(key)));
    const noticeOn = (date: CalendarDate): Omit<WantedNotice, 'title' | 'priority'> => ({
      id: `vaccines/${baby.id}/${dueOn}/${date}`,
      body,
      discreet: words.discreet,
      url: `/babies/${baby.id}/vaccines`,
      trigger: { type: 'once', at: localMoment(date, MORNING).toISOString() },
    });
    return [
      { ...noticeOn(dueOn), title: words.due(baby.shownName), priority: 'reminder' },
      {
        ...noticeOn(addDays(dueOn, ASK_AGAIN_AFTER_DAYS)),
        title: words.stillDue(baby.shownName),
        priority: 'follow-up',
      },
    ];
  });
}

export function vaccineNotices(state: AppState, now: Date): WantedNotice[] {
  return selectBabies(state)
    .filter(({ isQuiet }) => !isQuiet)
    .flatMap((baby) => noticesFor(baby, selectBabyRecords(state, baby.id), localDate(now)));
}
