import type { TransferOptions, TransferProgress } from '../../domain/account';
import { RequestError } from '../../domain/requestError';

type Stage = TransferProgress['stage'];

/** The part of the progress bar that each stage fills. */
const STAGE_RANGES: Record<Stage, { start: number; end: number }> = {
  connecting: { start: 0.03, end: 0.1 },
  preparing: { start: 0.1, end: 0.2 },
  uploading: { start: 0.2, end: 1 },
  downloading: { start: 0.1, end: 0.5 },
  validating: { start: 0.5, end: 0.85 },
  restoring: { start: 0.85, end: 1 },
};

export function reportProgress(options: TransferOptions, stage: Stage, stageFraction = 0): void {
  const { start, end } = STAGE_RANGES[stage];
  options.onProgress?.({ stage, fraction: start + (end - start) * Math.min(stageFraction, 1) });
}

/** Lets the UI draw the progress and handle Cancel before the next synchronous step. */
export async function yieldToUi(
  options: TransferOptions,
  stage: Stage,
  stageFraction = 0,
): Promise<void> {
  reportProgress(options, stage, stageFraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (options.signal?.aborted) throw new RequestError('cancelled', `Cancelled at stage ${stage}`);
}
