import type { Files } from '@/src/device/files';

export type FilesStandIn = Files;

export function filesStandIn(): FilesStandIn {
  return {};
}
