export type Trigger =
  | { type: 'once'; at: string }
  | { type: 'daily'; time: string }
  /** `weekday` counts from 0 for Sunday, as `Date` does. */
  | { type: 'weekly'; weekday: number; time: string };

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  url: string;
}

export interface ScheduledNotice extends Notice {
  trigger: Trigger;
}

export interface NoticeResponse {
  url: string;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  pendingIds(): Promise<string[]>;
  schedule(notice: ScheduledNotice): Promise<void>;
  showNow(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels what is pending and clears what has been shown. */
  clear(): Promise<void>;
  /** Reports a change that what is pending does not follow by itself, such as a new permission. */
  watchConditions(listener: () => void): () => void;
  /** Reports each tap, including the one that started the app. */
  watchResponses(listener: (response: NoticeResponse) => void): () => void;
}
