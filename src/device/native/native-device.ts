import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import type { Device } from '../device';
import { appearance } from './appearance';
import { cipher } from './cipher';
import { watchConnection } from './connection';
import { datePicker } from './date-picker';
import { exchange } from './exchange';
import { files } from './files';
import { location } from './location';
import { lock } from './lock';
import { maps } from './maps';
import { notifications } from './notifications';
import { secureStore, storage } from './storage';
import { timeZone } from './time-zone';
import { tracking } from './tracking';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  alarm: NotificationFeedbackType.Error,
};

export const nativeDevice: Device = {
  name: modelName ?? Platform.OS,
  region: getLocales()[0].regionCode,
  httpAdapter: 'xhr',
  now: () => new Date(),
  randomId: randomUUID,
  dial: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openSystemSettings: () => Linking.openSettings(),
  openInBrowser: (url) => Linking.openURL(url),
  vibrate: (feeling) => void notificationAsync(FEEDBACK[feeling]),

  watchConnection,
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under its own prompts, while the app is still in view.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  keepAwake() {
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
  interceptBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },

  storage,
  secureStore,
  cipher,
  appearance,
  timeZone,
  datePicker,
  notifications,
  exchange,
  files,
  location,
  maps,
  tracking,
  lock,
};
