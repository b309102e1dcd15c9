import { collectErrors } from '../../test/support/formErrors';
import { createCategorySchema } from './categoryForm';

const schema = createCategorySchema(['Aunt Zoë']);

test.each([
  ['  ', 'nameRequired'],
  ['x'.repeat(31), 'categoryNameTooLong'],
  ['AUNT ZOË', 'categoryNameTaken'],
  [' aunt  zoë ', 'categoryNameTaken'],
  ['AuntZoë', 'categoryNameTaken'],
])('the name "%s" is refused with %s', (name, expected) => {
  expect(collectErrors(schema, { name, color: 'blue' })).toEqual({ name: expected });
});

test('a name is stored without stray spaces', () => {
  expect(schema.parse({ name: ' Uncle  Joe ', color: 'blue' }).name).toBe('Uncle Joe');
});
