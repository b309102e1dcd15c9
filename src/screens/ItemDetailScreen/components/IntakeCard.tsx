import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ExtraDoseSheet } from '../../../components/ExtraDoseSheet';
import { RecentIntakeSummary } from '../../../components/ExtraDoseSheet/RecentIntakeSummary';
import type { Item } from '../../../domain/item';
import { useQueries } from '../../../hooks/useAppStore';

export function IntakeCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const queries = useQueries();
  const [isLogging, setIsLogging] = useState(false);
  const intake = useMemo(() => queries.getRecentIntake(item.id), [queries, item.id]);
  return (
    <Card>
      <RecentIntakeSummary intake={intake} unit={item.unit} />
      <Button
        variant="tonal"
        icon={Check}
        label={t('itemDetail.logDose')}
        onPress={() => setIsLogging(true)}
      />
      {isLogging && <ExtraDoseSheet itemId={item.id} onClose={() => setIsLogging(false)} />}
    </Card>
  );
}
