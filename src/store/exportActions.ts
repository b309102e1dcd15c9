import type { ExportRefusal, ExportRequest } from '../domain/exportRequest';
import { exportRecords, type ExportOptions } from '../services/exportRecords';
import { readOverview } from '../services/queries/overview';
import type { StoreCore } from './storeCore';

export type ExportResult = 'shared' | ExportRefusal | 'aborted' | 'failed';

export interface ExportActions {
  /** Runs catch-up, builds the file and opens the share sheet. Never rejects. */
  exportRecords(request: ExportRequest, options?: ExportOptions): Promise<ExportResult>;
}

export function createExportActions({ commit, platform }: StoreCore): ExportActions {
  return {
    async exportRecords(request, options = {}) {
      const overview = commit(({ database, clock }) => readOverview(database, clock));
      if (!overview.ok) return 'failed';
      try {
        return await exportRecords(overview.value, platform, request, options);
      } catch (error) {
        if (options.signal?.aborted) return 'aborted';
        console.error('Export failed', error);
        return 'failed';
      }
    },
  };
}
