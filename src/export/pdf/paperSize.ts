/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(languageTag: string): 'a4' | 'letter' {
  const isLetter = languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag));
  return isLetter ? 'letter' : 'a4';
}
