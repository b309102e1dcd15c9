import { screen } from '@testing-library/react-native';

import { getButton, queryButton, renderWithItems } from '../../../test/support/doseScreens';
import { createItemDraft, createScheduleDraft } from '../../../test/support/drafts';
import * as doseSummary from '../../components/DoseList/DoseSummary';

const TWO_ITEMS = [{ name: 'Vitamin D' }, { name: 'Zinc' }];
const TAKE_VITAMIN_D = 'Mark Vitamin D at 08:00 as taken';

afterEach(() => jest.restoreAllMocks());

describe('marking doses', () => {
  it('records a dose with one tap', async () => {
    const app = await renderWithItems(TWO_ITEMS);
    await app.press(TAKE_VITAMIN_D);
    expect(app.listQuantities()).toEqual([99_00, 100_00]);
    expect(screen.getByRole('progressbar', { name: '1 of 2 taken' })).toBeOnTheScreen();
  });

  it('plays a haptic tick', async () => {
    const playHapticTick = jest.fn();
    const app = await renderWithItems(TWO_ITEMS, {
      arrange: (store) => (store.platform.playHapticTick = playHapticTick),
    });
    await app.press(TAKE_VITAMIN_D);
    expect(playHapticTick).toHaveBeenCalledTimes(1);
  });

  it('re-renders only the marked card', async () => {
    const renderSummary = jest.spyOn(doseSummary, 'DoseSummary');
    const app = await renderWithItems([...TWO_ITEMS, { name: 'Iron' }]);
    renderSummary.mockClear();
    await app.press(TAKE_VITAMIN_D);
    expect(renderSummary.mock.calls.map(([{ dose }]) => dose.itemName)).toEqual(['Vitamin D']);
  });

  it('leaves a skipped dose out of Take all', async () => {
    const app = await renderWithItems([...TWO_ITEMS, { name: 'Iron' }]);
    await app.press(/^Zinc, 08:00/);
    await app.press('Skip');
    await app.press('Take all at 08:00');
    expect(app.listDoses().map(({ status }) => status)).toEqual(['taken', 'skipped', 'taken']);
  });

  it('reverts Take all from the snackbar', async () => {
    const app = await renderWithItems(TWO_ITEMS);
    await app.press('Take all at 08:00');
    await app.press('Undo');
    expect(app.listDoses().map(({ status }) => status)).toEqual(['unmarked', 'unmarked']);
  });

  it('opens the sheet instead of marking a dose of a later day', async () => {
    const app = await renderWithItems(TWO_ITEMS);
    await app.press(/15 January/, 'radio');
    expect(queryButton(/^(Mark|Take all)/)).toBeNull();
    await app.press('Change Vitamin D at 08:00');
    expect(screen.getByText('Marking it now cancels its reminder.')).toBeOnTheScreen();
    expect(app.listQuantities()).toEqual([100_00, 100_00]);
  });

  it('names the next dose when all are answered', async () => {
    const app = await renderWithItems([{}]);
    await app.press(TAKE_VITAMIN_D);
    expect(screen.getByText('All done for today')).toBeOnTheScreen();
    expect(screen.getByText('Next dose: Tomorrow at 08:00, Vitamin D')).toBeOnTheScreen();
  });

  it('collapses a large answered time once a later dose is due, until it is opened', async () => {
    const eveningItem = {
      name: 'Statin',
      schedules: [createScheduleDraft({ timeOfDay: '18:00' })],
    };
    const app = await renderWithItems([
      ...TWO_ITEMS,
      { name: 'Iron' },
      { name: 'B12' },
      { name: 'Unmarked earlier', schedules: [createScheduleDraft({ timeOfDay: '07:30' })] },
      eveningItem,
    ]);
    await app.press('Take all at 08:00');
    await app.setTime('2027-01-14 18:00');
    expect(queryButton(/^Zinc, 08:00/)).toBeNull();
    await app.press('Show 4 doses');
    expect(getButton(/^Zinc, 08:00/)).toBeOnTheScreen();
  });

  it('collapses the day’s first answered times into one row once a later dose is due', async () => {
    const schedules = (['08:00', '13:00', '18:00'] as const).map((timeOfDay) =>
      createScheduleDraft({ timeOfDay }),
    );
    const app = await renderWithItems(TWO_ITEMS.map((item) => ({ ...item, schedules })));
    await app.press('Take all at 08:00');
    await app.press('Take all at 13:00');
    await app.setTime('2027-01-14 18:00');
    expect(screen.getAllByRole('button', { name: /^Zinc, / })).toHaveLength(1);
    await app.press('Show 4 earlier doses');
    expect(screen.getAllByRole('button', { name: /^Zinc, / })).toHaveLength(3);
  });
});

