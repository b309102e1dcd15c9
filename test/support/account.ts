import type { AppActions } from '../../src/store/appStore';
import type { RequestResult } from '../../src/store/requestResult';
import type { FakeServer } from '../fakeServer';
import type { TestPlatformOptions } from './createTestPlatform';
import { createScheduleDraft } from './drafts';
import { startHeadlessApp, type HeadlessApp } from './headlessApp';

export const EMAIL = 'ann@example.com';

/** Throws the result's error. */
export async function unwrapResult<Value>(request: Promise<RequestResult<Value>>): Promise<Value> {
  const result = await request;
  if (!result.ok) throw result.error;
  return result.value;
}

export async function linkAccount(actions: AppActions, server: FakeServer): Promise<void> {
  await unwrapResult(actions.requestSignInCode(EMAIL));
  await unwrapResult(actions.linkAccount(EMAIL, server.signIn.readCode(EMAIL)));
}

export async function startLinkedApp(
  server: FakeServer,
  options?: TestPlatformOptions,
): Promise<HeadlessApp> {
  const app = await startHeadlessApp({ ...options, apiAdapter: server.adapter });
  await linkAccount(app.actions, server);
  await app.waitUntilIdle();
  return app;
}

/** Leaves a row in every table of a snapshot, with the clock at 09:00 on 15 January 2027. */
export async function addHistory(app: HeadlessApp): Promise<void> {
  app.actions.saveCategory({ id: null, name: 'Mum', color: 'violet' });
  await app.addItem({ name: 'Metformin', categoryIds: app.state.categories.map(({ id }) => id) });
  await app.addItem({
    name: 'B12 5 µg',
    autoDose: true,
    schedules: [
      createScheduleDraft({ timeOfDay: '08:30', pattern: { type: 'weekdays', weekdays: [4, 5] } }),
    ],
  });
  await app.setTime('2027-01-14 08:05');
  await app.recordDose('taken');
  await app.setTime('2027-01-15 09:00');
  app.actions.snoozeDose(app.listDoses()[0]!.id, 10);
  await app.waitUntilIdle();
}

/** Backs up a phone with `addHistory`'s data, and returns that phone. */
export async function backUpOtherPhone(server: FakeServer): Promise<HeadlessApp> {
  const app = await startLinkedApp(server);
  await addHistory(app);
  await unwrapResult(app.actions.backUp());
  await app.waitUntilIdle();
  return app;
}

/** Every row that a backup carries over, in order. */
export function dumpUserData(app: HeadlessApp): Record<string, unknown> {
  const {
    backup_meta: _link,
    response_receipts: _receipts,
    settings: _settingRows,
    ...tables
  } = app.dumpTables();
  const { hasCompletedOnboarding: _hasCompletedOnboarding, ...settings } = app.state.settings;
  const alertStates = app.selectRows('SELECT itemId, lastAlertedAt FROM refill_alert_states');
  return { ...tables, refill_alert_states: alertStates, settings };
}

/** What a failed or cancelled action must leave as it was. */
export function dumpPhone(app: HeadlessApp): unknown {
  return { tables: app.dumpTables(), pending: app.notifications.pending };
}
