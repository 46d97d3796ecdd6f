import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ListCell } from '@/components/primitives/list-cell';
import { Column } from '@/components/primitives/stack';
import { MAX_WIDTHS, SPACING, type SpacingToken } from '@/constants/theme';
import { useRefresh } from '@/hooks/sync/use-sync-status';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { isRefreshing, handleRefresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={useColors().textSecondary}
      onRefresh={handleRefresh}
    />
  );
}

interface ScrollBodyProps {
  maxWidth?: keyof typeof MAX_WIDTHS;
  gap?: SpacingToken;
  /** Enables pull to refresh. */
  isRefreshable?: boolean;
  children: ReactNode;
}

/** A screen's centred, scrolling content. It keeps the focused field above the keyboard. */
export function ScrollBody({
  maxWidth = 'content',
  gap = 'lg',
  isRefreshable = true,
  children,
}: ScrollBodyProps): ReactElement {
  const { gutter, bottomPadding, keyboardClearance } = useLayout();
  const refreshControl = useRefreshControl();

  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: bottomPadding + SPACING.md,
      }}
    >
      <Column gap={gap} style={[styles.centered, { maxWidth: MAX_WIDTHS[maxWidth] }]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A screen's long list of cards, with pull to refresh. */
export function ListBody<Item>(props: FlashListProps<Item>): ReactElement {
  const { gutter, bottomPadding } = useLayout();
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise items inserted at the top land above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}

/** The fixed controls, such as search and chips, between a screen's header and its list. */
export function ListControls({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={[styles.controls, { paddingHorizontal: useLayout().gutter }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { width: '100%', alignSelf: 'center' },
  separator: { height: SPACING.sm },
  controls: { paddingBottom: SPACING.sm },
});
