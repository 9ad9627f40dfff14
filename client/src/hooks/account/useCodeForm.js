import { LONG_SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@tallybag/common';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnauthorizedError } from '../../services/api/ApiError.js';
import { showToast } from '../../store/useToastStore.js';
import { useServices } from '../common/useServices.js';
import { useSession } from './useSession.js';
import { formatLongCodeInput, getDigits, readCodeInput } from './readCodeInput.js';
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

function getCodeLength(isLongCode) {
  return isLongCode ? LONG_SIGN_IN_CODE_LENGTH : SIGN_IN_CODE_LENGTH;
}

/** The second step of signing in. The code is submitted when its last digit is entered. */
export function useCodeForm({ email, isLongCodeSent, onSignedIn }) {
  const { t } = useTranslation('account');
  const { apiClient } = useServices();
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  const countdown = useResendCountdown();
  const [codeText, setCodeText] = useState('');
  const [isLongCode, setIsLongCode] = useState(isLongCodeSent);
  const [error, setError] = useState(null);

  const verification = useMutation({
    mutationFn: (enteredCode) => session.signIn({ email, code: enteredCode }),
    onMutate: () => setError(null),
    onSuccess: () => onSignedIn(),
    onError: setError,
  });
  const resendRequest = useMutation({
    mutationFn: () => apiClient.auth.requestCode(email),
    onSuccess(response) {
      // Clearing the error sooner would move the next button under the second tap of a double tap.
      setError(null);
      setCodeText('');
      setIsLongCode(response.isLongCode === true);
      countdown.restart();
      // A recent long code is not mailed again.
      const message = response.isLongCode ? t('signIn.useNewestCode') : t('signIn.resent');
      showToast({ message, icon: 'mail' });
    },
    onError: setError,
  });

  const isVerifying = verification.isPending || verification.isSuccess;
  const isCodeRejected = error !== null && isUnauthorizedError(error);
  const code = getDigits(codeText);

  function changeCode(text) {
    if (isVerifying) {
      return;
    }
    const nextCode = readCodeInput(codeText, text, { isLongCode });
    const isNextCodeLong = isLongCode || nextCode.length === LONG_SIGN_IN_CODE_LENGTH;
    setCodeText(isNextCodeLong ? formatLongCodeInput(codeText, text, nextCode) : nextCode);
    if (nextCode === code) {
      return;
    }
    setIsLongCode(isNextCodeLong);
    setError(null);
    if (nextCode.length === getCodeLength(isNextCodeLong)) {
      verification.mutate(nextCode);
    }
  }

  return {
    codeText,
    codeLength: getCodeLength(isLongCode),
    isLongCode,
    changeCode,
    errorMessage: getErrorMessage(error),
    isCodeRejected,
    isVerifying,
    // After any other failure the code is unverified, and may be valid.
    canRetry: error !== null && error === verification.error && !isCodeRejected,
    // These digits may also begin a long code, so they are not submitted by themselves.
    canSubmitShortCode: isLongCode && code.length === SIGN_IN_CODE_LENGTH && error === null,
    submitCode: () => verification.mutate(code),
    resendCode: () => resendRequest.mutate(),
    isResending: resendRequest.isPending,
    resendDelaySeconds: isCodeRejected ? 0 : countdown.remainingSeconds,
  };
}
