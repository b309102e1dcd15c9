import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import type { ItemSummary } from '../../../domain/forecast';
import { usePanelContentStyle } from '../../../hooks/usePanelContentStyle';
import { createThemedStyles } from '../../../theme';
import { useLedger } from '../useLedger';
import { ItemOverview } from './ItemOverview';
import { LedgerRow } from './LedgerRow';

/** Past this scroll offset the heading has moved out of view, so the bar shows the item's name. */
const HEADING_OFFSET = 48;

export function ItemDetail({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { paddingBottom } = usePanelContentStyle();
  const { entries, loadNextPage } = useLedger(item);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen
      hasPanel={false}
      header={
        <StackHeader
          title={isScrolled ? item.name : undefined}
          titleLineCount={1}
          actions={
            <Button
              variant="text"
              label={t('itemDetail.edit')}
              onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
            />
          }
        />
      }
    >
      <FlatList
        data={entries}
        ListHeaderComponent={<ItemOverview item={item} />}
        renderItem={({ item: entry, index }) => (
          <LedgerRow entry={entry} isFirst={index === 0} isLast={index === entries.length - 1} />
        )}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADING_OFFSET)}
        onEndReached={loadNextPage}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, backgroundColor: colors.panel },
}));
