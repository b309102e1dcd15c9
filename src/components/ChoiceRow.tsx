import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'tone' | 'leading'
> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const { role, isChecked } = props;
  return (
    <ListRow
      {...props}
      trailing={
        <View style={[styles.mark, styles[role], isChecked && styles.checkedMark]}>
          {isChecked && <Icon icon={Check} color="onAccent" size={16} strokeWidth={3} />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radii.full },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
