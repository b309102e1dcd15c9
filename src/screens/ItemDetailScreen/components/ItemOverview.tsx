import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Panel } from '../../../components/Panel';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { ItemSummary } from '../../../domain/forecast';
import { createThemedStyles, spacing } from '../../../theme';
import { IntakeCard } from './IntakeCard';
import { ItemHeading } from './ItemHeading';
import { ScheduleGroup } from './ScheduleGroup';
import { SupplyCard } from './SupplyCard';

/** Everything above the ledger's rows. The heading scrolls too, since a long name can fill the screen. */
export function ItemOverview({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ItemHeading item={item} />
      <Panel style={styles.panel}>
        <SupplyCard item={item} />
        <IntakeCard item={item} />
        <ScheduleGroup item={item} />
        {item.notes !== null && (
          <>
            <SectionHeader title={t('itemDetail.notes')} />
            <Card>
              <Text selectable>{item.notes}</Text>
            </Card>
          </>
        )}
        <SectionHeader title={t('itemDetail.ledger.title')} />
      </Panel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  panel: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
}));
