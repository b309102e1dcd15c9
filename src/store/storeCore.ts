import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient } from '../api/apiClient';
import { DEFAULT_SETTINGS, resolveRegionalFormat } from '../domain/settings';
import { getToday } from '../domain/timeZone';
import { i18n } from '../i18n/i18n';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import type { WriteContext } from '../services/context';
import { clearPreviousInstallation, openDatabase } from '../services/openDatabase';
import { readOverview } from '../services/queries/overview';
import { runWrite } from '../services/transaction';
import type { AppState } from './appState';
import { createQueries } from './queries';
import { createReminderQueue, type ReminderQueue } from './reminderQueue';

export type WriteResult<Value = void> = { ok: true; value: Value } | { ok: false };

/** What the action modules share. */
export interface StoreCore {
  state: StoreApi<AppState>;
  platform: Platform;
  api: ApiClient;
  reminders: ReminderQueue;
  /** Opens and migrates the database on first use. Throws if that fails. */
  getDatabase(): Database;
  /** Reloads the state from the database and the clock, or sets `status` to `failed`. */
  refresh(): void;
  /**
   * Commits `write` after catch-up, refreshes the state and queues a reminder sync. On failure nothing
   * is stored and a snackbar says so.
   */
  commit<Value>(write: (context: WriteContext) => Value): WriteResult<Value>;
}

function createInitialState(platform: Platform): AppState {
  const clock = platform.clock.read();
  return {
    status: 'loading',
    clock,
    today: getToday(clock),
    settings: DEFAULT_SETTINGS,
    regionalFormat: platform.readRegionalFormat(),
    items: [],
    categories: [],
    queries: null,
    categoryFilter: null,
    permissions: null,
    reminderCoverage: null,
    hasReminderError: false,
    snackbar: null,
    navigationRequest: null,
  };
}

/** Keeps the previous reference for an equal value, so that its subscribers do not re-render. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

export function createStoreCore(platform: Platform): StoreCore {
  const state = createStore<AppState>(() => createInitialState(platform));
  const reminders = createReminderQueue(state, platform, getDatabase);
  let connection: Database | null = null;

  function getDatabase(): Database {
    if (!connection) {
      const { database, isNew } = openDatabase(platform);
      connection = database;
      if (isNew) void reminders.enqueue(() => clearPreviousInstallation(platform));
    }
    return connection;
  }

  function loadState(): void {
    const overview = readOverview(getDatabase(), platform.clock.read());
    const { clock, today, settings, items, categories } = overview;
    state.setState((previous) => ({
      status: 'ready',
      clock,
      today,
      settings: reuseIfEqual(previous.settings, settings),
      regionalFormat: reuseIfEqual(
        previous.regionalFormat,
        resolveRegionalFormat(platform.readRegionalFormat(), settings),
      ),
      items: reuseIfEqual(previous.items, items),
      categories: reuseIfEqual(previous.categories, categories),
      categoryFilter: categories.find(({ id }) => id === previous.categoryFilter)?.id ?? null,
      queries: createQueries(overview),
    }));
  }

  function refresh(): void {
    try {
      loadState();
    } catch (error) {
      console.error('Reading the database failed', error);
      state.setState({ status: 'failed' });
    }
  }

  function commit<Value>(write: (context: WriteContext) => Value): WriteResult<Value> {
    let value: Value;
    try {
      value = runWrite(getDatabase(), platform, write);
    } catch (error) {
      console.error('Write transaction failed', error);
      state.setState({ snackbar: { message: i18n.t('common.saveFailed') } });
      return { ok: false };
    }
    refresh();
    void reminders.sync('changes');
    return { ok: true, value };
  }

  return {
    state,
    platform,
    api: createApiClient(platform.api),
    reminders,
    getDatabase,
    refresh,
    commit,
  };
}
