import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { playErrorHaptic } from '../../components/feedback';
import { useUserAction } from '../../components/useUserAction';
import { RuleError } from '../../domain/ruleError';

/** Runs `write`. When it refuses a field, keeps that error and scrolls to the form at the end of the screen. */
export function useSignatureSubmit(failureTitle: string, write: () => Promise<void>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { runAction, isRunning } = useUserAction();
  const [fieldError, setFieldError] = useState<RuleError | null>(null);

  async function writeOrShowError() {
    setFieldError(null);
    try {
      await write();
    } catch (error) {
      if (!(error instanceof RuleError && error.field)) throw error;
      playErrorHaptic();
      setFieldError(error);
      scrollRef.current?.scrollToEnd();
    }
  }

  return {
    scrollRef,
    isSubmitting: isRunning,
    submit: () => runAction(failureTitle, writeOrShowError),
    getError: (field: string) => (fieldError?.field === field ? fieldError.message : undefined),
    clearError: () => setFieldError(null),
  };
}
