import { useRef, useState } from 'react';

import { RuleError } from '../domain/ruleError';
import { showErrorToast } from './feedback';

const STORAGE_ADVICE = 'Nothing was lost. Check that the phone has free storage, then try again.';

export function describeWriteError(error: unknown): string {
  return error instanceof RuleError ? error.message : STORAGE_ADVICE;
}

/** Runs one action at a time, so a double tap runs it once, and shows a failure in a toast. */
export function useUserAction() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(failureTitle: string, action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showErrorToast(failureTitle, describeWriteError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
