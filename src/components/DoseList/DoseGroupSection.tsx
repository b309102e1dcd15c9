import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseGroup } from '../../domain/dayDoses';
import type { Dose } from '../../domain/dose';
import { createThemedStyles, spacing } from '../../theme';
import { CollapsedDoses } from './CollapsedDoses';
import { DoseCard } from './DoseCard';
import { DoseGroupHeader } from './DoseGroupHeader';

interface DoseGroupSectionProps {
  group: DoseGroup;
  isTimeline: boolean;
  canCollapse: boolean;
  onOpenDose(dose: Dose): void;
}

export function DoseGroupSection({
  group,
  isTimeline,
  canCollapse,
  onOpenDose,
}: DoseGroupSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <DoseGroupHeader {...group} />
      <View style={[styles.cards, isTimeline && styles.timeline]}>
        {canCollapse && !isExpanded ? (
          <CollapsedDoses
            title={t('dose.collapsed.title', { count: group.doses.length })}
            doses={group.doses}
            onExpand={() => setIsExpanded(true)}
          />
        ) : (
          group.doses.map((dose) => <DoseCard key={dose.id} dose={dose} onOpen={onOpenDose} />)
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  cards: { gap: spacing.sm },
  timeline: isLargeText
    ? {}
    : { marginLeft: 13, paddingLeft: 17, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
