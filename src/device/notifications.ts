import type { Trigger } from '@halewise/core/notices/places';

export type { Trigger };

export const NOTICE_BUTTONS = ['taken', 'snooze'] as const;

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap or a button opens. */
  url: string;
  /** Gives the notice its buttons, and comes back with a press to say what they were about. */
  subject?: string;
}

export interface ScheduledNotice extends Notice {
  trigger: Trigger;
}

export interface ButtonPress {
  button: (typeof NOTICE_BUTTONS)[number];
  subject: string;
  /** When the notice appeared, which may be days before the press. */
  shownAt: string;
}

export interface NoticeResponse {
  url: string;
  press?: ButtonPress;
}

/** `undetermined` means that the phone will still ask the person. */
export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null on a phone whose alarms are always exact. */
  openExactAlarmSetting: (() => Promise<void>) | null;
  pendingIds(): Promise<string[]>;
  /** Replaces a pending notice with the same id. */
  schedule(notice: ScheduledNotice): Promise<void>;
  showNow(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels what is pending and clears what has been shown. */
  clear(): Promise<void>;
  /** Reports a change that what is pending does not follow by itself, such as a new permission. */
  watchConditions(listener: () => void): () => void;
  /** Reports each tap or press, including the one that started the app. */
  watchResponses(listener: (response: NoticeResponse) => void): () => void;
}
