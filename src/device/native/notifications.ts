import { SECOND_MS } from '@halewise/core/time/durations';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Native from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { NOTICE_BUTTONS } from '../notifications';
import type { Notice, NoticeResponse, Notifications, Permission, Trigger } from '../notifications';
import { permissionOf } from './permission';

const channelId = 'reminders';
const WITH_BUTTONS = 'dose';
const ANDROID_12 = 31;
const { DATE, DAILY, WEEKLY } = Native.SchedulableTriggerInputTypes;
// expo-notifications gives a notification's date in seconds on iOS and in milliseconds on Android.
const DATE_UNIT_MS = Platform.OS === 'ios' ? SECOND_MS : 1;

Native.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

const ready = Promise.all([
  // Android shows no permission prompt until a channel exists. iOS has no channels and ignores this.
  Native.setNotificationChannelAsync(channelId, {
    name: copy.notifications.channel,
    importance: Native.AndroidImportance.HIGH,
  }),
  // iOS loses the press of a button that does not open the app, when the app is not running.
  Native.setNotificationCategoryAsync(
    WITH_BUTTONS,
    NOTICE_BUTTONS.map((identifier) => ({
      identifier,
      buttonTitle: copy.notifications.buttons[identifier],
      options: { opensAppToForeground: true },
    })),
  ),
]);

function nativeTrigger(trigger: Trigger): Native.NotificationTriggerInput {
  if (trigger.type === 'once') return { type: DATE, date: new Date(trigger.at), channelId };
  const clock = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)), channelId };
  return trigger.type === 'daily'
    ? { type: DAILY, ...clock }
    : { type: WEEKLY, weekday: trigger.weekday + 1, ...clock };
}

async function request(notice: Notice, trigger: Native.NotificationTriggerInput): Promise<void> {
  await ready;
  const { id, title, body, url, subject } = notice;
  const buttons = subject ? { categoryIdentifier: WITH_BUTTONS, data: { url, subject } } : { data: { url } };
  await Native.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, ...buttons },
    trigger,
  });
}

async function permission(): Promise<Permission> {
  // Android lets a person switch off our one channel, and still reports the app as allowed.
  const channel = Platform.OS === 'android' ? await Native.getNotificationChannelAsync(channelId) : null;
  if (channel?.importance === Native.AndroidImportance.NONE) return 'denied';
  return permissionOf(await Native.getPermissionsAsync());
}

function responseOf({ actionIdentifier, notification }: Native.NotificationResponse): NoticeResponse | null {
  const { url, subject } = notification.request.content.data ?? {};
  if (typeof url !== 'string') return null;
  const button = NOTICE_BUTTONS.find((identifier) => identifier === actionIdentifier);
  if (!button || typeof subject !== 'string') return { url };
  return { url, press: { button, subject, shownAt: new Date(notification.date * DATE_UNIT_MS).toISOString() } };
}

async function openExactAlarmSetting(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

const permissionListeners = new Set<() => void>();

export const notifications: Notifications = {
  permission,
  async askPermission() {
    await ready;
    await Native.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowBadge: false } });
    permissionListeners.forEach((listener) => listener());
    return permission();
  },
  openExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? openExactAlarmSetting : null,
  pendingIds: async () => (await Native.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: (notice) => request(notice, nativeTrigger(notice.trigger)),
  showNow: (notice) => request(notice, { channelId }),
  cancel: Native.cancelScheduledNotificationAsync,
  async clear() {
    await Native.cancelAllScheduledNotificationsAsync();
    await Native.dismissAllNotificationsAsync();
  },
  watchConditions(listener) {
    // A launch counts too: a forced stop clears Android's alarms, though they are still listed as pending.
    if (AppState.currentState === 'active') listener();
    permissionListeners.add(listener);
    return () => void permissionListeners.delete(listener);
  },
  watchResponses(listener) {
    function report(native: Native.NotificationResponse | null): void {
      const response = native && responseOf(native);
      if (!response) return;
      Native.clearLastNotificationResponse();
      // Android leaves a notification in the tray after one of its buttons is pressed.
      void Native.dismissNotificationAsync(native.notification.request.identifier);
      listener(response);
    }
    report(Native.getLastNotificationResponse());
    const subscription = Native.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
