import { useState } from 'react';
import { useContinuation } from './useContinuation.js';
import { useSession } from './useSession.js';

/** `step` is 'email', 'code' or, when the device holds another account's data, 'consent'. */
export function useSignInSteps() {
  const session = useSession();
  const resumeAction = useContinuation();
  const { isConsentPending } = session.localData;
  const [previousAccount] = useState(() => session.getState().account);
  const [email, setEmail] = useState(previousAccount?.email ?? '');
  const [isLongCodeSent, setIsLongCodeSent] = useState(false);
  const [step, setStep] = useState(() =>
    isConsentPending() && !session.isSignInRequired() ? 'consent' : 'email',
  );

  function showCodeStep({ email: recipientEmail, isLongCode }) {
    setEmail(recipientEmail);
    setIsLongCodeSent(isLongCode);
    setStep('code');
  }

  function continueAfterSignIn() {
    if (isConsentPending()) {
      setStep('consent');
    } else {
      resumeAction();
    }
  }

  return {
    step,
    email,
    isLongCodeSent,
    isRenewal: previousAccount !== null,
    showEmailStep: () => setStep('email'),
    showCodeStep,
    continueAfterSignIn,
  };
}
