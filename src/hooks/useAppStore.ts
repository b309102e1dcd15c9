import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Platform } from '../platform/platform';
import type { AppState } from '../store/appState';
import type { AppActions, AppStore } from '../store/appStore';
import type { Queries } from '../store/queries';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppStore().state, selector);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}

export function usePlatform(): Platform {
  return useAppStore().platform;
}

/**
 * The result changes identity after every write and clock tick, so read through a memo:
 * `useMemo(() => queries.listDoses(date, null), [queries, date])`.
 */
export function useQueries(): Queries {
  const queries = useAppState((state) => state.queries);
  if (!queries) throw new Error('useQueries requires the store status "ready"');
  return queries;
}
