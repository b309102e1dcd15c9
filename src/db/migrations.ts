import type { Database } from '../platform/database';

// Instants are epoch milliseconds, quantities are integer hundredths and booleans are 0 or 1.
const INITIAL_SCHEMA = `
CREATE TABLE items (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  kind TEXT NOT NULL CHECK (kind IN ('medicine', 'supplement')),
  unit TEXT NOT NULL,
  color TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  refillThresholdDays INTEGER NOT NULL CHECK (refillThresholdDays BETWEEN 0 AND 90),
  lowStockQuantity INTEGER CHECK (lowStockQuantity >= 0),
  autoDose INTEGER NOT NULL CHECK (autoDose IN (0, 1)),
  remindersEnabled INTEGER NOT NULL CHECK (remindersEnabled IN (0, 1)),
  instruction TEXT,
  instructionText TEXT,
  notes TEXT,
  sortIndex INTEGER NOT NULL,
  pausedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER
) STRICT;

CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id),
  timeOfDay TEXT NOT NULL CHECK (timeOfDay GLOB '[0-2][0-9]:[0-5][0-9]' AND timeOfDay < '24:00'),
  amount INTEGER NOT NULL CHECK (amount > 0),
  pattern TEXT NOT NULL CHECK (pattern IN ('daily', 'weekdays', 'interval', 'monthly', 'cycle')),
  weekdayMask INTEGER CHECK (weekdayMask BETWEEN 1 AND 127), -- Bit 0 is Sunday.
  intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 365),
  dayOfMonth INTEGER CHECK (dayOfMonth BETWEEN 1 AND 31),
  daysOn INTEGER CHECK (daysOn BETWEEN 1 AND 365),
  daysOff INTEGER CHECK (daysOff BETWEEN 1 AND 365),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
  label TEXT,
  effectiveFrom INTEGER NOT NULL,
  CHECK ((pattern = 'weekdays') = (weekdayMask IS NOT NULL)),
  CHECK ((pattern = 'interval') = (intervalDays IS NOT NULL)),
  CHECK ((pattern = 'monthly') = (dayOfMonth IS NOT NULL)),
  CHECK ((pattern = 'cycle') = (daysOn IS NOT NULL AND daysOff IS NOT NULL))
) STRICT;
CREATE INDEX schedules_by_item ON schedules (itemId);

CREATE TABLE dose_records (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id),
  itemNameSnapshot TEXT NOT NULL,
  unit TEXT NOT NULL,
  scheduleId TEXT, -- No foreign key: a record outlives its schedule.
  localDate TEXT NOT NULL,
  timeOfDay TEXT NOT NULL,
  scheduledAt INTEGER NOT NULL,
  scheduledAmount INTEGER NOT NULL CHECK (scheduledAmount > 0),
  amount INTEGER NOT NULL CHECK (amount > 0),
  status TEXT NOT NULL CHECK (status IN ('taken', 'skipped', 'unmarked')),
  source TEXT CHECK (source IN ('user', 'notification', 'auto')),
  recordedAt INTEGER,
  takenAt INTEGER,
  takenDate TEXT,
  takenTime TEXT,
  autoBlocked INTEGER NOT NULL CHECK (autoBlocked IN (0, 1)),
  autoLogged INTEGER NOT NULL CHECK (autoLogged IN (0, 1)),
  CHECK ((status = 'unmarked') = (source IS NULL))
) STRICT;
CREATE UNIQUE INDEX dose_records_by_occurrence ON dose_records (localDate, scheduleId);
CREATE INDEX dose_records_by_intake ON dose_records (itemId, coalesce(takenAt, scheduledAt))
  WHERE status = 'taken';

CREATE TABLE stock_events (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id),
  at INTEGER NOT NULL,
  delta INTEGER NOT NULL,
  reason TEXT NOT NULL CHECK (reason IN ('dose', 'undo', 'refill', 'adjust', 'initial')),
  doseRecordId TEXT -- No foreign key: an undone early or extra dose loses its record, not its events.
) STRICT;
CREATE INDEX stock_events_by_item ON stock_events (itemId, at);
CREATE INDEX stock_events_refills ON stock_events (itemId, at) WHERE reason = 'refill';

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  color TEXT NOT NULL
) STRICT;

CREATE TABLE item_categories (
  itemId TEXT NOT NULL REFERENCES items (id),
  categoryId TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
  PRIMARY KEY (itemId, categoryId)
) STRICT;

-- An item is armed while lastAlertedAt is NULL or it has no row.
CREATE TABLE refill_alert_states (
  itemId TEXT PRIMARY KEY REFERENCES items (id),
  lastAlertedAt INTEGER,
  scheduledFor INTEGER
) STRICT;

CREATE TABLE snoozes (
  scheduleId TEXT NOT NULL REFERENCES schedules (id) ON DELETE CASCADE,
  localDate TEXT NOT NULL,
  remindAt INTEGER NOT NULL,
  PRIMARY KEY (scheduleId, localDate)
) STRICT;

CREATE TABLE response_receipts (
  responseId TEXT PRIMARY KEY,
  receivedAt INTEGER NOT NULL
) STRICT;

-- Every occurrence before lastDate has been caught up.
CREATE TABLE catch_up_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastDate TEXT NOT NULL CHECK (lastDate IS date(lastDate))
) STRICT;

CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;

CREATE TABLE backup_meta (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  userId TEXT NOT NULL,
  email TEXT NOT NULL,
  isExpired INTEGER NOT NULL CHECK (isExpired IN (0, 1)),
  lastBackupAt INTEGER,
  lastBackupSize INTEGER,
  etag TEXT,
  unconfirmedUploads TEXT NOT NULL CHECK (json_valid(unconfirmedUploads))
) STRICT;
`;

/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Upgrades the schema, one transaction a version, and returns the version found; 0 is a new database. */
export function migrateDatabase(database: Database): number {
  database.execSync('PRAGMA foreign_keys = ON');
  const version =
    database.getFirstSync<{ user_version: number }>('PRAGMA user_version', [])?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${version} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  MIGRATIONS.slice(version).forEach((script, index) => {
    database.withTransactionSync(() => {
      database.execSync(script);
      database.execSync(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
  return version;
}
