import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useActions, useAppState } from '../hooks/useAppStore';
import { spacing } from '../theme';
import { SelectableChip } from './SelectableChip';

/** Sets the category that Today, Items and Calendar show. Renders nothing without categories. */
export function CategoryFilter({
  isOnPanel = false,
}: {
  isOnPanel?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const categories = useAppState((state) => state.categories);
  const selectedId = useAppState((state) => state.categoryFilter);
  const { setCategoryFilter } = useActions();
  if (categories.length === 0) return null;

  const options = [
    { id: null, name: t('components.categoryFilter.all'), color: 'accent' as const },
    ...categories,
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, isOnPanel && styles.panelScroll]}
    >
      <View role="radiogroup" aria-label={t('components.categoryFilter.label')} style={styles.row}>
        {options.map(({ id, name, color }) => (
          <SelectableChip
            key={id ?? 'all'}
            role="radio"
            label={name}
            tone={color}
            isOnPanel={isOnPanel}
            isSelected={id === selectedId}
            onPress={() => setCategoryFilter(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  panelScroll: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