test('an empty Today leads to restoring a backup', async () => {
  const app = await renderWithItems([]);
  await app.press('Restore a backup');
  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

describe('the selected day', () => {
  it('case 19: shows the new day when Today stays open past midnight', async () => {
    const app = await renderWithItems([{}], { localTime: '2027-01-17 07:00' });
    await app.press(TAKE_VITAMIN_D);
    await app.setTime('2027-01-18 00:00');
    expect(screen.getByRole('radio', { name: /18 January.*Today/ })).toBeChecked();
    expect(getButton('Vitamin D, 08:00, 1 tablet, Unmarked')).toBeOnTheScreen();
  });

  it('leaves an earlier day at midnight', async () => {
    const app = await renderWithItems([{}]);
    await app.press(/12 January/, 'radio');
    await app.setTime('2027-01-15 00:00');
    expect(screen.getByRole('radio', { name: /15 January/ })).toBeChecked();
  });

  it('returns to today from another day', async () => {
    const app = await renderWithItems([{}]);
    await app.press(/12 January/, 'radio');
    await app.press('Back to today');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('leads from a day with nothing due to the next dose', async () => {
    const app = await renderWithItems([
      { schedules: [createScheduleDraft({ startDate: '2027-01-16' })] },
    ]);
    expect(screen.getByRole('heading', { name: 'Nothing due' })).toBeOnTheScreen();
    await app.press('Show next dose');
    expect(screen.getByRole('radio', { name: /16 January/ })).toBeChecked();
  });

  it('shows the day of a reminder that is tapped after midnight with the app closed', async () => {
    const { platform, close } = await renderWithItems([
      { schedules: [createScheduleDraft({ timeOfDay: '23:50' })] },
    ]);
    close();
    platform.clock.setLocalTime('2027-01-15 00:10');
    await platform.scheduler.pressButton(
      platform.scheduler.state.getState().displayed[0]!.id,
      'open',
    );
    await renderWithItems([], { platform, skipOnboarding: false });
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('shows only the doses of the chosen category', async () => {
    const app = await renderWithItems([{}], {
      arrange({ actions }) {
        const category = actions.saveCategory({ id: null, name: 'Mum', color: 'rose' });
        actions.saveItem(
          createItemDraft({ name: 'Zinc', categoryIds: category.ok ? [category.value] : [] }),
        );
      },
    });
    await app.press('Mum', 'radio');
    expect(getButton('Zinc, 08:00, 1 tablet, Unmarked, Mum')).toBeOnTheScreen();
    expect(queryButton(/^Vitamin D/)).toBeNull();
  });
});

describe('banners', () => {
  it.each([
    [{ notifications: 'denied' }, /Reminders are off/, 'notifications'],
    [{ isChannelEnabled: false }, /Dose reminders are blocked/, 'channel'],
    [{ canScheduleExactAlarms: false }, /Reminders may come late/, 'exactAlarms'],
  ] as const)('opens the system setting for %j', async (permissions, title, setting) => {
    const app = await renderWithItems([{}], { permissions });
    await app.press(title);
    expect(app.platform.scheduler.state.getState().openedSettings).toEqual([setting]);
  });

  it('asks for a permission that was never requested', async () => {
    const app = await renderWithItems([{}], { permissions: { notifications: 'undetermined' } });
    await app.press(/Reminders are off/);
    expect(queryButton(/Reminders are off/)).toBeNull();
  });

  it('lists low items, the most urgent first', async () => {
    await renderWithItems([{ quantity: 6_00 }, { name: 'Zinc', quantity: 1_00 }, { name: 'Iron' }]);
    expect(screen.getByText('Zinc: 1 day · Vitamin D: 6 days')).toBeOnTheScreen();
  });

  it('opens Restock from the Low stock strip', async () => {
    const app = await renderWithItems([{ quantity: 6_00 }]);
    await app.press(/Low stock/);
    expect(screen.getByRole('heading', { name: 'Restock' })).toBeOnTheScreen();
  });
});
