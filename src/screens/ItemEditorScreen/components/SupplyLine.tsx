import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { previewSupply, type SupplyPreview } from '../../../domain/supplyPreview';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useItemControl } from '../itemFormContext';

export function SupplyLine(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const clock = useAppState((state) => state.clock);
  const [quantity, schedules, unit] = useWatch({
    control: useItemControl(),
    name: ['quantity', 'schedules', 'unit'],
  });

  function describeSupply(preview: SupplyPreview): string {
    if (preview.type === 'coversCourse') return t('common.enoughForCourse');
    const stock = formatQuantity(preview.quantity, unit);
    if (preview.type === 'until') {
      return t('itemEditor.supply.until', {
        stock,
        date: formatDate(preview.date, 'dayMonthYear'),
      });
    }
    return t('itemEditor.supply.days', { stock, count: preview.dayCount });
  }

  const preview = previewSupply({ quantity, schedules }, clock);
  return (
    preview && (
      <View aria-live="polite">
        <Text variant="detail" weight="semiBold" align="center" maxScale={1.3}>
          {describeSupply(preview)}
        </Text>
      </View>
    )
  );
}
