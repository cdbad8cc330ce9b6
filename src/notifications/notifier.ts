import { NIL, v5 as nameBasedUuid } from 'uuid';
import type { Notifications, ScheduledNotice } from '@/src/device/notifications';
import { selectLocalValue } from '@/src/store/local-values';
import { oneAtATime } from '@/src/store/one-at-a-time';
import { discreetNotices } from '@/src/store/preferences';
import type { Services } from '@/src/store/services';
import type { PhoneFeature } from './phone-feature';
import { planNotices } from './plan';

export interface Notifier {
  replan(): Promise<void>;
}

/** A notice is pending under a hash of all that it says, so one whose words or time change is replaced. */
async function makePhoneMatch(notifications: Notifications, plan: ScheduledNotice[]): Promise<void> {
  const wanted = new Map(plan.map((notice) => [nameBasedUuid(JSON.stringify(notice), NIL), notice]));
  const pending = new Set(await notifications.pendingIds());
  for (const id of pending) {
    if (!wanted.has(id)) await notifications.cancel(id);
  }
  for (const [id, notice] of wanted) {
    if (!pending.has(id)) await notifications.schedule({ ...notice, id });
  }
}

export function createNotifier({ device, store, session }: Services, features: PhoneFeature[]): Notifier {
  const replan = oneAtATime(async () => {
    const state = store.getState();
    // Data that could not be read is not a reason to cancel reminders.
    if (state.status.storage !== 'open') return;
    const now = device.now();
    const wanted = state.session.user ? features.flatMap((feature) => feature.notices?.(state, now) ?? []) : [];
    await makePhoneMatch(device.notifications, planNotices(wanted, now, selectLocalValue(state, discreetNotices)));
  });

  let planned = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged = state.logs !== planned.logs || state.local !== planned.local;
    if (hasChanged || state.status.storage !== planned.status.storage) void replan();
    planned = state;
  });
  device.watchForeground(() => void replan());
  session.onWipe(device.notifications.clear);

  return { replan };
}
