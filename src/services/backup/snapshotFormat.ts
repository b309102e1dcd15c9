import { z } from 'zod/v3';

import {
  COLOR_SCHEMES,
  FOLLOW_UP_MINUTES,
  HOUR_CYCLES,
  TEXT_SIZES,
  WEEK_STARTS,
  type Settings,
} from '../../domain/settings';

/** Raise it with any change to `SNAPSHOT_TABLES` or the settings. See docs/backup.md. */
export const SNAPSHOT_SCHEMA_VERSION = 1;

export type SnapshotSettings = Omit<Settings, 'hasCompletedOnboarding'>;

const settingsSchema: z.ZodType<SnapshotSettings> = z.object({
  colorScheme: z.enum(COLOR_SCHEMES),
  hourCycle: z.enum(HOUR_CYCLES),
  weekStart: z.enum(WEEK_STARTS),
  textSize: z.enum(TEXT_SIZES),
  privateReminders: z.boolean(),
  followUpMinutes: z.custom<Settings['followUpMinutes']>(
    (value) => value === null || FOLLOW_UP_MINUTES.includes(value),
  ),
});

/** A snapshot's `data`. `validateSnapshot` checks the rows, which zod would copy. */
export const snapshotDataSchema = z.object({
  settings: settingsSchema,
  tables: z.record(
    z.object({ columns: z.array(z.string()), rows: z.custom<unknown[]>(Array.isArray) }),
  ),
});
