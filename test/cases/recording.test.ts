import { parseAmount } from '../../src/domain/quantity';
import { createScheduleDraft } from '../support/drafts';
import { startHeadlessApp } from '../support/headlessApp';

test('case 5: half a tablet taken from the notification leaves 9.5 of 10', async () => {
  const app = await startHeadlessApp();
  const { value: amount } = parseAmount('.5') as { value: number };
  await app.addItem({ quantity: 10_00, schedules: [createScheduleDraft({ amount })] });
  await app.setTime('2027-01-14 08:00');
  await app.pressButton('taken');
  expect(app.item.quantity).toBe(9_50);
});

test('case 6: Skip and then Undo leave the stock alone', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 10_00 });
  await app.setTime('2027-01-14 08:00');
  await app.recordDose('skip');
  await app.recordDose('undo');
  expect(app.item.quantity).toBe(10_00);
});

test('case 7: two actions for the same time that arrive at once are both deducted', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    schedules: [createScheduleDraft({ amount: 100 }), createScheduleDraft({ amount: 200 })],
  });
  await app.setTime('2027-01-14 08:00');
  await Promise.all([app.pressButton('taken'), app.pressButton('taken')]);
  expect(app.item.quantity).toBe(97_00);
});

test('case 8: an action that is delivered three times is deducted once', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 08:00');
  const response = await app.pressButton('taken');
  await app.platform.scheduler.replayResponse(response);
  await app.platform.scheduler.replayResponse(response);
  expect(app.item.quantity).toBe(99_00);
});

test('case 9: an action that is replayed after Undo is ignored', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 08:00');
  const response = await app.pressButton('taken');
  await app.recordDose('undo');
  await app.platform.scheduler.replayResponse(response);
  expect(app.listDoses()).toMatchObject([{ status: 'unmarked' }]);
});

test('case 10: Skip on an auto-logged dose returns its stock', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true });
  await app.setTime('2027-01-14 08:00');
  expect(app.item.quantity).toBe(99_00);
  await app.pressButton('skip');
  expect(app.listDoses()).toMatchObject([{ status: 'skipped' }]);
  expect(app.item.quantity).toBe(100_00);
});

test('case 11: turning auto-dose on does not reach backwards', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  app.launchInBackground();
  await app.setTime('2027-04-14 12:00');
  await app.launch();
  await app.editItem({ autoDose: true });
  await app.launch();
  expect(app.item.quantity).toBe(100_00);
});

test('case 12: a dose earlier than the creation of its item is not auto-logged', async () => {
  const app = await startHeadlessApp({ localTime: '2027-01-14 14:00' });
  await app.addItem({ autoDose: true });
  await app.setTime('2027-01-14 23:00');
  expect(app.listDoses()).toMatchObject([{ status: 'unmarked', autoBlocked: false }]);
  expect(app.item.quantity).toBe(100_00);
});

test('case 20: moving a taken dose to a later time applies from tomorrow', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 08:00');
  await app.recordDose('taken');
  await app.editSchedules({ timeOfDay: '09:00' });
  expect(app.listDoses()).toMatchObject([{ timeOfDay: '08:00', status: 'taken' }]);
  expect(app.listPendingTimes()[0]).toBe('2027-01-15 09:00');
});

test('case 21: an old dose keeps its amount after the schedule changes', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  for (let day = 14; day <= 20; day++) {
    await app.setTime(`2027-01-${day} 08:00`);
    await app.recordDose('taken');
  }
  await app.editSchedules({ amount: 200 });
  await app.recordDose('undo', '2027-01-15');
  expect(app.listDoses('2027-01-15')).toMatchObject([{ amount: 100 }]);
  expect(app.item.quantity).toBe(94_00);
});
