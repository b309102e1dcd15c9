import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canCollapseGroup, groupDosesByTime } from '../../domain/dayDoses';
import type { Dose } from '../../domain/dose';
import { useAppState } from '../../hooks/useAppStore';
import { spacing } from '../../theme';
import { DoseSheet } from '../DoseSheet';
import { CollapsedDoses } from './CollapsedDoses';
import { DoseGroupSection } from './DoseGroupSection';
import { listEarlierDoses } from './earlierDoses';

interface DoseListProps {
  doses: readonly Dose[];
  /** Joins the times with a vertical line, and never collapses a time. */
  isTimeline?: boolean;
}

/** One day's doses by time, with everything that edits them. */
export function DoseList({ doses, isTimeline = false }: DoseListProps): ReactElement {
  const { t } = useTranslation();
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const isToday = useAppState((state) => doses[0]?.localDate === state.today);
  const earlierDoses = isToday && !isTimeline && !isExpanded ? listEarlierDoses(doses) : [];

  return (
    <View style={styles.list}>
      {earlierDoses.length > 0 && (
        <View style={styles.earlierDoses}>
          <CollapsedDoses
            title={t('dose.collapsed.earlierTitle', { count: earlierDoses.length })}
            doses={earlierDoses}
            onExpand={() => setIsExpanded(true)}
          />
        </View>
      )}
      {groupDosesByTime(doses.slice(earlierDoses.length)).map((group) => (
        <DoseGroupSection
          key={group.timeOfDay}
          group={group}
          isTimeline={isTimeline}
          canCollapse={!isTimeline && !isExpanded && canCollapseGroup(group, doses)}
          onOpenDose={setOpenedDose}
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

const styles = StyleSheet.create({
  list: { marginTop: -spacing.sm },
  earlierDoses: { marginTop: spacing.sm },
});
