import { SIGN_IN_CODE_LENGTH } from '@tallybag/common';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnauthorizedError } from '../../services/api/ApiError.js';
import { showToast } from '../../store/useToastStore.js';
import { useServices } from '../common/useServices.js';
import { useSession } from './useSession.js';
import { readCodeInput } from './readCodeInput.js';
import { useErrorMessage } from './useErrorMessage.js';

const RESEND_DELAY_SECONDS = 30;

/** Derives the remaining time from the clock, because timers are suspended in the background. */
function useResendCountdown() {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.floor(Math.max(0, now - startedAt) / 1000);
  const remainingSeconds = Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartedAt(Date.now()) };
}

/** The second step of signing in. The code is submitted when its last digit is entered. */
export function useCodeForm({ email, onSignedIn }) {
  const { t } = useTranslation('account');
  const { apiClient } = useServices();
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  const countdown = useResendCountdown();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const verification = useMutation({
    mutationFn: (enteredCode) => session.signIn({ email, code: enteredCode }),
    onMutate: () => setError(null),
    onSuccess: () => onSignedIn(),
    onError: setError,
  });
  const resendRequest = useMutation({
    mutationFn: () => apiClient.auth.requestCode(email),
    onMutate: () => setError(null),
    onSuccess() {
      setCode('');
      countdown.restart();
      showToast({ message: t('signIn.resent'), icon: 'mail' });
    },
    onError: setError,
  });

  const isVerifying = verification.isPending || verification.isSuccess;
  const isCodeRejected = error !== null && isUnauthorizedError(error);

  function changeCode(text) {
    const nextCode = readCodeInput(code, text);
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  return {
    code,
    changeCode,
    errorMessage: getErrorMessage(error),
    isCodeRejected,
    isVerifying,
    // After any other failure the code is unverified, and may be valid.
    canRetry: error !== null && error === verification.error && !isCodeRejected,
    retryCode: () => verification.mutate(code),
    resendCode: () => resendRequest.mutate(),
    isResending: resendRequest.isPending,
    resendDelaySeconds: isCodeRejected ? 0 : countdown.remainingSeconds,
  };
}
