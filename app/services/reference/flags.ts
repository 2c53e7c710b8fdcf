/** Returns the flag as an SVG document with a 3:2 `viewBox`. */
export function getFlagSvg(iso2: string): string | undefined {
  const flags: Record<
    string,
    string | undefined
  > = require('../../../assets/generated/flags.json');
  return flags[iso2];
}
