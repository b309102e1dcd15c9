import { collectErrors } from '../../test/support/formErrors';
import { createItemValues, itemFormSchema, toItemDraft, type ItemFormValues } from './itemForm';

function createValues(overrides: Partial<ItemFormValues> = {}): ItemFormValues {
  return {
    ...createItemValues('2027-01-14', 'blue', []),
    name: 'Zinc',
    quantity: '60',
    ...overrides,
  };
}

test.each<[Partial<ItemFormValues>, Record<string, string>]>([
  [{ name: ' \t' }, { name: 'nameRequired' }],
  [{ name: 'x'.repeat(81) }, { name: 'itemNameTooLong' }],
  [{ quantity: '' }, { quantity: 'required' }],
  [{ quantity: '-1' }, { quantity: 'notANumber' }],
  [{ quantity: '1,000' }, { quantity: 'tooManyDecimals' }],
  [{ quantity: '100000' }, { quantity: 'tooLarge' }],
  [{ refillThresholdDays: '91' }, { refillThresholdDays: 'refillThresholdOutOfRange' }],
  [{ refillThresholdDays: '1.5' }, { refillThresholdDays: 'refillThresholdOutOfRange' }],
  [{ refillThresholdDays: '' }, { refillThresholdDays: 'refillThresholdOutOfRange' }],
  [{ instruction: 'custom' }, { instructionText: 'instructionRequired' }],
  [{ schedules: [], lowStockQuantity: 'few' }, { lowStockQuantity: 'notANumber' }],
])('%j is refused with %j', (overrides, expected) => {
  expect(collectErrors(itemFormSchema, createValues(overrides))).toEqual(expected);
});

test.each<Partial<ItemFormValues>>([
  { name: '💊'.repeat(80) },
  { quantity: '0' },
  { quantity: '99999' },
  { refillThresholdDays: '0' },
  { refillThresholdDays: ' 90 ' },
])('%j is accepted', (overrides) => {
  expect(collectErrors(itemFormSchema, createValues(overrides))).toEqual({});
});

test.each<Partial<ItemFormValues>>([
  { lowStockQuantity: 'few' },
  { schedules: [], refillThresholdDays: 'soon' },
  { instruction: 'withFood', instructionText: 'x'.repeat(81) },
])('the hidden input in %j does not block saving', (overrides) => {
  expect(collectErrors(itemFormSchema, createValues(overrides))).toEqual({});
});

test('stray spaces are removed, and blank optional text is null', () => {
  expect(itemFormSchema.parse(createValues({ name: ' Vitamin  D ', notes: ' \n' }))).toMatchObject({
    name: 'Vitamin D',
    notes: null,
  });
});

test.each([
  [60_00, '60,00', null],
  [60_00, '59', 59_00],
  [-2_00, '0', null],
  [-2_00, '5', 5_00],
])('stock %d with "%s" in the field is saved as %j', (stock, quantity, expected) => {
  const output = itemFormSchema.parse(createValues({ quantity }));

  expect(toItemDraft(output, { id: 'item', quantity: stock }).quantity).toBe(expected);
});
