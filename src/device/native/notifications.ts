import * as Native from 'expo-notifications';
import { copy } from '@/src/i18n/copy';
import type { Notice, Notifications, Trigger } from '../notifications';

const channelId = 'reminders';
const { DATE, DAILY, WEEKLY } = Native.SchedulableTriggerInputTypes;

Native.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

// Android shows no permission prompt until a channel exists. iOS has no channels and ignores this.
const channelReady = Native.setNotificationChannelAsync(channelId, {
  name: copy.notifications.channel,
  importance: Native.AndroidImportance.HIGH,
});

function nativeTrigger(trigger: Trigger): Native.NotificationTriggerInput {
  if (trigger.type === 'once') return { type: DATE, date: new Date(trigger.at), channelId };
  const clock = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)), channelId };
  return trigger.type === 'daily'
    ? { type: DAILY, ...clock }
    : { type: WEEKLY, weekday: trigger.weekday + 1, ...clock };
}

async function request({ id, title, body, url }: Notice, trigger: Native.NotificationTriggerInput): Promise<void> {
  await channelReady;
  const content = { title, body, sound: true, data: { url } };
  await Native.scheduleNotificationAsync({ identifier: id, content, trigger });
}

const conditionListeners = new Set<() => void>();

export const notifications: Notifications = {
  permission: async () => (await Native.getPermissionsAsync()).status,
  async askPermission() {
    await channelReady;
    const { status } = await Native.requestPermissionsAsync();
    conditionListeners.forEach((listener) => listener());
    return status;
  },
  watchConditions(listener) {
    conditionListeners.add(listener);
    return () => void conditionListeners.delete(listener);
  },
  pendingIds: async () => (await Native.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: (notice) => request(notice, nativeTrigger(notice.trigger)),
  showNow: (notice) => request(notice, { channelId }),
  cancel: Native.cancelScheduledNotificationAsync,
  async clear() {
    await Native.cancelAllScheduledNotificationsAsync();
    await Native.dismissAllNotificationsAsync();
  },
  watchResponses(listener) {
    function report(response: Native.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      Native.clearLastNotificationResponse();
      listener({ url });
    }
    report(Native.getLastNotificationResponse());
    const subscription = Native.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
