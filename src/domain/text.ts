/** Orders by UTF-16 code unit, which is chronological for `LocalDate` and `TimeOfDay` values. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
