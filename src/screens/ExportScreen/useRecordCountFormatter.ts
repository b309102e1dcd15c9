import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppStore';

/** Returns a function that gives "1,240 records", grouped as the phone's region groups digits. */
export function useRecordCountFormatter(): (recordCount: number) => string {
  const { t } = useTranslation();
  const languageTag = useAppState((state) => state.regionalFormat.languageTag);
  return (count) =>
    t('exportScreen.recordCount', { count, formattedCount: count.toLocaleString(languageTag) });
}
