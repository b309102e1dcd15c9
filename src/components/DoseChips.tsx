import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Dose } from '../domain/dose';
import { useDoseChips } from '../hooks/useDoseChips';
import { CategoryChip } from './CategoryChip';
import { Chip } from './Chip';
import { WrapRow } from './WrapRow';

export function DoseChips({ dose }: { dose: Dose }): ReactElement {
  const chips = useDoseChips(dose);
  return (
    <WrapRow style={styles.chips}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
      {dose.categories.map((category) => (
        <CategoryChip key={category.id} category={category} />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, maxWidth: '100%' } });
