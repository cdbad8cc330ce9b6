import { useRef, useState } from 'react';
import { useToast } from './overlay/toast';
import { problemOf } from './problem';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isBusy: boolean;
}

/** For a button outside a form: ignores a second tap while the work runs, and says so when it fails. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const toast = useToast();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work(...args);
    } catch (error) {
      toast(problemOf(error).message);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run: (...args) => void run(...args), isBusy };
}
