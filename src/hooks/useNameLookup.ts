import { useEffect, useState } from 'react';

import type { RequestResult } from '../store/requestResult';
import { useActions } from './useAppStore';

const DEBOUNCE_MS = 250;

interface NameLookup {
  isSearching: boolean;
  /** The latest answer. While `isSearching`, it belongs to an earlier query. */
  result: RequestResult<string[]> | null;
  retry(): void;
}

/** Searches once typing pauses. An empty `query` sends nothing. */
export function useNameLookup(query: string): NameLookup {
  const { lookUpNames } = useActions();
  const [answer, setAnswer] = useState<{ query: string; result: RequestResult<string[]> } | null>(
    null,
  );
  const isSearching = query !== '' && answer?.query !== query;

  useEffect(() => {
    if (!isSearching) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await lookUpNames(query, controller.signal);
      if (!controller.signal.aborted) setAnswer({ query, result });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isSearching, query, lookUpNames]);

  return { isSearching, result: answer?.result ?? null, retry: () => setAnswer(null) };
}
