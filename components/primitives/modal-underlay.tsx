import type { ReactElement, ReactNode } from 'react';

import { Column } from './stack';

interface ModalUnderlayProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides the content under a sheet or dialog from TalkBack, because `aria-modal` is iOS-only. */
export function ModalUnderlay({ isCovered, children }: ModalUnderlayProps): ReactElement {
  return (
    <Column fill aria-hidden={isCovered} collapsable={false}>
      {children}
    </Column>
  );
}
