import {isVisited, type MarkMap} from './marks';
import type {UnescoSite} from './places';

/** Returns the first visited country of `site`, which may be transboundary, or else its first country. */
export function selectSiteCountry(
  {countryIso2s}: UnescoSite,
  countryMarks: MarkMap,
): string {
  return (
    countryIso2s.find(iso2 => isVisited(countryMarks.get(iso2)?.status)) ??
    countryIso2s[0]
  );
}
