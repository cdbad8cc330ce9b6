import type { Position } from '@halewise/core/ambulance/dispatch';
import { ambulanceRequest } from '@halewise/core/ambulance/request';
import { serverTime } from '@halewise/core/ambulance/tracking';
import { noContent } from '@halewise/core/contracts/fields';
import { ApiError } from '@/src/api/api-error';
import type { Services } from '@/src/store/services';
import type { AppState } from '@/src/store/store';
import { knownBoard, refreshBoard } from './board';

function isActiveCrew({ session: { user, isExpired } }: AppState): boolean {
  return user?.role === 'crew' && user.standing === 'active' && !isExpired;
}

async function send({ store, http }: Services, position: Position): Promise<void> {
  if (!knownBoard(store)) await refreshBoard(store);
  const board = knownBoard(store);
  const data = board ? { ...position, at: serverTime(new Date(position.at), board).toISOString() } : position;

  if (board?.job) {
    await http.request({ method: 'PUT', url: `/ambulance/${board.job.id}/position`, data, answer: ambulanceRequest });
  } else {
    await http.request({ method: 'PUT', url: '/dispatch/position', data, answer: noContent });
    await refreshBoard(store);
  }
}

/** Sends one position. With no push service, this is also how a locked phone hears of requests and cancellations. */
export async function reportPosition(services: Services, position: Position): Promise<void> {
  const { device, store } = services;
  await services.open();
  if (store.getState().status.storage !== 'open') return;
  if (!isActiveCrew(store.getState())) return device.tracking.stop();

  try {
    await send(services, position);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A position that does not get through is not kept, because the next one replaces it.
    if (error.code === 'not_found') await refreshBoard(store);
    if (error.code === 'inactive') await device.tracking.stop();
  }
}
