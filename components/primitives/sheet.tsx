import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Column, Row } from './stack';
import { Text } from './text';

const TALL_SNAP_POINTS = ['90%'];

export const InsideSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** A tall sheet has a fixed height, and its children provide their own scrolling. */
  isTall?: boolean;
  /** False leaves vertical drags on the content to a native control, such as a date wheel. */
  isContentDraggable?: boolean;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const style = [props.style, { backgroundColor: useColors().modalBackdrop }];
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={style}
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted. `children` render in a portal, which updates
 * one render late, so the state of a text input must live in a component inside the sheet.
 */
export function Sheet({
  title,
  isTall = false,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const { bottomPadding } = useLayout();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <InsideSheetContext value>
      <Row justify="space-between">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <IconButton label="Close" icon="close" onPress={onClose} />
      </Row>
      {children}
    </InsideSheetContext>
  );
  const contentStyle = {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: bottomPadding,
  };

  return (
    <Portal>
      <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          keyboardBehavior={isTall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          topInset={top}
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: colors.cardBackground }}
          handleIndicatorStyle={{ backgroundColor: colors.borderStrong }}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTHS.form) / 2) }}
          onClose={onClose}
        >
          {isTall ? (
            <Column fill style={contentStyle}>
              {content}
            </Column>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={contentStyle}
            >
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Portal>
  );
}
