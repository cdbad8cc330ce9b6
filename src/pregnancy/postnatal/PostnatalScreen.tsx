import { postnatalContacts, type PostnatalContact } from '@halewise/core/pregnancy/contacts';
import type { PostnatalCheck } from '@halewise/core/pregnancy/postnatal-check';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { formatNearDate, formatSpan } from '@/src/baby/wording';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { LoggedRow, PlannedRow } from '../check-ups/ContactRows';
import { describeProgress, describeWindow, formatMeasured } from '../check-ups/wording';
import { MoodRow } from '../mood/MoodRow';
import { SummaryRow } from '../report/SummaryRow';
import { useChecks } from '../select';
import { BleedingAlert } from './BleedingAlert';
import { forBirth, type BirthProps } from './for-birth';

const words = copy.pregnancy.postnatal;

function describeCheck(check: PostnatalCheck): string {
  const { pressure, temperature } = formatMeasured(check);
  const { bleeding, feeding } = check;
  return joinDetails(
    pressure,
    temperature,
    bleeding && words.bleedingSummaries[bleeding],
    feeding && words.feedings[feeding],
  );
}

function Postnatal({ birth }: BirthProps): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const contacts = postnatalContacts(birth.date, useChecks(birth.id), today);
  const logCheck = (date: CalendarDate): void => router.push(`/pregnancy/check?birthId=${birth.id}&date=${date}`);

  function rowsOf(contact: PostnatalContact): ReactNode {
    const { key, status, entries, dueFrom } = contact;
    const { title, purpose } = words.stages[key];
    if (status !== 'done') {
      const onPress = status === 'later' ? undefined : () => logCheck(status === 'missed' ? dueFrom : today);
      const when = describeWindow(contact, today);
      return (
        <PlannedRow key={key} status={status} title={joinDetails(title, when)} detail={purpose} onPress={onPress} />
      );
    }
    return entries.map((check) => (
      <LoggedRow
        key={check.id}
        id={check.id}
        notes={check.notes}
        title={joinDetails(title, formatNearDate(check.date, today))}
        detail={describeCheck(check)}
        onPress={() => router.push(`/pregnancy/check?entryId=${check.id}`)}
      />
    ));
  }

  return (
    <Page
      overline={today > birth.date ? words.since(formatSpan(birth.date, today)) : words.dayOfBirth}
      title={words.title}
      onRefresh={sync.run}
      footer={<Button icon={Plus} label={words.form.add} onPress={() => logCheck(today)} />}
    >
      <BleedingAlert />
      <SyncNotice />
      <SectionLabel title={words.contacts} note={describeProgress(contacts)} />
      <Rows>{contacts.map(rowsOf)}</Rows>
      <Hint>{words.credit}</Hint>
      <Rows>
        <MoodRow />
        <SummaryRow id={birth.id} />
      </Rows>
    </Page>
  );
}

export const PostnatalScreen = forBirth(Postnatal);
