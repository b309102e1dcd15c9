import { AxiosError } from 'axios';

import { FakeServer } from '../fakeServer';
import { backUpOtherPhone, EMAIL, startLinkedApp, unwrapResult } from '../support/account';

const STORED = { type: 'stored' };

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

const getBackup = () => server.backupsByEmail.get(EMAIL)!;

function failUploads({ isStored }: { isStored: boolean }) {
  server.intercept = (route, handle) => {
    if (route !== 'PUT /backup') return handle();
    if (isStored) handle();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
}

test('remembers the time, size in bytes and ETag of the backup', async () => {
  const app = await backUpOtherPhone(server);
  expect(app.queries.getAccountLink()).toMatchObject({
    lastBackupAt: app.state.clock.now,
    lastBackupSize: getBackup().sizeBytes,
    etag: getBackup().etag,
  });
});

test('includes the doses that elapsed since the last catch-up', async () => {
  const app = await startLinkedApp(server);
  await app.addItem();
  app.actions.stop();
  await app.setTime('2027-01-16 09:00');
  await app.actions.backUp();
  expect(JSON.parse(getBackup().json).data.tables.dose_records.rows).toHaveLength(3);
});

test('leaves out the account link', async () => {
  await backUpOtherPhone(server);
  expect(getBackup().json).not.toContain(EMAIL);
});

test('replaces a backup that this phone made', async () => {
  const app = await backUpOtherPhone(server);
  expect(await unwrapResult(app.actions.backUp())).toEqual(STORED);
});

test('replaces a backup that this phone restored', async () => {
  await backUpOtherPhone(server);
  const app = await startLinkedApp(server);
  await app.actions.restoreBackup();
  expect(await unwrapResult(app.actions.backUp())).toEqual(STORED);
});

test('asks again if the backup changed after the user chose to replace it', async () => {
  const otherPhone = await backUpOtherPhone(server);
  const replacedEtag = getBackup().etag;
  const app = await startLinkedApp(server);
  await otherPhone.actions.backUp();
  expect(await unwrapResult(app.actions.backUp({ replacedEtag }))).toMatchObject({
    type: 'conflict',
    backup: { etag: getBackup().etag },
  });
});

test('reports a conflict when another phone uploads during this upload', async () => {
  const app = await backUpOtherPhone(server);
  const otherJson = getBackup().json.replace('T09:00', 'T09:30');
  server.intercept = (route, handle) => {
    if (route === 'PUT /backup') server.storeBackup(EMAIL, otherJson);
    return handle();
  };
  expect(await unwrapResult(app.actions.backUp())).toMatchObject({ type: 'conflict' });
  expect(getBackup().json).toBe(otherJson);
});

test('an upload that was stored without an answer is no conflict, even after a restart', async () => {
  const app = await startLinkedApp(server);
  failUploads({ isStored: true });
  expect(await app.actions.backUp()).toMatchObject({ error: { reason: 'noConnection' } });
  await app.setTime('2027-01-14 07:01');
  failUploads({ isStored: false });
  await app.actions.backUp();
  server.intercept = null;
  await app.launch();
  expect(await unwrapResult(app.actions.backUp())).toEqual(STORED);
});

test('a failed upload keeps the last backup time', async () => {
  const app = await backUpOtherPhone(server);
  const lastBackupAt = app.state.clock.now;
  await app.setTime('2027-01-15 10:00');
  failUploads({ isStored: false });
  await app.actions.backUp();
  expect(app.queries.getAccountLink()).toMatchObject({ lastBackupAt });
});

test('cancelling before the upload sends nothing', async () => {
  const app = await startLinkedApp(server);
  const controller = new AbortController();
  const result = await app.actions.backUp({
    signal: controller.signal,
    onProgress: ({ stage }) => stage === 'preparing' && controller.abort(),
  });
  expect(result).toMatchObject({ error: { reason: 'cancelled' } });
  expect(server.backupsByEmail.size).toBe(0);
});
