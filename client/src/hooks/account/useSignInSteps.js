import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useContinuation } from './useContinuation.js';
import { useSession } from './useSession.js';

/** `step` is 'email', 'code' or, when the device holds another account's data, 'consent'. */
export function useSignInSteps() {
  const navigation = useNavigation();
  const session = useSession();
  const resumeAction = useContinuation();
  const { isConsentPending } = session;
  const [previousAccount] = useState(() => session.getState().account);
  const [email, setEmail] = useState(previousAccount?.email ?? '');
  const [isLongCodeSent, setIsLongCodeSent] = useState(false);
  const [step, setStep] = useState(() =>
    isConsentPending() && !session.isSignInRequired() ? 'consent' : 'email',
  );

  // Every way out of the screen cancels a sign-in whose choice has not been made.
  useEffect(
    () => navigation.addListener('beforeRemove', session.cancelSignIn),
    [navigation, session],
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
