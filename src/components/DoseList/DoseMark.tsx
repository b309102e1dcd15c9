import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Dose } from '../../domain/dose';
import { createThemedStyles, radii } from '../../theme';
import { Icon } from '../Icon';

const MARKS = {
  taken: <Icon icon={Check} color="onAccent" size={20} strokeWidth={3} />,
  auto: <Icon icon={Check} color="info" size={20} strokeWidth={3} />,
  skipped: <Icon icon={Minus} color="skipped" size={20} strokeWidth={3} />,
  unmarked: null,
  later: <Icon icon={Ellipsis} size={20} />,
};

function getMarkType({ status, source }: Dose, canTake: boolean): keyof typeof MARKS {
  if (source === 'auto') return 'auto';
  return status === 'unmarked' && !canTake ? 'later' : status;
}

/** The circle at the right of a dose card. */
export function DoseMark({ dose, canTake }: { dose: Dose; canTake: boolean }): ReactElement {
  const styles = useStyles();
  const type = getMarkType(dose, canTake);
  return <View style={[styles.circle, styles[type]]}>{MARKS[type]}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  taken: { backgroundColor: colors.accent },
  auto: { backgroundColor: colors.tones.info.tint },
  skipped: { backgroundColor: colors.tones.skipped.tint },
  unmarked: { borderWidth: 2, borderColor: colors.outline },
  later: { backgroundColor: colors.panel },
}));
