import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategorySheet } from '../../../components/CategorySheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectableChip } from '../../../components/SelectableChip';
import { WrapRow } from '../../../components/WrapRow';
import { useAppState } from '../../../hooks/useAppStore';
import { spacing } from '../../../theme';
import { useItemField } from '../itemFormContext';

export function CategorySection(): ReactElement {
  const { t } = useTranslation();
  const categories = useAppState((state) => state.categories);
  const { value: selectedIds, onChange } = useItemField('categoryIds');
  const [isCreating, setIsCreating] = useState(false);

  function toggleCategory(id: string): void {
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <>
      <SectionHeader title={t('categories.title')} />
      <WrapRow style={styles.chips}>
        {categories.map(({ id, name, color }) => (
          <SelectableChip
            key={id}
            label={name}
            tone={color}
            icon={selectedIds.includes(id) ? Check : Tag}
            isOnPanel
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleCategory(id)}
          />
        ))}
        <SelectableChip
          role="button"
          icon={Plus}
          isOnPanel
          label={t('categories.create')}
          onPress={() => setIsCreating(true)}
        />
      </WrapRow>
      {isCreating && (
        <CategorySheet
          category={null}
          onSaved={toggleCategory}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: -spacing.xs, marginBottom: spacing.xs } });
