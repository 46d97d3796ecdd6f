import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

const LIST_PANE_WIDTH = 400;

interface SplitViewProps {
  list: ReactNode;
  /** Null when nothing is selected. */
  detail: ReactElement | null;
  /** Fills the detail pane of a wide window when nothing is selected. */
  emptyDetail: ReactNode;
}

/** A list beside its detail. Both panes stay mounted across a resize, so their state survives. */
export function SplitView({ list, detail, emptyDetail }: SplitViewProps): ReactElement {
  const { isWide } = useLayout();
  const colors = useColors();
  const isListHidden = !isWide && detail !== null;
  const listStyle = isWide ? [styles.listPane, { borderColor: colors.borderDefault }] : styles.pane;

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isListHidden}
        collapsable={false}
        style={isListHidden ? styles.hiddenList : listStyle}
      >
        {list}
      </View>
      <View style={[styles.pane, styles.centered, !isWide && !detail && styles.hidden]}>
        {detail ?? emptyDetail}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: StyleSheet.hairlineWidth },
  pane: { flex: 1 },
  centered: { justifyContent: 'center' },
  // Keeps its size: under `display: none` a FlashList measures its rows as 0 and mounts them all.
  hiddenList: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  hidden: { display: 'none' },
});
