import { CanceledError, type AxiosProgressEvent, type InternalAxiosRequestConfig } from 'axios';

import type { ApiConfig } from '../platform/platform';
import { createApiClient } from './apiClient';
import { IDLE_TIMEOUT_MS } from './sendRequest';

const AUTHORIZATION = { token: 'token' };
const PORTAL_PAGE = '<html>Sign in to the hotel Wi-Fi</html>';

function createClient(adapter: ApiConfig['adapter'], hasNativeGzip = false) {
  return createApiClient({ baseUrl: 'https://api.dosekeep.test', hasNativeGzip, adapter });
}

function replyWith(status: number, data: string, headers = { etag: '"1"' }) {
  return jest.fn(async (config: InternalAxiosRequestConfig) => ({
    status,
    statusText: '',
    data,
    headers,
    config,
  }));
}

function createStalledAdapter() {
  return jest.fn(
    (config: InternalAxiosRequestConfig) =>
      new Promise<never>((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      }),
  );
}

describe('a stalled request', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('fails as no connection after 15 seconds', async () => {
    const failure = createClient(createStalledAdapter())
      .searchDrugs('a')
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await failure).toMatchObject({ reason: 'noConnection' });
  });

  test.each(['onUploadProgress', 'onDownloadProgress'] as const)(
    'gets a new timeout with each %s event',
    async (callback) => {
      const adapter = createStalledAdapter();
      const onFailure = jest.fn();
      createClient(adapter).putBackup('{}', null, AUTHORIZATION).catch(onFailure);
      for (let count = 0; count < 4; count++) {
        await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
        adapter.mock.calls[0]![0][callback]!({ loaded: count } as AxiosProgressEvent);
      }
      expect(onFailure).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
      expect(onFailure).toHaveBeenCalled();
    },
  );

  test('fails as cancelled when the caller aborts it', async () => {
    const controller = new AbortController();
    const request = createClient(createStalledAdapter()).searchDrugs('a', controller.signal);
    controller.abort();
    await expect(request).rejects.toMatchObject({ reason: 'cancelled' });
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a captive portal’s page is no connection for every operation', async () => {
  const api = createClient(replyWith(200, PORTAL_PAGE));
  const results = await Promise.allSettled([
    api.requestCode({ email: 'ann@example.com' }),
    api.verifyCode({ email: 'ann@example.com', code: '123456' }),
    api.getBackupMetadata(AUTHORIZATION),
    api.getBackup(AUTHORIZATION),
    api.putBackup('{}', null, AUTHORIZATION),
    api.deleteAccount(AUTHORIZATION),
    api.searchDrugs('a'),
  ]);
  expect(results).toMatchObject(results.map(() => ({ reason: { reason: 'noConnection' } })));
});

test.each([
  [401, PORTAL_PAGE, 'noConnection'],
  [404, PORTAL_PAGE, 'noConnection'],
  [413, '', 'backupTooLarge'],
  [502, 'Bad Gateway', 'serverUnavailable'],
  [503, '{"code":"database_unavailable","message":""}', 'serverUnavailable'],
  [400, '{"code":"added_in_a_later_version","message":""}', 'unexpected'],
])('status %i with body %p fails as %s', async (status, body, reason) => {
  const api = createClient(replyWith(status, body));
  await expect(api.getBackupMetadata(AUTHORIZATION)).rejects.toMatchObject({ reason });
});

test('a build without a server address sends nothing', async () => {
  const adapter = replyWith(200, '[]');
  const api = createApiClient({ baseUrl: null, hasNativeGzip: false, adapter });
  await expect(api.searchDrugs('a')).rejects.toMatchObject({ reason: 'noServerAddress' });
  expect(adapter).not.toHaveBeenCalled();
});

test.each([true, false])('declares gzip only if hasNativeGzip (%p)', async (hasNativeGzip) => {
  const adapter = replyWith(204, '');
  await createClient(adapter, hasNativeGzip).putBackup('{}', null, AUTHORIZATION);
  const { headers, data } = adapter.mock.calls[0]![0];
  expect(headers.has('Content-Encoding')).toBe(hasNativeGzip);
  expect(data).toBe('{}');
});

test('an ETag that a proxy weakened equals the server’s own', async () => {
  const api = createClient(replyWith(204, '', { etag: 'W/"1"' }));
  expect(await api.putBackup('{}', null, AUTHORIZATION)).toBe('"1"');
});
