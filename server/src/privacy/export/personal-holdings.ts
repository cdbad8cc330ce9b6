import { eq, getTableColumns, sql } from 'drizzle-orm';
import { ambulanceRequests } from '../../ambulance/tables';
import { sessions } from '../../auth/tables';
import { appointments, doctors, reviews, slots } from '../../care/tables';
import { facilities } from '../../facilities/tables';
import { inboxNotices } from '../../inbox/tables';
import { logCounters } from '../../logs/tables';
import { itemReports } from '../../moderation/tables';
import { hospitalRecords, recordAccesses } from '../../records/tables';
import { symptomChecks } from '../../symptoms/tables';
import { toiletRatings, toilets } from '../../toilets/tables';
import { closedAccounts } from '../tables';
import { allBut, nameIn, only, type Holding } from './holding';

const visitedFacilityId = sql`(select ${doctors.facilityId} from ${doctors} where ${eq(doctors.id, appointments.doctorId)})`;

/** With the logs and the files, this is all that is held about a patient. */
export const PERSONAL_HOLDINGS: Holding[] = [
  { name: 'signed-in-phones', person: sessions.userId, fields: allBut(sessions, 'tokenHash') },
  { name: 'sync', person: logCounters.ownerId, fields: getTableColumns(logCounters) },
  { name: 'deletion', person: closedAccounts.userId, fields: getTableColumns(closedAccounts) },
  { name: 'symptom-checks', person: symptomChecks.ownerId, fields: getTableColumns(symptomChecks) },
  {
    name: 'hospital-records',
    person: hospitalRecords.patientId,
    fields: {
      // The reason for a withdrawal may name the patient whom the record was meant for.
      ...allBut(hospitalRecords, 'publishedBy', 'withdrawnBy', 'withdrawalReason'),
      facility: nameIn(facilities, hospitalRecords.facilityId),
    },
  },
  {
    name: 'who-looked-me-up',
    person: recordAccesses.patientId,
    fields: { ...allBut(recordAccesses, 'staffId'), facility: nameIn(facilities, recordAccesses.facilityId) },
  },
  {
    name: 'inbox',
    person: inboxNotices.patientId,
    fields: { ...getTableColumns(inboxNotices), facility: nameIn(facilities, inboxNotices.facilityId) },
  },
  {
    name: 'appointments',
    person: appointments.patientId,
    fields: {
      ...getTableColumns(appointments),
      doctor: nameIn(doctors, appointments.doctorId),
      facility: nameIn(facilities, visitedFacilityId),
    },
  },
  {
    name: 'held-slots',
    person: slots.heldBy,
    fields: { ...only(slots, 'start', 'end', 'heldUntil'), doctor: nameIn(doctors, slots.doctorId) },
  },
  {
    name: 'reviews',
    person: reviews.authorId,
    fields: {
      ...getTableColumns(reviews),
      about: sql`coalesce(${nameIn(doctors, reviews.targetId)}, ${nameIn(facilities, reviews.targetId)})`,
    },
  },
  {
    name: 'ambulance-requests',
    person: ambulanceRequests.patientId,
    fields: allBut(ambulanceRequests, 'crewId', 'crewLat', 'crewLng', 'crewAt'),
  },
  { name: 'toilets-added', person: toilets.addedBy, fields: getTableColumns(toilets) },
  {
    name: 'toilet-ratings',
    person: toiletRatings.authorId,
    fields: { ...getTableColumns(toiletRatings), toilet: nameIn(toilets, toiletRatings.toiletId) },
  },
  { name: 'reports-to-moderators', person: itemReports.reporterId, fields: getTableColumns(itemReports) },
];
