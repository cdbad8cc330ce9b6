import {
  antenatalContacts,
  bookedVisit,
  contactOn,
  pendingContact,
  type AntenatalContact,
} from '@halewise/core/pregnancy/contacts';
import type { Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay, joinDetails } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { PlannedRow } from '../check-ups/ContactRows';
import { describeProgress, describeWindow } from '../check-ups/wording';
import type { PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';
import { VisitRow } from './VisitRow';

const { visits: words, week } = copy.pregnancy;
const NEARBY_CONTACTS = 3;

interface Timeline {
  today: CalendarDate;
  contacts: AntenatalContact[];
  titleOf(contact: AntenatalContact): string;
}

function useTimeline(pregnancy: Pregnancy): Timeline {
  const today = useToday();
  const { visits } = usePregnancyRecords(pregnancy.id);
  const contacts = antenatalContacts(pregnancy.dueDate, visits, today);
  const booked = bookedVisit(pregnancy, visits, today);

  function whenIs(contact: AntenatalContact): string {
    if (booked && contactOn(contacts, booked) === contact) return formatDay(booked, today);
    // The first visit should be as early as she can manage, so only its deadline is given.
    return describeWindow(contact === contacts[0] ? { ...contact, dueFrom: today } : contact, today);
  }
  return { today, contacts, titleOf: (contact) => joinDetails(week(contact.key), whenIs(contact)) };
}

/** For the hub: the contact to go to now, between its neighbours. */
export function NearbyVisits({ pregnancy }: PregnancyProps): ReactNode {
  const { today, contacts, titleOf } = useTimeline(pregnancy);
  const pending = pendingContact(contacts);
  const end = Math.max(NEARBY_CONTACTS, pending ? contacts.indexOf(pending) + 2 : contacts.length);

  function rowOf(contact: AntenatalContact): ReactNode {
    const visit = contact.entries.at(-1);
    if (visit) return <VisitRow key={visit.id} pregnancy={pregnancy} visit={{ ...visit, notes: '' }} today={today} />;
    return (
      <PlannedRow
        key={contact.key}
        status={contact.status}
        title={titleOf(contact)}
        detail={words.purposes[contact.key].short}
        onPress={() => router.push('/pregnancy/visits')}
      />
    );
  }

  return (
    <>
      <SectionLabel title={words.title} note={describeProgress(contacts)} />
      <Rows>{contacts.slice(0, end).slice(-NEARBY_CONTACTS).map(rowOf)}</Rows>
    </>
  );
}

/** All eight contacts, and every visit logged towards them. */
export function VisitTimeline({ pregnancy }: PregnancyProps): ReactNode {
  const { today, contacts, titleOf } = useTimeline(pregnancy);

  function rowsOf(contact: AntenatalContact): ReactNode {
    const { key, status, entries, dueFrom } = contact;
    if (status === 'done') {
      return entries.map((visit) => (
        <VisitRow
          key={visit.id}
          pregnancy={pregnancy}
          visit={visit}
          today={today}
          purpose={words.purposes[key].short}
        />
      ));
    }
    const log = (): void => router.push(`/pregnancy/visit?date=${status === 'missed' ? dueFrom : today}`);
    return (
      <PlannedRow
        key={key}
        status={status}
        title={titleOf(contact)}
        detail={words.purposes[key].full}
        onPress={status === 'later' ? undefined : log}
      />
    );
  }

  return (
    <>
      <SectionLabel title={words.all.title} note={describeProgress(contacts)} />
      <Rows>{contacts.map(rowsOf)}</Rows>
    </>
  );
}
