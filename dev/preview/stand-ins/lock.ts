import type { Lock } from '@/src/device/lock';

export const lock: Lock = {
  checkOwner: async (reason) =>
    confirm(`${reason}\n\nA phone would now ask for a face, a fingerprint or its passcode. Pass?`)
      ? 'passed'
      : 'failed',
  // A browser has no app switcher.
  setHiddenInSwitcher: () => Promise.resolve(),
};
