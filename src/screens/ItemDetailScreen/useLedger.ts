import { useMemo, useState } from 'react';

import type { Item } from '../../domain/item';
import type { LedgerEntry } from '../../domain/stockEvent';
import { useQueries } from '../../hooks/useAppStore';

interface Ledger {
  /** Newest first. */
  entries: LedgerEntry[];
  loadNextPage(): void;
}

/** Reads the loaded pages again after every write, which keeps the balances and the scroll position. */
export function useLedger(item: Item): Ledger {
  const queries = useQueries();
  const [pageCount, setPageCount] = useState(1);

  const { entries, hasMore } = useMemo(() => {
    let page = queries.getLedgerPage(item, null);
    const loadedEntries = [...page.entries];
    for (let index = 1; index < pageCount && page.nextCursor; index += 1) {
      page = queries.getLedgerPage(item, page.nextCursor);
      loadedEntries.push(...page.entries);
    }
    return { entries: loadedEntries, hasMore: page.nextCursor !== null };
  }, [queries, item, pageCount]);

  return {
    entries,
    loadNextPage() {
      if (hasMore) setPageCount(pageCount + 1);
    },
  };
}
