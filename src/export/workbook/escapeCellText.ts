/**
 * Characters that XML cannot carry or would normalize, lone surrogates, and an underscore that
 * could be read as the start of an escape.
 */
const UNSAFE_CHARACTER = /[\0-\x08\x0B-\x1F\x7F\uD800-\uDFFF\uFFFE\uFFFF]|_(?=x[\dA-F])/giu;

/**
 * Encodes text with the `_xHHHH_` escapes of ECMA-376 (ST_Xstring). exceljs does not: it drops control
 * characters, and a literal `_x0041_` would be read back as "A".
 */
export function escapeCellText(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}
