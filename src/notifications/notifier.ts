import { localValueSet, selectLocalValue } from '@/src/store/local-values';
import { oneAtATime } from '@/src/store/one-at-a-time';
import { discreetNotices } from '@/src/store/preferences';
import type { Services } from '@/src/store/services';
import type { AppState } from '@/src/store/store';
import { makePhoneMatch } from './match-phone';
import type { PhoneFeature } from './phone-feature';
import { planNotices } from './plan';
import { schedulingFailed } from './scheduling-failed';

export interface Notifier {
  /** It never throws: a failure shows in `NoticesOffBanner`, and the next run tries again. */
  replan(): Promise<void>;
}

function mayChangePlan(before: AppState, after: AppState): boolean {
  return (
    before.logs !== after.logs ||
    before.local !== after.local ||
    before.session.user !== after.session.user ||
    before.status.storage !== after.status.storage
  );
}

export function createNotifier({ device, store, session }: Services, features: PhoneFeature[]): Notifier {
  let needsRenewal = false;

  async function carryOut(state: AppState): Promise<boolean> {
    const occasion = { now: device.now(), isRenewal: needsRenewal };
    needsRenewal = false;
    const wanted = state.session.user
      ? features.flatMap((feature) => feature.notices?.(state, occasion.now) ?? [])
      : [];
    const plan = planNotices(wanted, occasion.now, selectLocalValue(state, discreetNotices));
    return makePhoneMatch(device.notifications, plan, occasion);
  }

  const replan = oneAtATime(async () => {
    // Data that could not be read is not a reason to cancel reminders.
    if (store.getState().status.storage !== 'open') return;
    const hasFailed = !(await carryOut(store.getState()).catch(() => false));
    if (hasFailed !== selectLocalValue(store.getState(), schedulingFailed)) {
      store.dispatch(localValueSet(schedulingFailed, hasFailed));
    }
  });

  /** A phone can drop or mistime alarms that it still lists, as when exact alarms are turned off or on. */
  function renew(): void {
    needsRenewal = true;
    void replan();
  }

  let seen = store.getState();
  store.subscribe(() => {
    if (mayChangePlan(seen, store.getState())) void replan();
    seen = store.getState();
  });
  device.watchForeground((isInFront) => (isInFront ? renew() : void replan()));
  device.notifications.watchConditions(renew);
  session.onWipe(device.notifications.clear);

  return { replan };
}
