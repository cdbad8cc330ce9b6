import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
  type LocationTaskOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { copy } from '@/src/i18n/copy';
import type { PositionHandler, Tracking } from '../tracking';

const TASK_NAME = 'crew-position';
// iOS ignores `timeInterval` and reports every second. Android keeps to it, give or take a little.
const SHORTEST_GAP_MS = UPDATE_EVERY_MS * 0.9;

// Started in front, this needs only the "while using the app" permission: Android runs it as a foreground service,
// and iOS carries on behind its blue indicator.
const OPTIONS: LocationTaskOptions = {
  accuracy: Accuracy.High,
  timeInterval: UPDATE_EVERY_MS,
  // A parked crew must keep reporting, because each report is also how it hears of new requests.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: { notificationTitle: copy.crew.duty.service.title, notificationBody: copy.crew.duty.service.body },
};

let handler: PositionHandler | undefined;
let lastTimestamp = 0;

// At module scope, because the phone may start the app for this task alone.
defineTask<{ locations?: LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  // A failed fix comes without locations. It shows on both phones as a position that grows old.
  const newest = data?.locations?.at(-1);
  if (!newest || Math.abs(newest.timestamp - lastTimestamp) < SHORTEST_GAP_MS) return;

  const { coords, timestamp } = newest;
  lastTimestamp = timestamp;
  await handler?.({ lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() });
});

export const tracking: Tracking = {
  start: () => startLocationUpdatesAsync(TASK_NAME, OPTIONS),
  async stop() {
    if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
  },
  onPosition(newHandler) {
    handler = newHandler;
  },
};
