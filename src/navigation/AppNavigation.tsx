import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { OverlayHost } from '../components/OverlayHost';
import { useActions, useAppState } from '../hooks/useAppStore';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';

/** Hosts the navigators, and opens the screen that a tapped notification asks for. */
export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const request = useAppState((state) => state.navigationRequest);
  const hasCompletedOnboarding = useAppState((state) => state.settings.hasCompletedOnboarding);
  const { clearNavigationRequest } = useActions();
  const { colors, isDark } = useTheme();

  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    if (!isReady || !request) return;
    clearNavigationRequest();
    if (!hasCompletedOnboarding) return;
    if (request.screen === 'ItemDetail') {
      navigation.navigate('ItemDetail', { itemId: request.itemId });
    } else {
      navigation.navigate(
        'Tabs',
        { screen: 'Today', params: { date: request.date } },
        { pop: true },
      );
    }
  }, [isReady, request, hasCompletedOnboarding, navigation, clearNavigationRequest]);

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
}
