import { useSyncExternalStore, type ReactNode } from 'react';
import type { Notice } from '@/src/device/notifications';
import { notifications } from './stand-ins/notifications';

export function NoticeTray(): ReactNode {
  const shown = useSyncExternalStore(notifications.shown.watch, notifications.shown.get);
  const pending = useSyncExternalStore(notifications.pending.watch, notifications.pending.get);

  function open(notice: Notice): void {
    notifications.shown.set(shown.filter((other) => other !== notice));
    notifications.respond({ url: notice.url });
  }

  return (
    <>
      <h2>Notifications</h2>
      <small>{pending.length} scheduled</small>
      {shown.map((notice, place) => (
        <button key={place} onClick={() => open(notice)}>
          <b>{notice.title}</b>
          {notice.body}
        </button>
      ))}
    </>
  );
}
