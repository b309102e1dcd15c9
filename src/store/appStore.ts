import type { StoreApi } from 'zustand/vanilla';

import type { Platform } from '../platform/platform';
import { createAccountActions, type AccountActions } from './accountActions';
import type { AppState } from './appState';
import { createDoseActions, type DoseActions } from './doseActions';
import { createExportActions, type ExportActions } from './exportActions';
import { createItemActions, type ItemActions } from './itemActions';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createLookupActions, type LookupActions } from './lookupActions';
import { createReminderActions, type ReminderActions } from './reminderActions';
import { createStoreCore } from './storeCore';
import { createViewActions, type ViewActions } from './viewActions';

export type AppActions = AccountActions &
  DoseActions &
  ExportActions &
  ItemActions &
  LifecycleActions &
  LookupActions &
  ReminderActions &
  ViewActions;

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
  platform: Platform;
}

/** Registers the notification response handler at once, so it also works without a mounted `App`. */
export function createAppStore(platform: Platform): AppStore {
  const core = createStoreCore(platform);
  return {
    state: core.state,
    platform,
    actions: {
      ...createAccountActions(core),
      ...createDoseActions(core),
      ...createExportActions(core),
      ...createItemActions(core),
      ...createLifecycleActions(core),
      ...createLookupActions(core),
      ...createReminderActions(core),
      ...createViewActions(core),
    },
  };
}
