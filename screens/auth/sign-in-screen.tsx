import { type ReactElement, useState } from 'react';

import { CredentialsStep } from '@/components/auth/credentials-step';
import { InviteLinkStep } from '@/components/auth/invite-link-step';
import { ResetCodeStep, ResetRequestStep } from '@/components/auth/password-reset-steps';
import { useBackButton } from '@/hooks/use-back-button';

type SignInStep = 'credentials' | 'reset_request' | 'reset_code' | 'invite_link';

export function SignInScreen(): ReactElement {
  const [step, setStep] = useState<SignInStep>('credentials');
  const [email, setEmail] = useState('');

  function openStep(nextStep: SignInStep, enteredEmail = email): void {
    setEmail(enteredEmail);
    setStep(nextStep);
  }

  function handleCancel(): void {
    openStep('credentials');
  }

  useBackButton(handleCancel, step !== 'credentials');

  switch (step) {
    case 'credentials':
      return (
        <CredentialsStep
          initialEmail={email}
          onForgotPassword={(enteredEmail) => openStep('reset_request', enteredEmail)}
          onPasteInvite={() => openStep('invite_link')}
        />
      );
    case 'reset_request':
      return (
        <ResetRequestStep
          initialEmail={email}
          onRequested={(enteredEmail) => openStep('reset_code', enteredEmail)}
          onCancel={handleCancel}
        />
      );
    case 'reset_code':
      return (
        <ResetCodeStep
          email={email}
          onRequestAgain={() => openStep('reset_request')}
          onCancel={handleCancel}
        />
      );
    case 'invite_link':
      return <InviteLinkStep onCancel={handleCancel} />;
  }
}
