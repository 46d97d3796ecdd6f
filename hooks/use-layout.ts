import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BREAKPOINTS, SPACING } from '@/constants/theme';

export const TAB_BAR_CONTENT_HEIGHT = 62;
const SHORT_WINDOW_HEIGHT = 500;
/** Fits a field's error, and an editor's footer or a submit button. */
const FULL_KEYBOARD_CLEARANCE = 120;

export interface Layout {
  /** From 700 points: Today has two panes. */
  isTablet: boolean;
  /** From 1024 points: a navigation rail, and lists beside their detail. */
  isWide: boolean;
  /** Under 500 points high, as a phone in landscape: only a field fits above the keyboard. */
  isShort: boolean;
  /** The space between a focused field and the keyboard. */
  keyboardClearance: number;
  /** The screen margin and card padding. */
  gutter: number;
  /** The padding that keeps a bottom bar clear of the home indicator. */
  bottomPadding: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isTablet = width >= BREAKPOINTS.tablet;
  const isShort = height < SHORT_WINDOW_HEIGHT;
  return {
    isTablet,
    isWide: width >= BREAKPOINTS.wide,
    isShort,
    keyboardClearance: isShort ? SPACING.lg : FULL_KEYBOARD_CLEARANCE,
    gutter: isTablet ? SPACING.lg : SPACING.md,
    bottomPadding: Math.max(bottom, SPACING.md),
  };
}
