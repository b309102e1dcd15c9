import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const LARGE_TEXT_SCALE = 1.4;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  textScale: number;
  /** True when rows should stack their parts instead of placing them side by side. */
  isLargeText: boolean;
}

export function createTheme(isDark: boolean, textScale: number): Theme {
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    textScale,
    isLargeText: textScale >= LARGE_TEXT_SCALE,
  };
}

export const ThemeContext = createContext<Theme>(createTheme(false, 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useIsLargeText(): boolean {
  return useTheme().isLargeText;
}

/** Returns a hook that gives the styles for the current theme. Styles are built once a theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
