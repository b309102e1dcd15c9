import { networkInterfaces } from 'node:os';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { serveInbox, startMailCatcher } from './backend/mailCatcher';
import { createDatabaseIfMissing } from './backend/postgres';
import { buildServerEnvironment } from './backend/serverEnvironment';
import { DEV_PORTS } from './ports';

const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/dosekeep_dev';
const PREVIEW_ORIGIN = `http://localhost:${DEV_PORTS.preview}`;

// Offline mode skips Expo's account and version requests; the app uses no Expo service.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', BROWSER: 'none' };

const METRO_COMMAND: ConcurrentlyCommandInput = {
  name: 'metro',
  command: `expo start --dev-client --port ${DEV_PORTS.metro}`,
  env: EXPO_ENVIRONMENT,
};

const PREVIEW_COMMAND: ConcurrentlyCommandInput = {
  name: 'preview',
  command: `expo start dev --web --port ${DEV_PORTS.preview}`,
  env: EXPO_ENVIRONMENT,
};

const SERVER_COMMAND: ConcurrentlyCommandInput = {
  name: 'server',
  command: 'go -C server run ./cmd/server',
  env: buildServerEnvironment({
    databaseUrl: DEV_DATABASE_URL,
    // Every interface, so that a phone on the same network reaches the server.
    httpAddress: `:${DEV_PORTS.api}`,
    smtpPort: DEV_PORTS.smtp,
    previewOrigin: PREVIEW_ORIGIN,
  }),
};

async function prepareDatabase(): Promise<boolean> {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
    return true;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(
      `PostgreSQL is unavailable (${message || code}), so the app runs without its server. ` +
        'Set DATABASE_URL=postgres://user:password@localhost:5432/dosekeep_dev',
    );
    return false;
  }
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

async function startDevelopment(): Promise<void> {
  const hasDatabase = await prepareDatabase();
  const mailCatcher = await startMailCatcher(DEV_PORTS.smtp);
  serveInbox(mailCatcher.messages, DEV_PORTS.inbox, PREVIEW_ORIGIN);

  console.log(`
  Browser preview   ${PREVIEW_ORIGIN}
  Metro for phones  http://${getLanAddress()}:${DEV_PORTS.metro}
  API server        ${hasDatabase ? `http://localhost:${DEV_PORTS.api}` : 'not started'}
  Mail inbox        http://localhost:${DEV_PORTS.inbox}

  Ctrl-C stops everything.
`);

  const commands = [PREVIEW_COMMAND, METRO_COMMAND, ...(hasDatabase ? [SERVER_COMMAND] : [])];
  await concurrently(commands, { prefixColors: 'auto' }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

void startDevelopment();
