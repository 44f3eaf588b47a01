import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { showErrorToast, showSuccessToast } from '../../components/feedback';
import { Refresh2Icon } from '../../components/icons';
import { useAppDispatch } from '../../redux/hooks';
import { requestSignInCode } from '../../redux/signIn';
import { useServices } from '../../services/ServicesContext';
import { SIGN_IN_MESSAGES } from './signInMessages';

const COOLDOWN_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const dispatch = useAppDispatch();
  const { getCurrentTime } = useServices();
  // The cooldown follows the clock, because timers stop while the user is in their mail app.
  const [sentAt, setSentAt] = useState(() => getCurrentTime().getTime());
  const [currentTime, setCurrentTime] = useState(sentAt);
  const [isSending, setIsSending] = useState(false);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - sentAt) / 1000));
  const isCoolingDown = elapsedSeconds < COOLDOWN_SECONDS;

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setInterval(() => setCurrentTime(getCurrentTime().getTime()), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown, getCurrentTime]);

  async function resendCode() {
    setIsSending(true);
    const failure = await dispatch(requestSignInCode(email));
    setIsSending(false);
    if (failure) return showErrorToast(SIGN_IN_MESSAGES[failure]);
    setSentAt(getCurrentTime().getTime());
    showSuccessToast('New code sent', 'Earlier codes no longer work.');
    onSent();
  }

  return (
    <Button
      variant="secondary"
      icon={Refresh2Icon}
      label={
        isCoolingDown ? `Resend code in ${COOLDOWN_SECONDS - elapsedSeconds} s` : 'Resend code'
      }
      isDisabled={isCoolingDown}
      isBusy={isSending}
      onPress={resendCode}
    />
  );
}
