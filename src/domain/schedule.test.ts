import { createScheduleDraft } from '../../test/support/drafts';
import { listDates } from './localDate';
import { isScheduledOn, type ScheduleDraft } from './schedule';

function listScheduledDates(overrides: Partial<ScheduleDraft>, to: string) {
  const schedule = createScheduleDraft(overrides);
  return listDates({ from: '2026-12-01', to }).filter((date) => isScheduledOn(schedule, date));
}

test('a schedule includes its start and end dates', () => {
  expect(listScheduledDates({ endDate: '2027-01-02' }, '2027-02-01')).toEqual([
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('a monthly pattern uses the last day of a shorter month', () => {
  expect(
    listScheduledDates({ pattern: { type: 'monthly', dayOfMonth: 31 } }, '2027-04-30'),
  ).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a cycle pattern starts with its days on', () => {
  expect(
    listScheduledDates({ pattern: { type: 'cycle', daysOn: 2, daysOff: 3 } }, '2027-01-10'),
  ).toEqual(['2027-01-01', '2027-01-02', '2027-01-06', '2027-01-07']);
});
