import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { Item } from '../../../domain/item';
import { toLocalDateTime } from '../../../domain/timeZone';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePauseToggle } from '../usePauseToggle';

/** Renders nothing for an item that is not paused. */
export function PausedCard({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const timeZone = useAppState((state) => state.clock.timeZone);
  const resume = usePauseToggle(item);
  if (item.pausedAt === null) return null;

  const date = formatDate(toLocalDateTime(item.pausedAt, timeZone).date, 'dayMonthYear');
  return (
    <Card>
      <Banner
        tone="skipped"
        icon={Pause}
        title={t('itemDetail.pausedSince', { date })}
        message={t('itemDetail.pausedDescription')}
      />
      <Button icon={Play} label={t('itemDetail.resume')} onPress={resume} />
    </Card>
  );
}
