import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { ItemSummary } from '../../../domain/forecast';
import { createThemedStyles, spacing } from '../../../theme';

interface DaysLeftProps {
  item: Pick<ItemSummary, 'daysLeft' | 'isLow'>;
  /** The unit of the number, or why there is none. */
  caption: string;
}

export function DaysLeft({ item, caption }: DaysLeftProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const numberColor = item.isLow ? 'warning' : 'primary';
  return (
    <View style={styles.container}>
      <Text
        variant="sheetTitle"
        isTabular
        color={item.daysLeft === null ? 'secondary' : numberColor}
      >
        {item.daysLeft ?? t('common.noDaysLeft')}
      </Text>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  container: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm }
    : { alignItems: 'flex-end' },
}));
