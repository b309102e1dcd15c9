import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** Truncates a title that the user wrote. */
  titleLineCount?: number;
  /** `close` is for a screen that slides up from the bottom. Both go back. */
  leading?: 'back' | 'close';
  /** `IconButton`s or a text `Button` at the right. */
  actions?: ReactNode;
  /** Full-width content under the bar. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  titleLineCount,
  leading = 'back',
  actions,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={leading === 'back' ? ArrowLeft : X}
          label={t(`components.${leading}`)}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {title ? (
            <Text
              role="heading"
              variant="section"
              align="center"
              maxScale={1.5}
              numberOfLines={titleLineCount}
            >
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
  },
});
