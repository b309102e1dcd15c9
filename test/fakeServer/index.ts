import { randomUUID } from 'node:crypto';

import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { Schemas } from '../../src/api/responses';
import { replyWithError, replyWithJson, type Reply } from './reply';
import { FakeSignIn } from './signIn';

const DRUG_NAMES = ['Ibuprofen', 'Metformin', 'Metoprolol', 'Paracetamol', 'Vitamin D'];

type StoredBackup = Schemas['BackupMetadata'] & { json: string; etag: string };

function parseEnvelope(json: string): Schemas['Snapshot'] | null {
  try {
    const snapshot = JSON.parse(json);
    return snapshot.schemaVersion >= 1 && snapshot.createdAt && snapshot.data ? snapshot : null;
  } catch {
    return null;
  }
}

function searchDrugs(input: string): Reply {
  const query = input.trim().toLowerCase();
  if (query === '') return replyWithError(400, 'invalid_request');
  const names = DRUG_NAMES.filter((name) => name.toLowerCase().includes(query));
  return replyWithJson(names.map((name) => ({ name })));
}

/** The API in memory, as an axios adapter. e2e/apiContract.spec.ts holds it to the real server. */
export class FakeServer {
  readonly signIn = new FakeSignIn();
  readonly backupsByEmail = new Map<string, StoredBackup>();
  /** Stands between the app and the server. `route` is such as `PUT /backup`. */
  intercept: ((route: string, handle: () => Reply) => Reply | Promise<Reply>) | null = null;

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const handle = (): Reply => this.handleRequest(route, config);
    const { status, body = '', headers = {} } = await (this.intercept?.(route, handle) ?? handle());
    return { status, statusText: '', data: body, headers, config };
  };

  /** Stores `json` as another phone would. */
  storeBackup(email: string, json: string): Reply {
    const snapshot = parseEnvelope(json);
    if (!snapshot) return replyWithError(400, 'invalid_snapshot');
    const { schemaVersion, createdAt } = snapshot;
    if (schemaVersion < (this.backupsByEmail.get(email)?.schemaVersion ?? 0)) {
      return replyWithError(409, 'older_schema');
    }
    const etag = `"${randomUUID()}"`;
    const sizeBytes = Buffer.byteLength(json);
    this.backupsByEmail.set(email, { json, etag, schemaVersion, createdAt, sizeBytes });
    return { status: 204, headers: { etag } };
  }

  private handleRequest(route: string, config: InternalAxiosRequestConfig): Reply {
    if (route === 'GET /drugs') return searchDrugs(config.params.q);
    if (route.startsWith('POST /auth/')) {
      const { email, code } = JSON.parse(config.data);
      return route === 'POST /auth/request'
        ? this.signIn.requestCode(email)
        : this.signIn.verifyCode(email, code);
    }
    const token = String(config.headers.get('Authorization')).replace('Bearer ', '');
    const email = this.signIn.emailsByToken.get(token);
    if (!email) return replyWithError(401, 'unauthorized');
    return this.handleAccountRequest(route, config, email);
  }

  private handleAccountRequest(
    route: string,
    { headers, data }: InternalAxiosRequestConfig,
    email: string,
  ): Reply {
    const backup = this.backupsByEmail.get(email);
    if (route === 'DELETE /account') {
      this.signIn.deleteAccount(email);
      this.backupsByEmail.delete(email);
      return { status: 204 };
    }
    if (route === 'PUT /backup') {
      const isRefused = headers.has('If-Match')
        ? headers.get('If-Match') !== backup?.etag
        : headers.has('If-None-Match') && backup !== undefined;
      return isRefused ? replyWithError(412, 'precondition_failed') : this.storeBackup(email, data);
    }
    if (!backup) return replyWithError(404, 'no_backup');
    const { json, etag, ...metadata } = backup;
    return route === 'GET /backup'
      ? { status: 200, body: json, headers: { etag } }
      : replyWithJson(metadata, { etag });
  }
}
