import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { ModalUnderlay } from './modal-underlay';

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Draws the open sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <ModalUnderlay isCovered={openSheetCount > 0}>{children}</ModalUnderlay>
      </PortalProvider>
    </RegisterSheetContext>
  );
}
