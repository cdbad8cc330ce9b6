import { ringsAt } from '@halewise/core/reminders/alarms';
import { doseInstant } from '@halewise/core/reminders/slots';
import { addDays, daysBetween, localDate } from '@halewise/core/time/calendar';
import type {
  ButtonPress,
  Notice,
  NoticeResponse,
  Notifications,
  Permission,
  ScheduledNotice,
  Trigger,
} from '@/src/device/notifications';
import { signal, type Signal } from './signal';

export interface ShownNotice extends Notice {
  /** Absent on a notice that was shown at once. */
  shownAt?: string;
}

export interface NotificationsStandIn extends Notifications {
  granted: Signal<Permission>;
  pending: Signal<ScheduledNotice[]>;
  shown: Signal<ShownNotice[]>;
  respond(response: NoticeResponse): void;
  /** Shows what a phone would between two moments, with no help from the app. */
  deliver(from: Date, to: Date): void;
  /** Taps a shown notice, or presses one of its buttons. */
  open(notice: ShownNotice, button?: ButtonPress['button']): void;
}

function ringsBetween(trigger: Trigger, from: Date, to: Date): Date[] {
  if (trigger.type === 'once') return [new Date(trigger.at)].filter((at) => at <= to);
  const length = daysBetween(localDate(from), localDate(to)) + 1;
  return Array.from({ length }, (_, day) => ({ date: addDays(localDate(from), day), time: trigger.time }))
    .filter((slot) => ringsAt(trigger, slot))
    .map(doseInstant)
    .filter((at) => at > from && at <= to);
}

export function notificationsStandIn(): NotificationsStandIn {
  const granted = signal<Permission>('granted');
  const pending = signal<ScheduledNotice[]>([]);
  const shown = signal<ShownNotice[]>([]);
  const unheard = signal<NoticeResponse | null>(null);
  const pendingWithout = (id: string): ScheduledNotice[] => pending.get().filter((notice) => notice.id !== id);

  return {
    granted,
    pending,
    shown,
    respond: unheard.set,
    deliver(from, to) {
      const due = pending
        .get()
        .flatMap((notice) =>
          ringsBetween(notice.trigger, from, to).map((at) => ({ ...notice, shownAt: at.toISOString() })),
        )
        .sort((a, b) => a.shownAt.localeCompare(b.shownAt));
      if (due.length === 0) return;
      pending.set(pending.get().filter(({ trigger }) => trigger.type !== 'once' || new Date(trigger.at) > to));
      shown.set([...shown.get(), ...due]);
    },
    open(notice, button) {
      const { url, subject, shownAt } = notice;
      shown.set(shown.get().filter((other) => other !== notice));
      unheard.set(button && subject && shownAt ? { url, press: { button, subject, shownAt } } : { url });
    },

    watchResponses(listener) {
      function report(response: NoticeResponse | null): void {
        if (!response) return;
        unheard.set(null);
        listener(response);
      }
      report(unheard.get());
      return unheard.watch(report);
    },
    watchConditions: granted.watch,
    openExactAlarmSetting: null,
    permission: async () => granted.get(),
    async askPermission() {
      if (granted.get() === 'undetermined') granted.set('granted');
      return granted.get();
    },
    pendingIds: async () => pending.get().map(({ id }) => id),
    schedule: async (notice) => pending.set([...pendingWithout(notice.id), notice]),
    showNow: async (notice) => shown.set([...shown.get(), notice]),
    cancel: async (id) => pending.set(pendingWithout(id)),
    async clear() {
      pending.set([]);
      shown.set([]);
    },
  };
}
