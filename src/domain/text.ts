/** Orders by UTF-16 code unit, which is chronological for `LocalDate` and `TimeOfDay` values. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Number pads in Arabic and Persian regions type their own digits and decimal separator. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.');
}

/** Joins the parts that are present into one detail line. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
