import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { startMailCatcher } from '../../dev/backend/mailCatcher';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/backend/postgres';
import { buildServerEnvironment } from '../../dev/backend/serverEnvironment';
import { PREVIEW_URL } from './previewAddress';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

/** Allows for compiling the server with an empty build cache. */
export const BACKEND_TIMEOUT_MS = 300_000;

export interface Backend {
  apiUrl: string;
  /** The code in the newest email to `emailAddress`. Call it after the server has answered the request. */
  readSignInCode(emailAddress: string): string;
  stop(): Promise<void>;
}

function readListeningAddress(serverLog: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface(serverLog)
      .on('line', (line) => {
        lastLine = line;
        const address = /"msg":"listening","address":"([^"]+)"/.exec(line)?.[1];
        if (address) resolve(address);
      })
      .on('close', () => reject(new Error(`The server exited before listening: ${lastLine}`)));
  });
}

/** Starts the real server and a mail catcher on free ports, with a new database. */
export async function startBackend(): Promise<Backend> {
  const binaryDirectory = await mkdtemp(path.join(tmpdir(), 'dosekeep-server-'));
  await promisify(execFile)('go', ['build', '-o', binaryDirectory, './cmd/server'], {
    cwd: SERVER_DIRECTORY,
  });

  const databaseUrl = replaceDatabaseName(TEST_DATABASE_URL, `dosekeep_e2e_${randomUUID()}`);
  await createDatabaseIfMissing(databaseUrl);
  const mailCatcher = await startMailCatcher(0);
  const environment = buildServerEnvironment({
    databaseUrl,
    httpAddress: '127.0.0.1:0',
    smtpPort: mailCatcher.smtpPort,
    previewOrigin: new URL(PREVIEW_URL).origin,
  });
  const server = spawn(path.join(binaryDirectory, 'server'), {
    env: { ...process.env, ...environment },
  });
  const serverExit = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill();
    await Promise.all([serverExit, mailCatcher.stop()]);
    await Promise.all([dropDatabase(databaseUrl), rm(binaryDirectory, { recursive: true })]);
  }

  const address = await readListeningAddress(server.stderr).catch(async (error: unknown) => {
    await stop();
    throw error;
  });

  return {
    apiUrl: `http://${address}`,
    readSignInCode(emailAddress) {
      const message = mailCatcher.messages.find(({ recipients }) =>
        recipients.includes(emailAddress),
      );
      const code = message?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${emailAddress}`);
      return code;
    },
    stop,
  };
}
