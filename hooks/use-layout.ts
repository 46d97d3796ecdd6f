import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BREAKPOINTS, SPACING } from '@/constants/theme';

export const TAB_BAR_CONTENT_HEIGHT = 62;

export interface Layout {
  /** From 700 points: Today has two panes. */
  isTablet: boolean;
  /** From 1024 points: a navigation rail, and lists beside their detail. */
  isWide: boolean;
  /** The screen margin and card padding. */
  gutter: number;
  /** The padding that keeps a bottom bar clear of the home indicator. */
  bottomPadding: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isTablet = width >= BREAKPOINTS.tablet;
  return {
    isTablet,
    isWide: width >= BREAKPOINTS.wide,
    gutter: isTablet ? SPACING.lg : SPACING.md,
    bottomPadding: Math.max(bottom, SPACING.md),
  };
}
