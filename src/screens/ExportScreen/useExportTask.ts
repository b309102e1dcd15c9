import { useEffect, useRef, useState } from 'react';

import type { ExportRequest } from '../../domain/exportRequest';
import { useActions } from '../../hooks/useAppStore';

interface ExportTask {
  /** From 0 to 1, or `null` while no export runs. */
  progress: number | null;
  hasFailed: boolean;
  start(request: ExportRequest): Promise<void>;
}

/** Runs one export at a time. Unmounting aborts it, so no share sheet opens over another screen. */
export function useExportTask(): ExportTask {
  const { exportRecords } = useActions();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function start(request: ExportRequest): Promise<void> {
    if (controller.current) return;
    controller.current = new AbortController();
    setHasFailed(false);
    setProgress(0);
    const { signal } = controller.current;
    const result = await exportRecords(request, { signal, onProgress: setProgress });
    controller.current = null;
    setProgress(null);
    // A refusal needs no message here: the live record count shows it.
    setHasFailed(result === 'failed');
  }

  return { progress, hasFailed, start };
}
