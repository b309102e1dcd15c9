import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { spacing } from '../../../theme';
import { useItemControl, useItemField } from '../itemFormContext';
import { FormTextField } from './FormTextField';

/** An item with a schedule is low by days left; one without, by units left. */
export function RefillSection(): ReactElement {
  const { t } = useTranslation();
  const [schedules, unit] = useWatch({ control: useItemControl(), name: ['schedules', 'unit'] });
  const autoDose = useItemField('autoDose');

  if (schedules.length === 0) {
    return (
      <>
        <SectionHeader title={t('itemEditor.refill.asNeededTitle')} />
        <Card key="asNeeded">
          <FormTextField
            name="lowStockQuantity"
            label={t('itemEditor.refill.threshold')}
            suffix={t('common.quantityLeft', { quantity: t(`common.unit.${unit}_other`) })}
            hint={t('itemEditor.refill.lowStockHint')}
            inputMode="decimal"
            selectTextOnFocus
          />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader title={t('itemEditor.refill.title')} />
      <Card key="scheduled" style={styles.card}>
        <FormTextField
          name="refillThresholdDays"
          label={t('itemEditor.refill.threshold')}
          suffix={t('items.daysLeftUnit_other')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <SwitchRow
          title={t('itemEditor.refill.autoDose')}
          description={t('itemEditor.refill.autoDoseDescription')}
          value={autoDose.value}
          onChange={autoDose.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
