import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Lock } from '../lock';

const FULL_BLUR = 1;

// Android blanks an app's card only together with its screenshots. iOS can blur the card alone.
const switcherCard =
  Platform.OS === 'ios'
    ? { hide: () => enableAppSwitcherProtectionAsync(FULL_BLUR), show: disableAppSwitcherProtectionAsync }
    : { hide: preventScreenCaptureAsync, show: allowScreenCaptureAsync };

export const lock: Lock = {
  async checkOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no passcode';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'passed' : 'failed';
  },

  async setHiddenInSwitcher(isHidden) {
    // The library ignores a repeated request to hide, though a window that Android has made anew is not hidden.
    await switcherCard.show();
    if (isHidden) await switcherCard.hide();
  },
};
