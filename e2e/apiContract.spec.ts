import { randomUUID } from 'node:crypto';

import { expect, test as base } from '@playwright/test';

import { createApiClient, type ApiClient } from '../src/api/apiClient';
import type { Schemas } from '../src/api/responses';
import { FakeServer } from '../test/fakeServer';
import { BACKEND_TIMEOUT_MS, startBackend } from './support/backend';

interface ServerUnderTest {
  api: ApiClient;
  readSignInCode(email: string): string;
  stop(): Promise<void>;
}

const SERVER_STARTERS: Record<string, () => Promise<ServerUnderTest>> = {
  async fake() {
    const { adapter, signIn } = new FakeServer();
    return {
      api: createApiClient({ baseUrl: 'https://api.dosekeep.test', hasNativeGzip: false, adapter }),
      readSignInCode: (email) => signIn.readCode(email),
      stop: async () => {},
    };
  },
  async real() {
    const { apiUrl, ...backend } = await startBackend();
    return { api: createApiClient({ baseUrl: apiUrl, hasNativeGzip: false }), ...backend };
  },
};

const SNAPSHOT = { schemaVersion: 2, createdAt: '2027-01-14T07:00:00.123Z', data: { name: 'µ💊' } };
const SNAPSHOT_JSON = JSON.stringify(SNAPSHOT);

const test = base.extend<{ email: string }>({
  email: ({}, provide) => provide(`${randomUUID()}@example.com`),
});

function expectFailure(request: Promise<unknown>, reason: string): Promise<void> {
  return expect(request).rejects.toMatchObject({ reason });
}

// The same expectations run through the app's own client against both servers. No browser is used.
for (const [serverName, startServer] of Object.entries(SERVER_STARTERS)) {
  test.describe(`the ${serverName} server`, () => {
    test.describe.configure({ mode: 'default' });
    let server: ServerUnderTest;
    let api: ApiClient;

    test.beforeAll(async () => {
      test.setTimeout(BACKEND_TIMEOUT_MS);
      server = await startServer();
      api = server.api;
    });
    test.afterAll(() => server.stop());

    async function requestCode(email: string): Promise<{ code: string; wrongCode: string }> {
      await api.requestCode({ email });
      const code = server.readSignInCode(email);
      return { code, wrongCode: code === '000000' ? '111111' : '000000' };
    }

    async function signIn(email: string): Promise<Schemas['Session']> {
      return api.verifyCode({ email, code: (await requestCode(email)).code });
    }

    test('an address is one account, however it is typed', async ({ email }) => {
      const { userId } = await signIn(email);
      const { code } = await requestCode(email);
      const typed = { email: ` ${email.toUpperCase()} `, code: code.replace(/^.../, '$& ') };
      expect(await api.verifyCode(typed)).toMatchObject({ userId });
    });

    test('refuses an invalid address', async () => {
      await expectFailure(api.requestCode({ email: 'ann@example' }), 'invalidEmail');
    });

    test('a code works once', async ({ email }) => {
      const { code } = await requestCode(email);
      await api.verifyCode({ email, code });
      await expectFailure(api.verifyCode({ email, code }), 'expiredCode');
    });

    test('the fifth wrong try ends the code', async ({ email }) => {
      const { code, wrongCode } = await requestCode(email);
      for (let attempt = 1; attempt < 5; attempt++) {
        await expectFailure(api.verifyCode({ email, code: wrongCode }), 'wrongCode');
      }
      await expectFailure(api.verifyCode({ email, code: wrongCode }), 'tooManyAttempts');
      await expectFailure(api.verifyCode({ email, code }), 'tooManyAttempts');
    });

    test('the sixth code in an hour is refused with a wait', async ({ email }) => {
      for (let count = 0; count < 5; count++) await requestCode(email);
      await expect(api.requestCode({ email })).rejects.toMatchObject({
        reason: 'rateLimited',
        retryAfterSeconds: expect.any(Number),
      });
    });

    test('a new account has no backup', async ({ email }) => {
      const { token } = await signIn(email);
      expect(await api.getBackupMetadata({ token })).toBeNull();
      await expectFailure(api.getBackup({ token }), 'noBackup');
    });

    test('returns the stored snapshot and its metadata', async ({ email }) => {
      const { token } = await signIn(email);
      const etag = await api.putBackup(SNAPSHOT_JSON, null, { token });
      expect(await api.getBackup({ token })).toEqual({ snapshot: SNAPSHOT, etag });
      expect(await api.getBackupMetadata({ token })).toEqual({
        schemaVersion: 2,
        createdAt: Date.parse(SNAPSHOT.createdAt),
        sizeBytes: Buffer.byteLength(SNAPSHOT_JSON),
        etag,
      });
    });

    test('replaces only the backup whose ETag is sent', async ({ email }) => {
      const { token } = await signIn(email);
      await expectFailure(api.putBackup(SNAPSHOT_JSON, '"none"', { token }), 'backupChanged');
      const firstEtag = await api.putBackup(SNAPSHOT_JSON, null, { token });
      await expectFailure(api.putBackup(SNAPSHOT_JSON, null, { token }), 'backupChanged');
      await api.putBackup(SNAPSHOT_JSON, firstEtag, { token });
      await expectFailure(api.putBackup(SNAPSHOT_JSON, firstEtag, { token }), 'backupChanged');
    });

    test('refuses an older schema over a newer one', async ({ email }) => {
      const { token } = await signIn(email);
      const etag = await api.putBackup(SNAPSHOT_JSON, null, { token });
      const olderJson = JSON.stringify({ ...SNAPSHOT, schemaVersion: 1 });
      await expectFailure(api.putBackup(olderJson, etag, { token }), 'backupRequiresUpdate');
    });

    test('keeps the backup when a truncated snapshot is sent', async ({ email }) => {
      const { token } = await signIn(email);
      const etag = await api.putBackup(SNAPSHOT_JSON, null, { token });
      await expectFailure(api.putBackup(SNAPSHOT_JSON.slice(0, -1), etag, { token }), 'unexpected');
      expect(await api.getBackupMetadata({ token })).toMatchObject({ etag });
    });

    test('deleting the account ends its token and removes its backup', async ({ email }) => {
      const { token } = await signIn(email);
      await api.putBackup(SNAPSHOT_JSON, null, { token });
      await api.deleteAccount({ token });
      await expectFailure(api.getBackupMetadata({ token }), 'unauthorized');
      expect(await api.getBackupMetadata({ token: (await signIn(email)).token })).toBeNull();
    });

    test('looks up names without an account, ignoring case and spaces', async () => {
      expect((await api.searchDrugs(' metFORmin '))[0]).toEqual({ name: 'Metformin' });
      expect(await api.searchDrugs('zzzz & ?')).toEqual([]);
    });
  });
}
