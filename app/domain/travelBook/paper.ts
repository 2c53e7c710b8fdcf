/** All lengths in a travel book are in points. */
export interface Paper {
  id: 'a4' | 'letter';
  width: number;
  height: number;
}

export const A4_PAPER: Paper = {id: 'a4', width: 595, height: 842};
export const LETTER_PAPER: Paper = {id: 'letter', width: 612, height: 792};

/** The regions whose `paperSize` is US-Letter in CLDR's measurement data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export function selectPaper(regionCode: string): Paper {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER_PAPER : A4_PAPER;
}
