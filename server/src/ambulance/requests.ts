import { randomUUID } from 'node:crypto';
import type { AmbulanceRequest, RequestInput } from '@halewise/core/ambulance/request';
import { lapseTime } from '@halewise/core/ambulance/waiting';
import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { crews } from '../accounts/tables';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { foundOr404, notFound } from '../http/refusal';
import { lapseUnanswered, lockRequest, makeMove } from './moves';
import { hasFreeCrew } from './offers';
import { ambulanceRequests } from './tables';

const { card, ...columns } = getTableColumns(ambulanceRequests);
const reader = sql.placeholder('readerId');

const requestById = prepared((db) =>
  db
    .select({
      ...columns,
      hasCard: sql<boolean>`${card} is not null`,
      unitName: crews.unitName,
      crewPhone: crews.phone,
    })
    .from(ambulanceRequests)
    .leftJoin(crews, eq(crews.userId, columns.crewId))
    .where(and(eq(columns.id, sql.placeholder('id')), or(eq(columns.patientId, reader), eq(columns.crewId, reader))))
    .prepare('ambulance_request_by_id'),
);

/** For the request's patient, or the crew that holds it. */
export async function readRequest(db: Database, readerId: string, id: string, now: Date): Promise<AmbulanceRequest> {
  const request = foundOr404(await requestById(db).execute({ id, readerId }), 'request');
  const asOf = now.toISOString();
  if (request.status !== 'requested') return { ...request, isOnOffer: false, asOf };
  if (request.lapsesAt > asOf) return { ...request, isOnOffer: await hasFreeCrew(db, request, now), asOf };

  await lapseUnanswered(db, now);
  return readRequest(db, readerId, id, now);
}

export async function openRequestId(db: Database, patientId: string): Promise<string | null> {
  const [open] = await db
    .select({ id: columns.id })
    .from(ambulanceRequests)
    .where(and(eq(columns.patientId, patientId), isNull(columns.ending)));
  return open?.id ?? null;
}

/** A patient who already has an open request, or who sends the same one again, is answered with that one. */
export async function makeRequest(
  db: Database,
  patientId: string,
  { id = randomUUID(), ...input }: RequestInput,
  now: Date,
): Promise<AmbulanceRequest> {
  await lapseUnanswered(db, now);
  const at = now.toISOString();
  await db
    .insert(ambulanceRequests)
    .values({ ...input, id, patientId, createdAt: at, updatedAt: at, lapsesAt: lapseTime(now) })
    .onConflictDoNothing();
  return readRequest(db, patientId, (await openRequestId(db, patientId)) ?? id, now);
}

export function cancelRequest(db: Database, patientId: string, id: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const request = await lockRequest(tx, eq(columns.id, id), eq(columns.patientId, patientId));
    if (!request) throw notFound('request');
    if (request.status !== 'cancelled') await makeMove(tx, request, 'cancel', now);
  });
}
