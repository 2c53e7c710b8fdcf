import type {TFunction} from 'i18next';

import type {Country} from '../../domain/places';

/** Returns the continent, and for a territory its kind too: "North America · Territory". */
export function describeCountry(
  {continent, isSovereign, isDisputed}: Country,
  t: TFunction,
): string {
  const continentName = t(
    continent ? `continents.${continent}` : 'places.antarctic',
  );
  if (isSovereign) {
    return continentName;
  }
  return `${continentName} · ${t(isDisputed ? 'places.disputedTerritory' : 'places.territory')}`;
}
