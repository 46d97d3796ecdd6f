import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/theme';

import { useServices } from './use-services';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): ThemeColors {
  return THEME_COLORS[useContext(ColorSchemeContext)];
}

/** Resolves the appearance setting, which may follow the system, to a colour scheme. */
export function usePreferredColorScheme(): ColorScheme {
  const appearance = useStore(useServices().stores.appearance, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'system' ? systemScheme : appearance;
}
