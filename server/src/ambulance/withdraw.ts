import { isAllowed } from '@halewise/core/ambulance/status';
import { isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { endDuty } from './duty';
import { lockRequest, makeMove } from './moves';
import { ambulanceRequests } from './tables';

const { patientId, crewId, ending } = ambulanceRequests;

/**
 * For an account that is deleted or suspended: a patient's request is cancelled, and a crew's job goes back to the
 * other crews. Once the crew is on scene, the request is closed instead.
 */
export function withdrawFromDispatch(db: Database, userId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const request = await lockRequest(tx, isNull(ending), sql`${userId} in (${patientId}, ${crewId})`);
    await endDuty(tx, userId);
    if (!request) return;

    const move = request.patientId === userId ? 'cancel' : 'hand-back';
    await makeMove(tx, request, isAllowed(move, request.status) ? move : 'close', now);
  });
}
