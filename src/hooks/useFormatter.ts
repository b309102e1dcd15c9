import { useMemo } from 'react';

import { createFormatter, type Formatter } from '../i18n/formatter';
import { useAppState } from './useAppStore';

export function useFormatter(): Formatter {
  const regionalFormat = useAppState((state) => state.regionalFormat);
  return useMemo(() => createFormatter(regionalFormat), [regionalFormat]);
}
