import { MINUTE_MS, SECOND_MS } from '@halewise/core/time/durations';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Fix, Location } from '../location';
import { permissionOf } from './permission';

// expo-location has no time limit of its own, and waits for ever indoors.
const GIVE_UP_MS = 12 * SECOND_MS;
const GOOD_ENOUGH = { maxAge: MINUTE_MS / 2, requiredAccuracy: 50 };

async function findFix(): Promise<Fix> {
  const recent = await getLastKnownPositionAsync(GOOD_ENOUGH);
  // Android's settings dialog sends the app behind; we look again on each return, so it would never stop asking.
  const { coords } =
    recent ?? (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }));
  return { point: { lat: coords.latitude, lng: coords.longitude }, marginM: coords.accuracy ?? 0 };
}

export const location: Location = {
  permission: async () => permissionOf(await getForegroundPermissionsAsync()),
  askPermission: async () => permissionOf(await requestForegroundPermissionsAsync()),
  current: () =>
    new Promise((resolve) => {
      const giveUp = (): void => resolve(null);
      setTimeout(giveUp, GIVE_UP_MS);
      findFix().then(resolve, giveUp);
    }),
};
