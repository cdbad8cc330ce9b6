import { timelineOf } from '@halewise/core/reminders/doses';
import { versionLog, type Reminder, type Schedule } from '@halewise/core/reminders/reminder';
import { slotOfKey } from '@halewise/core/reminders/slots';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { useEntries } from '@/src/store/logs/hooks';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { describeCourse, describeSchedule } from '../wording';

const words = copy.reminders.medicine;

function describe(version: Schedule, presentName: string): string {
  const { active, drugName, dose, endDate } = version;
  if (!active) return words.phases.paused;
  return joinDetails(
    drugName !== presentName && drugName,
    dose,
    describeSchedule(version),
    endDate && describeCourse(version),
  );
}

/** A medicine's versions, newest first, once there is more than one. */
export function Changes({ reminder }: { reminder: Reminder }): ReactNode {
  const changes = timelineOf(reminder, useEntries(versionLog))
    .map((version) => ({ since: version.since, detail: describe(version, reminder.drugName) }))
    .filter(({ detail }, place, all) => detail !== all[place - 1]?.detail)
    .reverse();
  if (changes.length === 1) return null;
  return (
    <>
      <SectionLabel title={words.history} />
      <Rows>
        {changes.map(({ since, detail }) => (
          <Row key={since} title={formatDate(slotOfKey(since).date)} detail={detail} />
        ))}
      </Rows>
    </>
  );
}
