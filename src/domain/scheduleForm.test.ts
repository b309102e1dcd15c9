import { collectErrors } from '../../test/support/formErrors';
import {
  createScheduleValues,
  hasDuplicateTime,
  patternSchema,
  scheduleSchema,
  type ScheduleFormValues,
} from './scheduleForm';

type PatternValues = Partial<ScheduleFormValues['pattern']>;

const TODAY = '2027-01-14';
const ROW = createScheduleValues('08:00', TODAY);

test.each<[PatternValues, Record<string, string>]>([
  [{ type: 'weekdays' }, { weekdays: 'weekdayRequired' }],
  [{ type: 'interval', intervalDays: '0' }, { intervalDays: 'dayCountOutOfRange' }],
  [{ type: 'interval', intervalDays: '366' }, { intervalDays: 'dayCountOutOfRange' }],
  [{ type: 'monthly', dayOfMonth: '32' }, { dayOfMonth: 'dayOfMonthOutOfRange' }],
  [{ type: 'cycle', daysOn: '21' }, { daysOff: 'dayCountOutOfRange' }],
])('the pattern %j is refused with %j', (pattern, expected) => {
  expect(collectErrors(patternSchema, { ...ROW.pattern, ...pattern })).toEqual(expected);
});

test('a pattern keeps only the inputs of its type', () => {
  const values = { ...ROW.pattern, type: 'interval', intervalDays: '365', dayOfMonth: 'never' };

  expect(patternSchema.parse(values)).toEqual({ type: 'interval', intervalDays: 365 });
});

test('weekdays are sorted in ascending order', () => {
  const values = { ...ROW.pattern, type: 'weekdays', weekdays: [5, 0, 1] };

  expect(patternSchema.parse(values)).toEqual({ type: 'weekdays', weekdays: [0, 1, 5] });
});

test('a bad amount and an end before the start are reported together', () => {
  expect(collectErrors(scheduleSchema, { ...ROW, amount: '0', endDate: '2027-01-13' })).toEqual({
    amount: 'zero',
    endDate: 'endBeforeStart',
  });
});

test('a schedule may end on its start date', () => {
  expect(collectErrors(scheduleSchema, { ...ROW, endDate: TODAY })).toEqual({});
});

test('a new row repeats the previous one under a new id and time', () => {
  const previous = { ...ROW, id: 'stored', amount: '2', endDate: '2027-01-20' };

  expect(createScheduleValues('21:00', TODAY, previous)).toEqual({
    ...previous,
    id: null,
    timeOfDay: '21:00',
    label: 'bedtime',
  });
});

test('a new row does not repeat one that has ended', () => {
  const previous = { ...ROW, amount: '2', startDate: '2027-01-01', endDate: '2027-01-13' };

  expect(createScheduleValues('08:00', TODAY, previous)).toEqual(ROW);
});

test('only the later of two rows at one time is a duplicate', () => {
  expect([0, 1].map((index) => hasDuplicateTime([ROW, ROW], index))).toEqual([false, true]);
});

test('the steps of a taper are not duplicates', () => {
  const steps = [
    { ...ROW, endDate: '2027-01-18' },
    { ...ROW, startDate: '2027-01-19' },
  ];

  expect(hasDuplicateTime(steps, 1)).toBe(false);
});
