import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import type { ItemSummary } from '../../../domain/forecast';
import { useActions, usePlatform } from '../../../hooks/useAppStore';
import { usePanelContentStyle } from '../../../hooks/usePanelContentStyle';
import { ItemCard, type MoveAction } from './ItemCard';

/**
 * The list's pan gesture and its scroll view compete for a touch, and the first to activate cancels
 * the other. The pan must win once a card is lifted, and lose otherwise.
 */
const PAN_ACTIVATION_DISTANCE = { dragging: 1, idle: 20 };

interface ItemListProps {
  items: ItemSummary[];
  onOpenItem(itemId: string): void;
}

export function ItemList({ items, onOpenItem }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const { reorderItems } = useActions();
  const { playHapticTick } = usePlatform();
  const contentStyle = usePanelContentStyle({ hasFab: true });
  const [isDragging, setIsDragging] = useState(false);

  /** Returns whether the order changed. */
  function moveItem(from: number, to: number): boolean {
    if (from === to) return false;
    const ids = items.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    return reorderItems(ids).ok;
  }

  function applyMoveAction(index: number, action: MoveAction): void {
    const to = action === 'moveUp' ? index - 1 : index + 1;
    if (!moveItem(index, to)) return;
    AccessibilityInfo.announceForAccessibility(
      t('items.moved', { position: to + 1, total: items.length }),
    );
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<ItemSummary>): ReactElement {
    const index = items.indexOf(item);
    const moveActions: MoveAction[] = [];
    if (index > 0) moveActions.push('moveUp');
    if (index < items.length - 1) moveActions.push('moveDown');
    return (
      <ItemCard
        item={item}
        isDragging={isActive}
        moveActions={moveActions}
        onMove={(action) => applyMoveAction(index, action)}
        onDragStart={drag}
        onPress={() => onOpenItem(item.id)}
      />
    );
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      activationDistance={PAN_ACTIVATION_DISTANCE[isDragging ? 'dragging' : 'idle']}
      onDragBegin={() => {
        setIsDragging(true);
        playHapticTick();
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        moveItem(from, to);
      }}
      containerStyle={styles.list}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list shifts cells by their measured height, so the spacing is a margin inside each cell.
  content: { gap: 0 },
});
