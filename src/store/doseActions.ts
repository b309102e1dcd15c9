import type { DoseAction, Intake } from '../domain/doseTransition';
import type { SnoozeMinutes } from '../domain/reminderCandidates';
import { logExtraDose, recordDoses, snoozeDose } from '../services/recordDose';
import type { StoreCore, WriteResult } from './storeCore';

export interface DoseActions {
  /** Applies `action` to all the doses in one transaction. */
  recordDoses(doseIds: readonly string[], action: DoseAction): WriteResult;
  /** Marks the dose taken with this amount and time. The time must not be in the future. */
  correctDose(doseId: string, intake: Intake): WriteResult;
  /** The result is the new dose's id. The time must not be in the future. */
  logExtraDose(itemId: string, intake: Intake): WriteResult<string>;
  snoozeDose(doseId: string, minutes: SnoozeMinutes): WriteResult;
}

export function createDoseActions({ commit }: StoreCore): DoseActions {
  return {
    recordDoses: (doseIds, action) => commit((context) => recordDoses(context, doseIds, action)),
    correctDose: (doseId, intake) => commit((context) => recordDoses(context, [doseId], intake)),
    logExtraDose: (itemId, intake) => commit((context) => logExtraDose(context, itemId, intake)),
    snoozeDose: (doseId, minutes) => commit((context) => snoozeDose(context, doseId, minutes)),
  };
}
