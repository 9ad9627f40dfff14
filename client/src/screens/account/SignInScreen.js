import { CodeStep } from '../../components/account/CodeStep.js';
import { ConsentStep } from '../../components/account/ConsentStep.js';
import { EmailStep } from '../../components/account/EmailStep.js';
import { useSignInSteps } from '../../hooks/account/useSignInSteps.js';

export function SignInScreen() {
  const {
    step,
    email,
    isLongCodeSent,
    isRenewal,
    showEmailStep,
    showCodeStep,
    continueAfterSignIn,
  } = useSignInSteps();

  if (step === 'consent') {
    return <ConsentStep email={email} onResolved={continueAfterSignIn} />;
  }
  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        isLongCodeSent={isLongCodeSent}
        onChangeEmail={showEmailStep}
        onSignedIn={continueAfterSignIn}
      />
    );
  }
  return <EmailStep initialEmail={email} isRenewal={isRenewal} onSent={showCodeStep} />;
}
