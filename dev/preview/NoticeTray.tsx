import { Fragment, useSyncExternalStore, type ReactNode } from 'react';
import { NOTICE_BUTTONS } from '@/src/device/notifications';
import { copy } from '@/src/i18n/copy';
import { notifications } from './stand-ins/notifications';

export function NoticeTray(): ReactNode {
  const shown = useSyncExternalStore(notifications.shown.watch, notifications.shown.get);
  const pending = useSyncExternalStore(notifications.pending.watch, notifications.pending.get);

  return (
    <>
      <h2>Notifications</h2>
      <small>{pending.length} scheduled</small>
      {shown.map((notice, place) => (
        <Fragment key={place}>
          <button onClick={() => notifications.open(notice)}>
            <b>{notice.title}</b>
            {notice.body}
          </button>
          {notice.subject && (
            <div style={{ display: 'flex', gap: 6 }}>
              {NOTICE_BUTTONS.map((button) => (
                <button key={button} onClick={() => notifications.open(notice, button)}>
                  {copy.notifications.buttons[button]}
                </button>
              ))}
            </div>
          )}
        </Fragment>
      ))}
    </>
  );
}
