import { MINUTE_MS, SECOND_MS } from '@halewise/core/time/durations';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { Location } from '../location';

// expo-location has no time limit of its own, and waits for ever indoors.
const GIVE_UP_MS = 12 * SECOND_MS;
const GOOD_ENOUGH = { maxAge: MINUTE_MS / 2, requiredAccuracy: 50 };

async function findFix(): Promise<LocationObject> {
  const recent = await getLastKnownPositionAsync(GOOD_ENOUGH);
  // Android's settings dialog sends the app behind; we look again on each return, so it would never stop asking.
  return recent ?? getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
}

export const location: Location = {
  permission: async () => (await getForegroundPermissionsAsync()).status,
  askPermission: async () => (await requestForegroundPermissionsAsync()).status,
  current: () =>
    new Promise((resolve) => {
      const giveUp = (): void => resolve(null);
      setTimeout(giveUp, GIVE_UP_MS);
      findFix().then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), giveUp);
    }),
};
