import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../../domain/dose';
import { joinDetails } from '../../domain/text';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const ANSWERS = ['taken', 'auto', 'skipped'] as const;

interface CollapsedDosesProps {
  title: string;
  doses: readonly Dose[];
  onExpand(): void;
}

/** Stands for the cards of doses that are all answered. */
export function CollapsedDoses({ title, doses, onExpand }: CollapsedDosesProps): ReactElement {
  const { t } = useTranslation();
  const counts = ANSWERS.flatMap((answer) => {
    const count = doses.filter(
      ({ source, status }) => (source === 'auto' ? source : status) === answer,
    ).length;
    return count === 0 ? [] : [t(`dose.collapsed.${answer}`, { count })];
  });
  return (
    <ListGroup>
      <ListRow
        icon={CheckCheck}
        title={title}
        description={joinDetails(counts)}
        trailing={<Icon icon={ChevronDown} size={20} />}
        isExpanded={false}
        onPress={onExpand}
      />
    </ListGroup>
  );
}
