import type { Dose } from '../../domain/dose';

/** Fewer cards than this leave room for the dose that is due under them. */
const MIN_EARLIER_DOSE_COUNT = 3;

/**
 * Returns the doses of the day's first times that are all answered and precede a due dose, or none if
 * they are few. `dayDoses` must be ordered by time of day.
 */
export function listEarlierDoses(dayDoses: readonly Dose[]): Dose[] {
  const latestDueTime = dayDoses
    .filter(({ isDue, isExtra }) => isDue && !isExtra)
    .at(-1)?.timeOfDay;
  if (!latestDueTime) return [];
  const firstUnmarkedTime =
    dayDoses.find(({ status }) => status === 'unmarked')?.timeOfDay ?? latestDueTime;
  const earlierDoses = dayDoses.filter(
    ({ timeOfDay }) => timeOfDay < latestDueTime && timeOfDay < firstUnmarkedTime,
  );
  return earlierDoses.length >= MIN_EARLIER_DOSE_COUNT ? earlierDoses : [];
}
