import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { groupDosesByTime } from '../../domain/dayDoses';
import type { Dose } from '../../domain/dose';
import { useActions } from '../../hooks/useAppStore';
import { createThemedStyles, spacing } from '../../theme';
import { DoseSheet } from '../DoseSheet';
import { DoseCard } from './DoseCard';
import { DoseGroupHeader } from './DoseGroupHeader';

interface DoseListProps {
  doses: readonly Dose[];
  /** Joins the times with a vertical line. */
  isTimeline?: boolean;
}

/** One day's doses by time, with everything that edits them. */
export function DoseList({ doses, isTimeline = false }: DoseListProps): ReactElement {
  const styles = useStyles();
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
        <View key={group.timeOfDay}>
          <DoseGroupHeader {...group} />
          <View style={[styles.cards, isTimeline && styles.timeline]}>
            {group.doses.map((dose) => (
              <DoseCard key={dose.id} dose={dose} onOpen={openSheet} />
            ))}
          </View>
        </View>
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

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  list: { marginTop: -spacing.sm },
  cards: { gap: spacing.sm },
  timeline: isLargeText
    ? {}
    : { marginLeft: 13, paddingLeft: 17, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
