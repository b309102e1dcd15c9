import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '../../domain/dose';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing, useIsLargeText } from '../../theme';
import { DoseChips } from '../DoseChips';
import { ItemTile } from '../ItemTile';
import { Text } from '../Text';

/** The read-only part of a dose card. */
export function DoseSummary({ dose }: { dose: Dose }): ReactElement {
  const { formatQuantity, formatInstruction } = useFormatter();
  const isLargeText = useIsLargeText();
  const details = [formatQuantity(dose.amount, dose.unit), formatInstruction(dose)];
  return (
    <View style={styles.row}>
      {!isLargeText && <ItemTile unit={dose.unit} color={dose.color} />}
      <View style={styles.texts}>
        <Text variant="name">{dose.itemName}</Text>
        <Text variant="detail" color="secondary" style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <DoseChips dose={dose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: { marginBottom: spacing.xs },
});
