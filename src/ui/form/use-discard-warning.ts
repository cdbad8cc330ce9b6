import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { copy } from '@/src/i18n/copy';
import { useConfirm } from '../overlay/use-confirm';

/** Runs work, such as saving, that may close the screen without the question. If the work fails, it is asked again. */
export type LeaveAfter = (work: () => Promise<unknown>) => Promise<void>;

/** Asks before a back button or a swipe throws away what was typed. */
export function useDiscardWarning(hasChanges: boolean): LeaveAfter {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (mayLeave.current || (await confirm(copy.common.discardChanges))) navigation.dispatch(data.action);
  });

  return async (work) => {
    mayLeave.current = true;
    try {
      if ((await work()) === false) mayLeave.current = false;
    } catch (error) {
      mayLeave.current = false;
      throw error;
    }
  };
}
