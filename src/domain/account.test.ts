import { extractSignInCode, isPlausibleEmail, normalizeEmail } from './account';

test('an address loses its case, surrounding spaces and zero-width characters', () => {
  expect(normalizeEmail('\u200b Ann@Example.COM \n')).toBe('ann@example.com');
});

test.each(['ann@example.com', "o'neil+pills@mail.example.co.uk", 'zoë@bücher.example'])(
  '%s is a plausible address',
  (email) => expect(isPlausibleEmail(email)).toBe(true),
);

test.each(['', 'ann', 'ann@example', 'ann@example,com', 'ann @example.com', 'ann@example..com'])(
  '%p is not a plausible address',
  (email) => expect(isPlausibleEmail(email)).toBe(false),
);

test.each([
  [' 012 345 ', '012345'],
  ['012-345', '012345'],
  ['For 10 minutes your code is 012345.', '012345'],
  ['0123456', '012345'],
  ['01a', '01'],
])('the code in %p is %p', (text, code) => expect(extractSignInCode(text)).toBe(code));
