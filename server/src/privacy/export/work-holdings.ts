import { getTableColumns } from 'drizzle-orm';
import { applications, crews, invitations } from '../../accounts/tables';
import { ambulanceRequests, crewDeclines, crewDuties, crewPastJobs } from '../../ambulance/tables';
import { drugCorrections, interactionEdits } from '../../drugs/tables';
import { facilities } from '../../facilities/tables';
import { moderatorLog } from '../../moderator-log/tables';
import { hospitalRecords, recordAccesses } from '../../records/tables';
import { nameIn, only, type Holding } from './holding';

const invitation = { ...only(invitations, 'expiresAt'), facility: nameIn(facilities, invitations.facilityId) };

/** What is held about staff, crews and moderators. It says what they did and when, and nothing about any patient. */
export const WORK_HOLDINGS: Holding[] = [
  {
    name: 'applications',
    person: applications.applicantId,
    fields: { ...getTableColumns(applications), facility: nameIn(facilities, applications.facilityId) },
  },
  { name: 'invitations-received', person: invitations.inviteeId, fields: invitation },
  { name: 'invitations-sent', person: invitations.inviterId, fields: invitation },
  {
    name: 'records-published',
    person: hospitalRecords.publishedBy,
    fields: only(hospitalRecords, 'id', 'publishedAt'),
  },
  {
    name: 'records-withdrawn',
    person: hospitalRecords.withdrawnBy,
    fields: only(hospitalRecords, 'id', 'withdrawnAt'),
  },
  { name: 'look-ups-made', person: recordAccesses.staffId, fields: only(recordAccesses, 'kind', 'at') },

  { name: 'crew', person: crews.userId, fields: getTableColumns(crews) },
  { name: 'duty', person: crewDuties.crewId, fields: getTableColumns(crewDuties) },
  {
    name: 'current-job',
    person: ambulanceRequests.crewId,
    fields: only(ambulanceRequests, 'status', 'acceptedAt', 'arrivedAt', 'crewLat', 'crewLng', 'crewAt'),
  },
  { name: 'declined-jobs', person: crewDeclines.crewId, fields: getTableColumns(crewDeclines) },
  { name: 'past-jobs', person: crewPastJobs.crewId, fields: getTableColumns(crewPastJobs) },

  { name: 'moderator-actions', person: moderatorLog.moderatorId, fields: getTableColumns(moderatorLog) },
  { name: 'interaction-edits', person: interactionEdits.editorId, fields: getTableColumns(interactionEdits) },
  { name: 'medicine-corrections', person: drugCorrections.editorId, fields: getTableColumns(drugCorrections) },
];
