import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DialogHost } from '@/components/feedback/dialog-host';
import { ToastHost } from '@/components/feedback/toast-host';
import { SessionAgentContext } from '@/hooks/use-current-agent';
import { useServices } from '@/hooks/use-services';
import { SignInScreen } from '@/screens/auth/sign-in-screen';

import { AppShell } from './app-shell';

/** Chooses between the signed-out screens and the app. */
export function SessionGate(): ReactElement | null {
  const { isLoading, session } = useStore(useServices().stores.session);
  if (isLoading) return null;
  return (
    <>
      {session ? (
        <SessionAgentContext key={session.agent.id} value={session.agent}>
          <AppShell />
        </SessionAgentContext>
      ) : (
        <SignInScreen />
      )}
      <DialogHost />
      <ToastHost />
    </>
  );
}
