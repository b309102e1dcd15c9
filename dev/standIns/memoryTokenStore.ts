import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenStore } from '../../src/platform/platform';

interface TokenState {
  token: string | null;
  /** Makes `read` reject, as the keychain of a locked iPhone does. */
  isLocked: boolean;
}

export interface MemoryTokenStore extends TokenStore {
  state: StoreApi<TokenState>;
}

export function createMemoryTokenStore(initialToken: string | null = null): MemoryTokenStore {
  const state = createStore<TokenState>(() => ({ token: initialToken, isLocked: false }));
  return {
    state,
    async read() {
      const { token, isLocked } = state.getState();
      if (isLocked) throw new Error('The keychain is locked');
      return token;
    },
    write: async (token) => state.setState({ token }),
    clear: async () => state.setState({ token: null }),
  };
}
