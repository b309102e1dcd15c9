import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PanelScrollView } from '../../components/PanelScrollView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ExportFormat } from '../../domain/exportRequest';
import { useAppState, useQueries } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { ExportFooter } from './components/ExportFooter';
import { FormatSection } from './components/FormatSection';
import { ItemSection } from './components/ItemSection';
import { RangeSection } from './components/RangeSection';
import { DEFAULT_DAY_COUNT, getRecentRange } from './recentRange';
import { useItemSelection } from './useItemSelection';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const queries = useQueries();
  const today = useAppState((state) => state.today);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [range, setRange] = useState(() => getRecentRange(today, DEFAULT_DAY_COUNT));
  const items = useMemo(() => queries.listExportableItems(range), [queries, range]);
  const selection = useItemSelection(items);
  const header = <StackHeader title={t('exportScreen.title')} />;

  if (!queries.hasAnyItem()) {
    return (
      <Screen header={header}>
        <PanelScrollView>
          <EmptyState
            icon={FileText}
            title={t('exportScreen.nothingToExport')}
            message={t('exportScreen.noItems')}
            action={{
              label: t('exportScreen.addItem'),
              icon: Plus,
              onPress: () => navigation.navigate('ItemEditor'),
            }}
          />
        </PanelScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ExportFooter format={format} range={range} selectedItems={selection.selectedItems} />
      }
    >
      <PanelScrollView>
        <FormatSection value={format} onChange={setFormat} />
        <RangeSection range={range} onChange={setRange} />
        {items.length > 0 && <ItemSection items={items} selection={selection} />}
      </PanelScrollView>
    </Screen>
  );
}
