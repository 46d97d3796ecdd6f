import type { InviteAcceptance, InviteDetails } from '@openside/domain';
import { useEffect, useState } from 'react';

import type { ApiResult } from '@/services/api-result';
import { getErrorMessage } from '@/services/error-messages';

import { useBackButton } from '../use-back-button';
import { useServices } from '../use-services';
import { useIsLocked } from './use-is-locked';

type InviteStep =
  | { name: 'loading' | 'invalid' }
  | { name: 'lookup_failed'; message: string }
  | { name: 'account'; details: InviteDetails }
  | { name: 'biometrics'; biometricName: string | null };

export interface InviteScreenState {
  step: InviteStep;
  acceptInvite(acceptance: InviteAcceptance): Promise<ApiResult<unknown>>;
  handleRetry(): void;
  handleClose(): void;
}

function toStep(lookup: ApiResult<InviteDetails>): InviteStep {
  if (lookup.ok) return { name: 'account', details: lookup.data };
  if (lookup.error.code === 'INVITE_INVALID') return { name: 'invalid' };
  return { name: 'lookup_failed', message: getErrorMessage(lookup.error) };
}

export function useInviteScreen(token: string): InviteScreenState {
  const { auth, inviteLinks, lock } = useServices();
  const [step, setStep] = useState<InviteStep>({ name: 'loading' });
  const isLocked = useIsLocked();
  const isLookupDue = step.name === 'loading' && !isLocked;
  useBackButton(inviteLinks.closeInvite, !isLocked);

  useEffect(() => {
    if (isLookupDue) void auth.lookUpInvite(token).then(toStep).then(setStep);
  }, [auth, token, isLookupDue]);

  async function acceptInvite(acceptance: InviteAcceptance): Promise<ApiResult<unknown>> {
    const result = await auth.acceptInvite(acceptance);
    if (result.ok) setStep({ name: 'biometrics', biometricName: await lock.getBiometricName() });
    else if (result.error.code === 'INVITE_INVALID') setStep({ name: 'invalid' });
    return result;
  }

  return {
    step,
    acceptInvite,
    handleRetry: () => setStep({ name: 'loading' }),
    handleClose: inviteLinks.closeInvite,
  };
}
