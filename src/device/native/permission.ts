import type { PermissionResponse } from 'expo';
import type { Permission } from '../notifications';

/** Android also says "denied" before it has asked about notifications, and once an "only this time" has run out. */
export function permissionOf({ status, granted, canAskAgain }: PermissionResponse): Permission {
  return !granted && canAskAgain ? 'undetermined' : status;
}
