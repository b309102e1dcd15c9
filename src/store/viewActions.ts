import type { Settings } from '../domain/settings';
import { saveSettings } from '../services/saveSettings';
import type { Snackbar } from './appState';
import type { StoreCore, WriteResult } from './storeCore';

export interface ViewActions {
  updateSettings(changes: Partial<Settings>): WriteResult;
  setCategoryFilter(categoryId: string | null): void;
  showSnackbar(snackbar: Snackbar): void;
  hideSnackbar(): void;
  clearNavigationRequest(): void;
}

export function createViewActions({ state, commit }: StoreCore): ViewActions {
  return {
    updateSettings: (changes) => commit((context) => saveSettings(context, changes)),
    setCategoryFilter: (categoryFilter) => state.setState({ categoryFilter }),
    showSnackbar: (snackbar) => state.setState({ snackbar }),
    hideSnackbar: () => state.setState({ snackbar: null }),
    clearNavigationRequest: () => state.setState({ navigationRequest: null }),
  };
}
