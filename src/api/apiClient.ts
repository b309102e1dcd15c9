import { z } from 'zod/v3';

import type { BackupMetadata } from '../domain/account';
import { hasFailureReason } from '../domain/requestError';
import type { ApiConfig } from '../platform/platform';
import { parseBody, readEtag, type Schemas, type TextResponse } from './responses';
import { sendRequest, type ApiRequest } from './sendRequest';

export type Snapshot = Schemas['Snapshot'];

type AuthorizedOptions = Required<Pick<ApiRequest, 'token'>> &
  Pick<ApiRequest, 'signal' | 'onUploadProgress' | 'onDownloadProgress'>;

/** Every method rejects with a `RequestError`. */
export interface ApiClient {
  requestCode(body: Schemas['CodeRequest']): Promise<void>;
  verifyCode(body: Schemas['CodeVerification']): Promise<Schemas['Session']>;
  /** Resolves to `null` if the account has no backup. */
  getBackupMetadata(options: AuthorizedOptions): Promise<BackupMetadata | null>;
  getBackup(options: AuthorizedOptions): Promise<{ snapshot: Snapshot; etag: string }>;
  /** Replaces only the backup with `replacedEtag`, or none if that is `null`. Returns the new ETag. */
  putBackup(json: string, replacedEtag: string | null, options: AuthorizedOptions): Promise<string>;
  deleteAccount(options: AuthorizedOptions): Promise<void>;
  searchDrugs(query: string, signal?: AbortSignal): Promise<Schemas['Drug'][]>;
}

const versionAndTime = {
  schemaVersion: z.number().int(),
  createdAt: z.string().datetime({ offset: true }),
};

const sessionSchema: z.ZodType<Schemas['Session']> = z.object({
  token: z.string(),
  userId: z.string(),
});
const metadataSchema: z.ZodType<Schemas['BackupMetadata']> = z.object({
  ...versionAndTime,
  sizeBytes: z.number().int(),
});
const snapshotSchema: z.ZodType<Snapshot> = z.object({
  ...versionAndTime,
  data: z.record(z.string(), z.unknown()),
});
const drugsSchema: z.ZodType<Schemas['Drug'][]> = z.array(z.object({ name: z.string() }));

export function createApiClient(config: ApiConfig): ApiClient {
  function get(path: ApiRequest['path'], options: Partial<ApiRequest>): Promise<TextResponse> {
    return sendRequest(config, { method: 'GET', path, expectedStatus: 200, ...options });
  }

  function post(path: ApiRequest['path'], body: object, status: 200 | 204): Promise<TextResponse> {
    const json = JSON.stringify(body);
    return sendRequest(config, { method: 'POST', path, expectedStatus: status, json });
  }

  return {
    async requestCode(body) {
      await post('/auth/request', body, 204);
    },
    async verifyCode(body) {
      return parseBody(await post('/auth/verify', body, 200), sessionSchema);
    },
    async getBackupMetadata(options) {
      try {
        const response = await get('/backup/metadata', options);
        const metadata = parseBody(response, metadataSchema);
        return { ...metadata, createdAt: Date.parse(metadata.createdAt), etag: readEtag(response) };
      } catch (error) {
        if (hasFailureReason(error, 'noBackup')) return null;
        throw error;
      }
    },
    async getBackup(options) {
      const response = await get('/backup', options);
      return { snapshot: parseBody(response, snapshotSchema), etag: readEtag(response) };
    },
    async putBackup(json, replacedEtag, options) {
      const response = await sendRequest(config, {
        ...options,
        method: 'PUT',
        path: '/backup',
        expectedStatus: 204,
        json,
        headers: {
          ...(replacedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': replacedEtag }),
          ...(config.hasNativeGzip && { 'Content-Encoding': 'gzip' }),
        },
      });
      return readEtag(response);
    },
    async deleteAccount(options) {
      await sendRequest(config, {
        ...options,
        method: 'DELETE',
        path: '/account',
        expectedStatus: 204,
      });
    },
    async searchDrugs(query, signal) {
      return parseBody(await get('/drugs', { query: { q: query }, signal }), drugsSchema);
    },
  };
}
