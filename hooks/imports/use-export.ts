import { useEffect, useRef, useState } from 'react';

import { useIsLocked } from '../auth/use-is-locked';
import { useServices } from '../use-services';

export function useExport(): { isExporting: boolean; handleExport(): Promise<void> } {
  const { imports, feedback } = useServices();
  const isLocked = useIsLocked();
  const [isExporting, setIsExporting] = useState(false);
  const pendingWorkbook = useRef<ArrayBuffer>(null);

  // The share sheet is a system window that would cover the lock screen, so it waits for an unlock.
  useEffect(() => {
    if (isExporting || isLocked || !pendingWorkbook.current) return;
    void imports.shareWorkbook(pendingWorkbook.current);
    pendingWorkbook.current = null;
  }, [imports, isExporting, isLocked]);

  async function handleExport(): Promise<void> {
    setIsExporting(true);
    const result = await imports.downloadWorkbook();
    if (result.ok) pendingWorkbook.current = result.data;
    else feedback.showError(result.error, handleExport);
    setIsExporting(false);
  }

  return { isExporting, handleExport };
}
