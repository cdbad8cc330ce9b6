import type { Permission } from '@/src/device/notifications';
import { locationStandIn } from '../../stand-ins/location';

/** The tab's session storage keeps the permission under this key, so that it outlives a reload. */
export const LOCATION_ACCESS_KEY = 'locationAccess';
export const PERMISSIONS: Permission[] = ['granted', 'undetermined', 'denied'];

export const location = locationStandIn();

const kept = PERMISSIONS.find((permission) => permission === sessionStorage.getItem(LOCATION_ACCESS_KEY));
if (kept) location.access.set(kept);
location.access.watch((permission) => sessionStorage.setItem(LOCATION_ACCESS_KEY, permission));
