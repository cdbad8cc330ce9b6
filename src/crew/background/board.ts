import type { DispatchBoard } from '@halewise/core/ambulance/dispatch';
import { dispatchApi } from '@/src/api/dispatch';
import type { AppStore } from '@/src/store/store';

const { dispatchBoard } = dispatchApi.endpoints;
const selectBoard = dispatchBoard.select();

export function knownBoard(store: AppStore): (DispatchBoard & { receivedAtMs: number }) | null {
  const { data, fulfilledTimeStamp } = selectBoard(store.getState());
  return data && fulfilledTimeStamp ? { ...data, receivedAtMs: fulfilledTimeStamp } : null;
}

/** If it fails, the last board stays, and a screen that shows it says so. */
export async function refreshBoard(store: AppStore): Promise<void> {
  await store.dispatch(dispatchBoard.initiate(undefined, { subscribe: false, forceRefetch: true }));
}

/** Reports each new board, whether a screen or the background task asked for it. */
export function watchBoard(store: AppStore, listener: (board: DispatchBoard, before?: DispatchBoard) => void): void {
  let last: DispatchBoard | undefined;
  store.subscribe(() => {
    const before = last;
    last = selectBoard(store.getState()).data ?? last;
    if (last && last !== before) listener(last, before);
  });
}
