import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayMark } from '../../../components/DayMark';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import { spacing } from '../../../theme';

const STATUSES = ['taken', 'skipped', 'unmarked', 'upcoming'] as const;

/** Hidden from screen readers, which hear each day's status in its name. */
export function Legend(): ReactElement {
  const { t } = useTranslation();
  return (
    <WrapRow aria-hidden style={styles.legend}>
      {STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <DayMark status={status} />
          <Text variant="caption" color="secondary" maxScale={1.5}>
            {t(`dose.dayStatus.${status}`)}
          </Text>
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  legend: {
    justifyContent: 'center',
    columnGap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
