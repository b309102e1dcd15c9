import { useMemo } from 'react';

import type { AccountLink } from '../domain/account';
import { useQueries } from './useAppStore';

export function useAccountLink(): AccountLink | null {
  const queries = useQueries();
  return useMemo(() => queries.getAccountLink(), [queries]);
}
