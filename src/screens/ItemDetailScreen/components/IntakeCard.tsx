import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { ExtraDoseSheet } from '../../../components/ExtraDoseSheet';
import { RecentIntakeSummary } from '../../../components/ExtraDoseSheet/RecentIntakeSummary';
import type { ItemWithRelations } from '../../../domain/item';
import { toLocalDateTime } from '../../../domain/timeZone';
import { useActions, useAppState, useQueries } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';

export function IntakeCard({ item }: { item: ItemWithRelations }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { setItemPaused, showSnackbar } = useActions();
  const queries = useQueries();
  const timeZone = useAppState((state) => state.clock.timeZone);
  const [isLogging, setIsLogging] = useState(false);
  const { id, pausedAt } = item;
  const intake = useMemo(() => queries.getRecentIntake(id), [queries, id]);
  const isPaused = pausedAt !== null;

  function togglePause(): void {
    if (!setItemPaused(id, !isPaused).ok) return;
    showSnackbar({
      message: t(isPaused ? 'itemDetail.resumedMessage' : 'itemDetail.pausedMessage'),
    });
  }

  return (
    <Card>
      <RecentIntakeSummary intake={intake} unit={item.unit} />
      <EqualColumns>
        <Button
          variant="tonal"
          label={t('itemDetail.logDose')}
          onPress={() => setIsLogging(true)}
        />
        {(isPaused || item.schedules.length > 0) && (
          <Button
            variant={isPaused ? 'primary' : 'tonal'}
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'itemDetail.resume' : 'itemDetail.pause')}
            onPress={togglePause}
          />
        )}
      </EqualColumns>
      {isPaused && (
        <Banner
          tone="skipped"
          icon={Pause}
          title={t('itemDetail.pausedSince', {
            date: formatDate(toLocalDateTime(pausedAt, timeZone).date, 'dayMonthYear'),
          })}
          message={t('itemDetail.pausedDescription')}
        />
      )}
      {isLogging && <ExtraDoseSheet itemId={id} onClose={() => setIsLogging(false)} />}
    </Card>
  );
}
