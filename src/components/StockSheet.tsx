import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemWithRelations } from '../domain/item';
import type { Hundredths } from '../domain/quantity';
import type { StockSchema } from '../domain/stockForm';
import { getItemDaysLeft } from '../domain/supply';
import { useAppState } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import { useFormField } from '../hooks/useFormField';
import { useSubmitOnce } from '../hooks/useSubmitOnce';
import { createThemedStyles, radii, spacing } from '../theme';
import { Button } from './Button';
import { ItemTile } from './ItemTile';
import { SelectableChip } from './SelectableChip';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { UnsavedInputGuard } from './UnsavedInputGuard';
import { WrapRow } from './WrapRow';

export interface StockSuggestion {
  label: string;
  quantity: Hundredths;
}

interface StockSheetProps {
  item: ItemWithRelations;
  action: 'refill' | 'adjust';
  schema: StockSchema;
  /** The first one fills the field. */
  suggestions?: readonly StockSuggestion[];
  hint?: string;
  getTotal(quantity: Hundredths): Hundredths;
  /** Returns whether it succeeded. The sheet stays open otherwise. */
  onSave(quantity: Hundredths): boolean;
  onClose(): void;
}

/** Asks for one quantity and shows the stock that results before it is saved. */
export function StockSheet({
  item,
  action,
  schema,
  suggestions = [],
  hint,
  getTotal,
  onSave,
  onClose,
}: StockSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatStock } = useFormatter();
  const today = useAppState((state) => state.today);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { quantity: suggestions[0] ? formatNumber(suggestions[0].quantity) : '' },
  });
  const field = useFormField(form.control, 'quantity');
  const submit = useSubmitOnce(form, ({ quantity }) => {
    const isSaved = onSave(quantity);
    if (isSaved) onClose();
    return isSaved;
  });

  const enteredQuantity = schema.safeParse({ quantity: field.value }).data?.quantity;
  const total = enteredQuantity === undefined ? item.quantity : getTotal(enteredQuantity);
  const daysLeft = getItemDaysLeft({ ...item, quantity: total }, today);

  return (
    <Sheet
      title={t(`itemDetail.${action}.title`)}
      subtitle={item.name}
      leading={<ItemTile unit={item.unit} color={item.color} />}
      onClose={onClose}
    >
      {form.formState.isDirty && <UnsavedInputGuard />}
      <TextField
        label={t(`itemDetail.${action}.field`)}
        suffix={t(`common.unit.${item.unit}_other`)}
        hint={hint}
        value={field.value}
        error={field.error}
        onChangeText={field.onChange}
        inputMode="decimal"
        autoFocus={suggestions.length === 0}
        selectTextOnFocus
      />
      {suggestions.length > 0 && (
        <WrapRow style={styles.suggestions}>
          {suggestions.map(({ label, quantity }) => (
            <SelectableChip
              key={label}
              role="radio"
              label={t('components.labelledValue', {
                label,
                value: formatNumber(quantity),
              })}
              isSelected={quantity === enteredQuantity}
              onPress={() => field.onChange(formatNumber(quantity))}
            />
          ))}
        </WrapRow>
      )}
      <View accessible aria-live="polite" style={styles.total}>
        <Text weight="semiBold">
          {t(enteredQuantity === undefined ? 'itemDetail.currentTotal' : 'itemDetail.newTotal', {
            quantity: formatStock(total, item.unit),
          })}
        </Text>
        {daysLeft !== null && (
          <Text color="secondary">{t('common.daysLeft', { count: daysLeft })}</Text>
        )}
      </View>
      <Button label={t(`itemDetail.${action}.save`)} onPress={submit} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  suggestions: { marginVertical: -spacing.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: 14,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
}));
