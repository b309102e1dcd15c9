import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { ItemSummary } from '../../../domain/forecast';
import { usePanelContentStyle } from '../../../hooks/usePanelContentStyle';
import { createThemedStyles } from '../../../theme';
import { useLedger } from '../useLedger';
import { ItemOverview } from './ItemOverview';
import { LedgerRow } from './LedgerRow';

export function ItemDetailList({ item }: { item: ItemSummary }): ReactElement {
  const styles = useStyles();
  const { paddingBottom } = usePanelContentStyle();
  const { entries, loadNextPage } = useLedger(item);
  return (
    <FlatList
      data={entries}
      ListHeaderComponent={<ItemOverview item={item} />}
      renderItem={({ item: entry, index }) => (
        <LedgerRow entry={entry} isFirst={index === 0} isLast={index === entries.length - 1} />
      )}
      onEndReached={loadNextPage}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, backgroundColor: colors.panel },
}));
