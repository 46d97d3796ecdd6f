import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useBackButton } from './use-back-button';
import { useLayout } from './use-layout';

export interface DetailSelection {
  selectedId: string | null;
  handleOpen(id: string): void;
  handleClose(): void;
  /** Set when the window has become too narrow to show the list beside the selected detail. */
  handleBack: (() => void) | undefined;
}

/** Opens a record in the detail pane on wide windows, and through `pushDetailScreen` otherwise. */
export function useDetailSelection(pushDetailScreen: (id: string) => void): DetailSelection {
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const handleOpen = useCallback(
    (id: string) => (isWide ? setSelectedId(id) : pushDetailScreen(id)),
    [isWide, pushDetailScreen],
  );
  const handleClose = useCallback(() => setSelectedId(null), []);
  useBackButton(handleClose, isFocused && !isWide && selectedId !== null);

  return { selectedId, handleOpen, handleClose, handleBack: isWide ? undefined : handleClose };
}
