import { toRequestResult, type RequestResult } from './requestResult';
import type { StoreCore } from './storeCore';

export const MAX_LOOKUP_QUERY_LENGTH = 80;

export interface LookupActions {
  /** `query` must have 1 to `MAX_LOOKUP_QUERY_LENGTH` characters. Needs no account. */
  lookUpNames(query: string, signal?: AbortSignal): Promise<RequestResult<string[]>>;
}

export function createLookupActions({ api }: StoreCore): LookupActions {
  return {
    lookUpNames: (query, signal) =>
      toRequestResult(async () => (await api.searchDrugs(query, signal)).map(({ name }) => name)),
  };
}
