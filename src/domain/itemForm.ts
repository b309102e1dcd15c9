import { z } from 'zod/v3';

import {
  createIntegerField,
  createLineField,
  quantityField,
  toIssue,
  type FormSchema,
} from './formFields';
import {
  INSTRUCTIONS,
  ITEM_KINDS,
  PALETTE_COLORS,
  UNITS,
  type ItemDraft,
  type ItemFields,
  type ItemWithRelations,
  type PaletteColor,
} from './item';
import {
  MAX_INSTRUCTION_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REFILL_THRESHOLD_DAYS,
} from './limits';
import type { Hundredths } from './quantity';
import { TIME_PRESETS } from './schedule';
import {
  createScheduleValues,
  scheduleSchema,
  toScheduleValues,
  type ScheduleFormValues,
} from './scheduleForm';
import type { LocalDate } from './time';

const DEFAULT_REFILL_THRESHOLD_DAYS = 7;

/** The item editor's inputs, with numbers as typed. */
export interface ItemFormValues extends Pick<
  ItemFields,
  'name' | 'kind' | 'unit' | 'color' | 'autoDose' | 'remindersEnabled' | 'instruction'
> {
  quantity: string;
  refillThresholdDays: string;
  lowStockQuantity: string;
  instructionText: string;
  notes: string;
  categoryIds: string[];
  schedules: ScheduleFormValues[];
}

export interface ItemFormOutput extends Omit<ItemDraft, 'id' | 'quantity'> {
  quantity: Hundredths;
}

export const itemFormSchema: FormSchema<ItemFormValues, ItemFormOutput> = z
  .custom<ItemFormValues>()
  // Resets the inputs that the editor hides in this state, so that they cannot block saving.
  .transform((values) => {
    const hasSchedule = values.schedules.length > 0;
    return {
      ...values,
      autoDose: hasSchedule && values.autoDose,
      refillThresholdDays: hasSchedule
        ? values.refillThresholdDays
        : String(DEFAULT_REFILL_THRESHOLD_DAYS),
      lowStockQuantity: hasSchedule ? null : values.lowStockQuantity.trim() || null,
      instructionText: values.instruction === 'custom' ? values.instructionText : null,
      notes: values.notes.trim() || null,
    };
  })
  .pipe(
    z.object({
      name: createLineField(MAX_ITEM_NAME_LENGTH, {
        empty: 'nameRequired',
        tooLong: 'itemNameTooLong',
      }),
      kind: z.enum(ITEM_KINDS),
      unit: z.enum(UNITS),
      color: z.enum(PALETTE_COLORS),
      quantity: quantityField,
      refillThresholdDays: createIntegerField(
        0,
        MAX_REFILL_THRESHOLD_DAYS,
        'refillThresholdOutOfRange',
      ),
      lowStockQuantity: quantityField.nullable(),
      autoDose: z.boolean(),
      remindersEnabled: z.boolean(),
      instruction: z.enum(INSTRUCTIONS).nullable(),
      instructionText: createLineField(MAX_INSTRUCTION_LENGTH, {
        empty: 'instructionRequired',
        tooLong: 'instructionTooLong',
      }).nullable(),
      notes: z.string().max(MAX_NOTES_LENGTH, toIssue('notesTooLong')).nullable(),
      categoryIds: z.array(z.string()),
      schedules: z.array(scheduleSchema),
    }),
  );

export function createItemValues(
  today: LocalDate,
  color: PaletteColor,
  categoryIds: string[],
): ItemFormValues {
  return {
    name: '',
    kind: 'medicine',
    unit: 'tablet',
    color,
    quantity: '',
    refillThresholdDays: String(DEFAULT_REFILL_THRESHOLD_DAYS),
    lowStockQuantity: '',
    autoDose: false,
    remindersEnabled: true,
    instruction: null,
    instructionText: '',
    notes: '',
    categoryIds,
    schedules: [createScheduleValues(TIME_PRESETS.morning, today)],
  };
}

/** Negative stock reads 0, so that it never blocks saving. */
export function toItemValues(
  item: ItemWithRelations,
  today: LocalDate,
  formatNumber: (quantity: Hundredths) => string,
): ItemFormValues {
  return {
    name: item.name,
    kind: item.kind,
    unit: item.unit,
    color: item.color,
    quantity: formatNumber(Math.max(0, item.quantity)),
    refillThresholdDays: String(item.refillThresholdDays),
    lowStockQuantity: item.lowStockQuantity === null ? '' : formatNumber(item.lowStockQuantity),
    autoDose: item.autoDose,
    remindersEnabled: item.remindersEnabled,
    instruction: item.instruction,
    instructionText: item.instructionText ?? '',
    notes: item.notes ?? '',
    categoryIds: item.categories.map(({ id }) => id),
    schedules: item.schedules.map((schedule) => toScheduleValues(schedule, today, formatNumber)),
  };
}

/** `initialItem` is the item as it was when the editor opened, or `null` for a new one. */
export function toItemDraft(
  output: ItemFormOutput,
  initialItem: Pick<ItemWithRelations, 'id' | 'quantity'> | null,
): ItemDraft {
  if (initialItem === null) return { ...output, id: null };
  const isQuantityChanged = output.quantity !== Math.max(0, initialItem.quantity);
  return { ...output, id: initialItem.id, quantity: isQuantityChanged ? output.quantity : null };
}
