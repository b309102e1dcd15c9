import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useAppState, usePlatform } from '../hooks/useAppStore';
import { createTheme, ThemeContext } from '../theme/theme';
import { resolveTextScale } from '../theme/typography';

/** Derives the theme from the user's settings and the phone's appearance. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colorScheme = useAppState((state) => state.settings.colorScheme);
  const textSize = useAppState((state) => state.settings.textSize);
  const deviceColorScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const platform = usePlatform();
  useEffect(() => platform.setNativeColorScheme(colorScheme), [platform, colorScheme]);

  const isDark = (colorScheme === 'system' ? deviceColorScheme : colorScheme) === 'dark';
  const textScale = resolveTextScale(textSize, fontScale);
  const theme = useMemo(() => createTheme(isDark, textScale), [isDark, textScale]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
