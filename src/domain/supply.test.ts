import { createScheduleDraft } from '../../test/support/drafts';
import type { Pattern } from './schedule';
import { getDaysLeft } from './supply';

const TODAY = '2027-01-14';

test.each<[Pattern, number]>([
  [{ type: 'weekdays', weekdays: [1, 3, 5] }, 140],
  [{ type: 'monthly', dayOfMonth: 1 }, 1825],
  [{ type: 'cycle', daysOn: 21, daysOff: 7 }, 80],
])('60 units on %j last %i days', (pattern, expected) => {
  expect(getDaysLeft(60_00, [createScheduleDraft({ pattern })], TODAY)).toBe(expected);
});

test('days left is null without an active schedule', () => {
  expect(getDaysLeft(60_00, [createScheduleDraft({ endDate: '2027-01-13' })], TODAY)).toBeNull();
});
