import { useTranslation } from 'react-i18next';

import type { BackupMetadata } from '../domain/account';
import { toLocalDateTime } from '../domain/timeZone';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

type FormatSummary = (backup: Pick<BackupMetadata, 'createdAt' | 'sizeBytes'>) => string;

/** The returned function gives text such as "Today, 07:00 · 12 KB". */
export function useBackupSummary(): FormatSummary {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.clock.timeZone);

  function formatSize(sizeBytes: number): string {
    const kilobytes = Math.ceil(sizeBytes / 1000);
    if (kilobytes < 1000) return t('account.kilobytes', { size: kilobytes });
    const size = (kilobytes / 1000).toFixed(1).replace('.', formatter.format.decimalSeparator);
    return t('account.megabytes', { size });
  }

  return ({ createdAt, sizeBytes }) => {
    const { date, time } = toLocalDateTime(createdAt, timeZone);
    return t('account.backupSummary', {
      date: formatter.formatRelativeDate(date, today),
      time: formatter.formatTime(time),
      size: formatSize(sizeBytes),
    });
  };
}
