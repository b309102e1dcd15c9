import { collectErrors } from '../../test/support/formErrors';
import { adjustSchema, createRefillSchema } from './stockForm';

test.each([
  [9_00, '99990', {}],
  [9_00, '99990.01', { quantity: 'totalTooLarge' }],
  [-5_00, '99999', {}],
  [9_00, '0', { quantity: 'zero' }],
  [9_00, 'a box', { quantity: 'notANumber' }],
])('refilling stock %d by "%s" gives the errors %j', (stock, quantity, expected) => {
  expect(collectErrors(createRefillSchema(stock), { quantity })).toEqual(expected);
});

test('a recount may be 0', () => {
  expect(adjustSchema.parse({ quantity: '0' })).toEqual({ quantity: 0 });
});
