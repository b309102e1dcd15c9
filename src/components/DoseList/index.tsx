import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canCollapseGroup, groupDosesByTime } from '../../domain/dayDoses';
import type { Dose } from '../../domain/dose';
import { useActions } from '../../hooks/useAppStore';
import { spacing } from '../../theme';
import { DoseSheet } from '../DoseSheet';
import { DoseGroupSection } from './DoseGroupSection';

interface DoseListProps {
  doses: readonly Dose[];
  /** Joins the times with a vertical line, and never collapses a time. */
  isTimeline?: boolean;
}

/** One day's doses by time, with everything that edits them. */
export function DoseList({ doses, isTimeline = false }: DoseListProps): ReactElement {
  const { hideSnackbar } = useActions();
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);

  const openSheet = useCallback(
    (dose: Dose): void => {
      // The snackbar's Undo belongs to the previous dose and would be mistaken for this one's.
      hideSnackbar();
      setOpenedDose(dose);
    },
    [hideSnackbar],
  );

  return (
    <View style={styles.list}>
      {groupDosesByTime(doses).map((group) => (
        <DoseGroupSection
          key={group.timeOfDay}
          group={group}
          isTimeline={isTimeline}
          canCollapse={!isTimeline && canCollapseGroup(group, doses)}
          onOpenDose={openSheet}
        />
      ))}
      {openedDose && (
        <DoseSheet
          doseId={openedDose.id}
          date={openedDose.localDate}
          onClose={() => setOpenedDose(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginTop: -spacing.sm } });
