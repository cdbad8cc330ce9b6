import type { Notice, NoticeResponse, Notifications, Permission, ScheduledNotice } from '@/src/device/notifications';
import { signal, type Signal } from './signal';

export interface NotificationsStandIn extends Notifications {
  granted: Signal<Permission>;
  pending: Signal<ScheduledNotice[]>;
  shown: Signal<Notice[]>;
  respond(response: NoticeResponse): void;
}

export function notificationsStandIn(): NotificationsStandIn {
  const granted = signal<Permission>('granted');
  const pending = signal<ScheduledNotice[]>([]);
  const shown = signal<Notice[]>([]);
  const responses = signal<NoticeResponse>({ url: '/' });

  return {
    granted,
    pending,
    shown,
    respond: responses.set,
    watchResponses: responses.watch,
    watchConditions: granted.watch,
    permission: async () => granted.get(),
    async askPermission() {
      if (granted.get() === 'undetermined') granted.set('granted');
      return granted.get();
    },
    pendingIds: async () => pending.get().map(({ id }) => id),
    schedule: async (notice) => pending.set([...pending.get(), notice]),
    showNow: async (notice) => shown.set([...shown.get(), notice]),
    cancel: async (id) => pending.set(pending.get().filter((notice) => notice.id !== id)),
    async clear() {
      pending.set([]);
      shown.set([]);
    },
  };
}
