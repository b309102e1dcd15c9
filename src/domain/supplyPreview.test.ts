import { createScheduleValues, type ScheduleFormValues } from './scheduleForm';
import { previewSupply, type SupplyPreview } from './supplyPreview';

const CLOCK = { now: Date.parse('2027-01-14T07:00Z'), timeZone: 'Europe/London' };

test.each<[string, Partial<ScheduleFormValues>, SupplyPreview | null]>([
  ['a running schedule', {}, { type: 'days', quantity: 10_00, dayCount: 10 }],
  ['a covered course', { endDate: '2027-01-23' }, { type: 'coversCourse' }],
  ['a longer course', { endDate: '2027-01-24' }, { type: 'days', quantity: 10_00, dayCount: 10 }],
  [
    'a late start',
    { startDate: '2027-02-01' },
    { type: 'until', quantity: 10_00, date: '2027-02-10' },
  ],
  ['an invalid amount', { amount: '' }, null],
])('10 tablets on %s', (_name, overrides, expected) => {
  const schedules = [{ ...createScheduleValues('08:00', '2027-01-14'), ...overrides }];

  expect(previewSupply({ quantity: '10', schedules }, CLOCK)).toEqual(expected);
});

test('an item without a schedule has no preview', () => {
  expect(previewSupply({ quantity: '10', schedules: [] }, CLOCK)).toBeNull();
});
