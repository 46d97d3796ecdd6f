import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

const LIST_PANE_WIDTH = 400;

interface SplitViewProps {
  list: ReactNode;
  selectedId: string | null;
  /** The detail is mounted anew for each id. */
  renderDetail(id: string): ReactElement;
  /** Fills the detail pane of a wide window when nothing is selected. */
  emptyDetail: ReactNode;
}

/** A list beside its detail. Both panes stay mounted across a resize, so their state survives. */
export function SplitView({
  list,
  selectedId,
  renderDetail,
  emptyDetail,
}: SplitViewProps): ReactElement {
  const { isWide } = useLayout();
  const colors = useColors();
  const isListHidden = !isWide && selectedId !== null;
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
      <View style={[styles.pane, styles.centered, !isWide && !selectedId && styles.hidden]}>
        {selectedId ? (
          <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
        ) : (
          emptyDetail
        )}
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
