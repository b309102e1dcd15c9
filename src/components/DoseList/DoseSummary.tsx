import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '../../domain/dose';
import { joinDetails } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing, useIsLargeText } from '../../theme';
import { DoseChips } from '../DoseChips';
import { ItemTile } from '../ItemTile';
import { Text } from '../Text';
import { WrapRow } from '../WrapRow';

/** The read-only part of a dose card. */
export function DoseSummary({ dose }: { dose: Dose }): ReactElement {
  const { formatQuantity, formatInstruction } = useFormatter();
  const isLargeText = useIsLargeText();
  const instruction = formatInstruction(dose);
  const details = [formatQuantity(dose.amount, dose.unit), instruction];
  const DetailLayout = instruction || dose.categories.length > 0 ? View : WrapRow;
  return (
    <View style={styles.row}>
      {!isLargeText && <ItemTile unit={dose.unit} color={dose.color} />}
      <View style={styles.texts}>
        <Text variant="name">{dose.itemName}</Text>
        <DetailLayout style={styles.details}>
          <Text variant="detail" color="secondary">
            {joinDetails(details)}
          </Text>
          <DoseChips dose={dose} />
        </DetailLayout>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  details: { rowGap: spacing.xs },
});
