import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';

import { MAX_WIDTHS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useDismissToast } from '@/hooks/use-feedback-state';
import { useLayout } from '@/hooks/use-layout';
import { useColors } from '@/hooks/use-theme';

import { IconButton } from './button';
import { RegisterSheetContext } from './sheet-host';
import { Column, Row } from './stack';
import { Text } from './text';

const TALL_SNAP_POINTS = ['90%'];
/** A rotation can leave an open sheet below the window for a few frames. */
const OFF_SCREEN_DEBOUNCE_MS = 200;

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
 * Returns the sheet's `animatedIndex`, and calls `onClose` once it has gone back to -1. The library
 * reports only a finished closing animation, not an interrupted one or a drag that ends closed.
 */
function useCloseWhenOffScreen(onClose: () => void): SharedValue<number> {
  const animatedIndex = useSharedValue(-1);
  const handleChange = useDebouncedCallback((isOffScreen: boolean) => {
    if (isOffScreen) onClose();
  }, OFF_SCREEN_DEBOUNCE_MS);

  useAnimatedReaction(
    () => animatedIndex.get() <= -1,
    (isOffScreen, wasOffScreen) => {
      if (wasOffScreen !== null && isOffScreen !== wasOffScreen) {
        scheduleOnRN(handleChange, isOffScreen);
      }
    },
  );
  return animatedIndex;
}

function OpenSheet({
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
  const animatedIndex = useCloseWhenOffScreen(onClose);
  const registerSheet = useContext(RegisterSheetContext);
  const dismissToast = useDismissToast();
  useBackButton(onClose);
  useEffect(() => registerSheet?.(), [registerSheet]);
  useEffect(() => Keyboard.dismiss(), []);
  // On a phone the toast would cover the sheet's rows.
  useEffect(() => dismissToast(), [dismissToast]);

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
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[StyleSheet.absoluteFill, styles.container]}
      >
        <BottomSheet
          accessible={false}
          animatedIndex={animatedIndex}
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

/**
 * A bottom sheet that is open while it is mounted and its screen has focus. `children` render in a
 * portal, which updates one render late, so the state of a text input must live in a component
 * inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
