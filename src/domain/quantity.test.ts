import { parseAmount, parseQuantity } from './quantity';

test.each([
  ['0', 0],
  [' 60 ', 60_00],
  ['.5', 50],
  [',05', 5],
  ['7.', 7_00],
  ['1,15', 1_15],
  ['٣٠', 30_00],
  ['۲٫۵', 2_50],
  ['99999', 99_999_00],
])('parses "%s" as %i hundredths', (text, value) => {
  expect(parseQuantity(text)).toEqual({ value });
});

test.each([
  ['  ', 'required'],
  ['.', 'notANumber'],
  ['-1', 'notANumber'],
  ['1e3', 'notANumber'],
  ['2 tablets', 'notANumber'],
  ['1,000', 'tooManyDecimals'],
  ['99999.01', 'tooLarge'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseQuantity(text)).toEqual({ error });
});

test('refuses an amount of zero', () => {
  expect(parseAmount('0,00')).toEqual({ error: 'zero' });
});
