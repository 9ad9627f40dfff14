import { CodeStep } from '../../components/account/CodeStep.js';
import { ConsentStep } from '../../components/account/ConsentStep.js';
import { EmailStep } from '../../components/account/EmailStep.js';
import { useSignInSteps } from '../../hooks/account/useSignInSteps.js';

export function SignInScreen() {
  const { step, email, isRenewal, showEmailStep, showCodeStep, completeSignIn } = useSignInSteps();

  if (step === 'consent') {
    return <ConsentStep email={email} onResolved={completeSignIn} />;
  }
  if (step === 'code') {
    return <CodeStep email={email} onChangeEmail={showEmailStep} onSignedIn={completeSignIn} />;
  }
  return <EmailStep initialEmail={email} isRenewal={isRenewal} onSent={showCodeStep} />;
}
