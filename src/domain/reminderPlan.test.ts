import fc from 'fast-check';

import type { Dose } from './dose';
import { planReminders, type Reminder } from './reminderPlan';
import { HOUR_MS } from './time';

const INTERVAL_MS = 12 * HOUR_MS;

/** `doseCounts[n]` doses are due after n intervals. */
function createReminders(doseCounts: number[], kind: Reminder['kind'] = 'first'): Reminder[] {
  return doseCounts.flatMap((doseCount, timeIndex) =>
    Array.from({ length: doseCount }, (_, index) => ({
      kind,
      fireAt: timeIndex * INTERVAL_MS,
      dose: {
        id: `${timeIndex}.${index}`,
        localDate: '2027-01-14',
        timeOfDay: String(timeIndex),
      } as Dose,
    })),
  );
}

function planDoses(doseCounts: number[], hasFollowUps = false) {
  const followUps = hasFollowUps ? createReminders(doseCounts, 'followUp') : [];
  return planReminders({ reminders: createReminders(doseCounts), followUps, nextDoseAt: null }, 60);
}

test('every dose gets its own reminder while all fit', () => {
  expect(planDoses([30, 29]).groups).toHaveLength(59);
});

test('past the cap, the earliest times are single reminders and the later ones summaries', () => {
  expect(planDoses([30, 30, 2]).groups.map((group) => group.length)).toEqual([
    ...Array(30).fill(1),
    30,
    2,
  ]);
});

test('with more dose times than slots, the notice moves to the first time left out', () => {
  expect(planDoses(Array(70).fill(1)).noticeAt).toBe(59 * INTERVAL_MS);
});

test('a schedule that needs summaries still gets its earliest follow-ups', () => {
  const followUps = planDoses(Array(14).fill(5), true).groups.filter(
    ([{ kind }]) => kind === 'followUp',
  );
  expect(followUps.slice(0, 2).map(([{ fireAt }]) => fireAt)).toEqual([0, INTERVAL_MS]);
});

test('follow-ups never change the first reminders', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), { maxLength: 70, size: 'max' }), (doseCounts) => {
      const firstGroups = planDoses(doseCounts, true).groups.filter(
        ([{ kind }]) => kind === 'first',
      );
      expect(firstGroups).toEqual(planDoses(doseCounts).groups);
    }),
    { seed: 1 },
  );
});

test("the first day's doses may use every slot", () => {
  expect(planDoses([32, ...Array(27).fill(2)]).groups).toHaveLength(59);
});
