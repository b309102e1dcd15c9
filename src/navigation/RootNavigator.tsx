import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppState } from '../hooks/useAppStore';
import { CategoriesScreen } from '../screens/CategoriesScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { ItemEditorScreen } from '../screens/ItemEditorScreen';
import { LinkAccountScreen } from '../screens/LinkAccountScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReminderCheckScreen } from '../screens/ReminderCheckScreen';
import { RestockScreen } from '../screens/RestockScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useAppState((state) => state.settings.hasCompletedOnboarding);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Restock" component={RestockScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="LinkAccount" component={LinkAccountScreen} />
          <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          {/* A card, not a native modal, which iOS would draw above the sheets and dialogs. */}
          <Stack.Screen
            name="ItemEditor"
            component={ItemEditorScreen}
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
