import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HideableLayer } from '@/components/auth/hideable-layer';
import { PrivacyCover } from '@/components/auth/privacy-cover';
import { DialogHost, DialogUnderlay } from '@/components/feedback/dialog-host';
import { ToastHost } from '@/components/feedback/toast-host';
import { useIsLocked } from '@/hooks/auth/use-is-locked';
import { SessionAgentContext } from '@/hooks/use-current-agent';
import { useServices } from '@/hooks/use-services';
import { InviteScreen } from '@/screens/auth/invite-screen';
import { LockScreen } from '@/screens/auth/lock-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';

import { AppShell } from './app-shell';

/** Stacks, from the bottom: the app or sign-in, an open invite, the lock, and the privacy cover. */
export function SessionGate(): ReactElement | null {
  const { stores, inviteLinks } = useServices();
  const { isLoading, session } = useStore(stores.session);
  const inviteToken = useStore(inviteLinks.store, (state) => state.token);
  const isLocked = useIsLocked();
  const isInviteOpen = inviteToken !== null;
  if (isLoading) return null;

  return (
    <>
      <HideableLayer isHidden={isLocked}>
        <HideableLayer isHidden={isInviteOpen}>
          {session ? (
            <SessionAgentContext key={session.agent.id} value={session.agent}>
              <DialogUnderlay>
                <AppShell />
              </DialogUnderlay>
            </SessionAgentContext>
          ) : (
            !isInviteOpen && <SignInScreen />
          )}
        </HideableLayer>
        {isInviteOpen && <InviteScreen key={inviteToken} token={inviteToken} />}
      </HideableLayer>
      {/* Unmounted rather than hidden, because a mounted toast is announced to screen readers. */}
      {!isLocked && !isInviteOpen && (
        <>
          <DialogHost />
          <ToastHost />
        </>
      )}
      {session && isLocked && <LockScreen email={session.agent.email} />}
      <PrivacyCover />
    </>
  );
}
