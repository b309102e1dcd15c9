import { startHeadlessApp } from '../../test/support/headlessApp';
import { canSnoozeDose } from './dayDoses';
import type { Dose } from './dose';
import { DAY_MS } from './time';

async function createDueDose(overrides: Partial<Dose> = {}): Promise<Dose> {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 08:00');
  return { ...app.listDoses()[0]!, ...overrides };
}

describe('canSnoozeDose', () => {
  it.each<[string, Partial<Dose>, boolean]>([
    ['an unmarked dose', {}, true],
    ['an unconfirmed auto dose', { status: 'taken', source: 'auto' }, true],
    ['an answered dose', { status: 'skipped', source: 'user' }, false],
    ['a dose that is not due', { isDue: false }, false],
    ['a dose of a deleted item', { isItemDeleted: true }, false],
  ])('decides for %s', async (_, overrides, expected) => {
    const dose = await createDueDose(overrides);
    expect(canSnoozeDose(dose, dose.scheduledAt)).toBe(expected);
  });

  it('is false a day after the dose', async () => {
    const dose = await createDueDose();
    expect(canSnoozeDose(dose, dose.scheduledAt + DAY_MS)).toBe(false);
  });
});
