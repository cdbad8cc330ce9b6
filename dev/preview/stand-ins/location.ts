import type { Permission } from '@/src/device/notifications';
import { locationStandIn } from '../../stand-ins/location';
import { LOCATION_ACCESS_KEY } from '../keys';

export const PERMISSIONS: Permission[] = ['granted', 'undetermined', 'denied'];

export const location = locationStandIn();

const kept = PERMISSIONS.find((permission) => permission === sessionStorage.getItem(LOCATION_ACCESS_KEY));
if (kept) location.access.set(kept);
location.access.watch((permission) => sessionStorage.setItem(LOCATION_ACCESS_KEY, permission));
