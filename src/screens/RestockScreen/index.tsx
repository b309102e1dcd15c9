import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PanelScrollView } from '../../components/PanelScrollView';
import { RefillSheet } from '../../components/RefillSheet';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { groupRestockLines } from '../../domain/restock';
import { useActions, useAppState, usePlatform, useQueries } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useItem } from '../../hooks/useItem';
import type { RootScreenProps } from '../../navigation/routes';
import { getUntilDate, PeriodCard, type RestockPeriod } from './components/PeriodCard';
import { RestockCard } from './components/RestockCard';
import { formatGroupTitle, formatRestockList } from './formatRestockList';

export function RestockScreen({ navigation }: RootScreenProps<'Restock'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queries = useQueries();
  const { showSnackbar } = useActions();
  const { fileExporter } = usePlatform();
  const today = useAppState((state) => state.today);
  const categories = useAppState((state) => state.categories);
  const hasItems = useAppState((state) => state.items.length > 0);
  const [period, setPeriod] = useState<RestockPeriod>({ dayCount: 30 });
  const [refilledItemId, setRefilledItemId] = useState<string | null>(null);
  const refilledItem = useItem(refilledItemId);

  const untilDate = getUntilDate(period, today);
  const groups = useMemo(
    () => groupRestockLines(queries.listRestockEntries(untilDate), categories),
    [queries, untilDate, categories],
  );
  const neededLines = groups.flatMap(({ lines }) => lines).filter(({ isNeeded }) => isNeeded);
  const date = formatter.formatDate(untilDate, 'dayMonthYear');

  async function shareList(): Promise<void> {
    try {
      await fileExporter.shareText(formatRestockList(groups, untilDate, formatter));
    } catch (error) {
      console.error('Sharing the restock list failed', error);
      showSnackbar({ message: t('restock.shareFailed') });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('restock.title')} />}
      footer={
        neededLines.length > 0 && (
          <>
            <Text variant="detail" color="secondary" align="center" maxScale={1.3}>
              {t('restock.summary', { count: neededLines.length, date })}
            </Text>
            <Button label={t('restock.share')} icon={Share} onPress={() => void shareList()} />
          </>
        )
      }
    >
      <PanelScrollView>
        {hasItems ? (
          <PeriodCard period={period} onChange={setPeriod} />
        ) : (
          <EmptyState
            icon={ShoppingBasket}
            title={t('restock.noItems.title')}
            message={t('restock.noItems.message')}
            action={{
              icon: Plus,
              label: t('items.add'),
              onPress: () => navigation.navigate('ItemEditor'),
            }}
          />
        )}
        {hasItems && groups.length === 0 && (
          <EmptyState
            icon={PackageCheck}
            title={t('restock.empty.title')}
            message={t('restock.empty.message', { date })}
          />
        )}
        {groups.map((group) => {
          const title = formatGroupTitle(group, groups.length);
          return (
            <Fragment key={group.category?.id ?? 'uncategorized'}>
              {title !== null && <SectionHeader title={title} />}
              {group.lines.map((line) => (
                <RestockCard
                  key={line.item.id}
                  line={line}
                  onRefill={() => setRefilledItemId(line.item.id)}
                />
              ))}
            </Fragment>
          );
        })}
      </PanelScrollView>
      {refilledItem && (
        <RefillSheet
          item={refilledItem}
          amountToBuy={neededLines.find(({ item }) => item.id === refilledItem.id)?.amountToBuy}
          onClose={() => setRefilledItemId(null)}
        />
      )}
    </Screen>
  );
}
