import type { ReactElement } from 'react';

import { useIsPrivacyCoverVisible } from '@/hooks/auth/use-is-privacy-cover-visible';

import { AuthBackdrop, Wordmark } from './auth-page';

/** Covers the unlocked app while it is not active: in the app switcher, and on its way back. */
export function PrivacyCover(): ReactElement | null {
  if (!useIsPrivacyCoverVisible()) return null;
  return (
    <AuthBackdrop>
      <Wordmark />
    </AuthBackdrop>
  );
}
