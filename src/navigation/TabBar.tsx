import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, radii, spacing } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Today: Sun,
  Items: Pill,
  Calendar: CalendarDays,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`components.tab.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondary';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <Text variant="chip" color={color} maxScale={1.35}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.page },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  indicator: { paddingHorizontal: 18, paddingVertical: 5, borderRadius: radii.card },
  selectedIndicator: { backgroundColor: colors.tones.accent.tint },
}));
