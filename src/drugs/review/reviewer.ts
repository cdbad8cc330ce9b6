import type { Review, ReviewInput } from '@halewise/core/drugs/review';
import type { KeptReview } from '@halewise/core/my-medicines/kept-review';
import { localDate } from '@halewise/core/time/calendar';
import { HOUR_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { drugsApi } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { localValueSet, selectLocalValue } from '@/src/store/local-values';
import { oneAtATime } from '@/src/store/one-at-a-time';
import type { Services } from '@/src/store/services';
import type { AppState } from '@/src/store/store';
import { findingId, isMajor } from '../findings/named-finding';
import {
  FINDINGS_URL,
  lastReview,
  readFindings,
  selectLastReview,
  selectMyReview,
  selectReviewInput,
} from './my-review';

// The rules change too, as when a moderator adds a pair.
const REVIEW_HOLDS_MS = HOUR_MS;
const RETRY_MS = MINUTE_MS;
const NOTHING_FOUND: Review = { medicines: [], findings: [] };

const { drug: drugPage, medicineReview } = drugsApi.endpoints;

function currentInput({ store, device }: Services): ReviewInput {
  return selectReviewInput(store.getState(), localDate(device.now()));
}

function isCurrent(services: Services, input: ReviewInput): boolean {
  return JSON.stringify(input) === JSON.stringify(currentInput(services));
}

function majorFindingIds({ store, device }: Services): string[] {
  return selectMyReview(store.getState(), localDate(device.now())).findings.filter(isMajor).map(findingId);
}

/** Stores a review, and answers whether it has a major finding that the one before it lacked. */
function keep(services: Services, review: KeptReview): boolean {
  const { store } = services;
  const isFirst = selectLastReview(store.getState()) === null;
  const before = majorFindingIds(services);
  store.dispatch(localValueSet(lastReview, review));
  const after = majorFindingIds(services);

  // A finding that goes and comes back, as in a later pregnancy, must be read again.
  const stillRead = selectLocalValue(store.getState(), readFindings).filter((id) => after.includes(id));
  store.dispatch(localValueSet(readFindings, stillRead));
  return !isFirst && after.some((id) => !before.includes(id));
}

async function raiseWarning({ device }: Services): Promise<void> {
  device.vibrate('warning');
  if ((await device.notifications.permission()) !== 'granted') return;
  await device.notifications.showNow({ id: 'medicine-warning', ...copy.drugs.myReview.notice, url: FINDINGS_URL });
}

async function keepPages({ store }: Services, { medicines }: Review): Promise<void> {
  const ids = medicines.flatMap(({ drug }) => drug?.id ?? []);
  await Promise.all(ids.map((id) => store.dispatch(drugPage.initiate({ id, isOwn: true }, { subscribe: false }))));
}

/** Reviews the person's medicines now, and keeps the findings and their pages. It throws if the server cannot. */
export async function reviewMyMedicines(services: Services): Promise<void> {
  const { store, device } = services;
  const input = currentInput(services);
  const ask = medicineReview.initiate(input, { subscribe: false, forceRefetch: true });
  const review = input.medicines.length > 0 ? await store.dispatch(ask).unwrap() : NOTHING_FOUND;
  if (!isCurrent(services, input)) return;

  const hasNewWarning = keep(services, { ...review, input, checkedAt: device.now().toISOString() });
  await Promise.all([keepPages(services, review), hasNewWarning && raiseWarning(services)]);
}

function isReviewDue(services: Services): boolean {
  const state = services.store.getState();
  const { session, status } = state;
  if (session.user?.role !== 'patient' || session.isExpired || !status.isOnline || !status.hasHistory) return false;

  const last = selectLastReview(state);
  if (!last || !isCurrent(services, last.input)) return true;
  return Math.abs(services.device.now().getTime() - Date.parse(last.checkedAt)) > REVIEW_HOLDS_MS;
}

function mayMakeReviewDue(before: AppState, after: AppState): boolean {
  return before.logs !== after.logs || before.status !== after.status || before.session !== after.session;
}

/** Reviews the person's medicines whenever they, or what they are checked against, change. */
export function followMyMedicines(services: Services): void {
  const { store, device } = services;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const reviewIfDue = oneAtATime(async () => {
    clearTimeout(retryTimer);
    if (isReviewDue(services)) await reviewMyMedicines(services).catch(retryLater);
  });

  /** Until then, the medicines show as not yet checked. */
  function retryLater(): void {
    retryTimer = setTimeout(() => void reviewIfDue(), RETRY_MS);
  }

  let seen = store.getState();
  store.subscribe(() => {
    if (mayMakeReviewDue(seen, store.getState())) void reviewIfDue();
    seen = store.getState();
  });
  device.watchForeground(() => void reviewIfDue());
}
