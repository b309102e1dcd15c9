import { selectSettings } from '../../db/settings';
import { selectJsonPages } from '../../db/snapshotRows';
import { SNAPSHOT_TABLES } from '../../db/snapshotTables';
import type { Instant } from '../../domain/time';
import type { ReadContext } from '../context';
import { SNAPSHOT_SCHEMA_VERSION } from './snapshotFormat';

export interface SerializedSnapshot {
  json: string;
  createdAt: Instant;
  sizeBytes: number;
}

/** SQLite writes the rows' JSON, so no row becomes a JavaScript object. Call it in a transaction. */
export function serializeSnapshot({ database, clock }: ReadContext): SerializedSnapshot {
  const { hasCompletedOnboarding: _hasCompletedOnboarding, ...settings } = selectSettings(database);
  const parts = [
    `{"schemaVersion":${SNAPSHOT_SCHEMA_VERSION},`,
    `"createdAt":"${new Date(clock.now).toISOString()}",`,
    `"data":{"settings":${JSON.stringify(settings)},"tables":{`,
  ];
  SNAPSHOT_TABLES.forEach((table, tableIndex) => {
    const columns = JSON.stringify(Object.keys(table.columns));
    parts.push(tableIndex > 0 ? ',' : '', `"${table.name}":{"columns":${columns},"rows":[`);
    [...selectJsonPages(database, table)].forEach((page, pageIndex) => {
      parts.push(pageIndex > 0 ? ',' : '', page);
    });
    parts.push(']}');
  });
  parts.push('}}}');

  const encoder = new TextEncoder();
  return {
    json: parts.join(''),
    createdAt: clock.now,
    sizeBytes: parts.reduce((total, part) => total + encoder.encode(part).length, 0),
  };
}
