import type {Position} from 'geojson';
import {
  COUNTRY_BY_MAP_UNIT,
  COUNTRY_BY_SUBDIVISION,
  OMITTED_MAP_UNITS,
  REGION_BY_FEATURE,
  REGION_BY_GROUP,
  REGION_BY_SUBDIVISION,
  WESTERN_SAHARA_CUTS,
} from './corrections';
import {getCountryRegionType} from './regionTypes';
import type {SourceFeature, SourceProperties} from './sourceFeatures';

/** A source feature with the country and region that it belongs to. */
export interface Division extends SourceFeature {
  countryIso2: string;
  /** Null in a country without regions, and for islets that belong to no region. */
  regionId: string | null;
}

export function assignDivisions(
  features: readonly SourceFeature[],
): Division[] {
  return features
    .filter(({properties}) => !OMITTED_MAP_UNITS.includes(properties.gu_a3))
    .map(feature => {
      const countryIso2 = getCountryIso2(feature.properties);
      const regionId = getRegionId(feature.properties, countryIso2);
      return {...feature, countryIso2, regionId};
    })
    .flatMap(splitWesternSahara);
}

function getCountryIso2(properties: SourceProperties): string {
  return (
    COUNTRY_BY_SUBDIVISION[properties.iso_3166_2] ??
    COUNTRY_BY_MAP_UNIT[properties.gu_a3] ??
    properties.iso_a2
  );
}

function getRegionId(
  properties: SourceProperties,
  countryIso2: string,
): string | null {
  if (!getCountryRegionType(countryIso2)) {
    return null;
  }
  const regionId =
    REGION_BY_FEATURE[properties.adm1_code] ??
    REGION_BY_SUBDIVISION[properties.iso_3166_2] ??
    getGroupId(properties, countryIso2) ??
    properties.iso_3166_2;
  return new RegExp(`^${countryIso2}-[A-Z0-9]+$`).test(regionId)
    ? regionId
    : null;
}

/** Returns the id of the enclosing region in the countries whose source features are one level too low. */
function getGroupId(
  {gu_a3, region_cod}: SourceProperties,
  countryIso2: string,
): string | undefined {
  switch (countryIso2) {
    case 'ES':
    case 'FR':
    case 'IT':
      return REGION_BY_GROUP[region_cod] ?? region_cod.replace('.', '-');
    case 'GB':
      return REGION_BY_GROUP[gu_a3];
    default:
      return undefined;
  }
}

function splitWesternSahara(division: Division): Division[] {
  const cut = WESTERN_SAHARA_CUTS[division.properties.iso_3166_2];
  if (!cut) {
    return [division];
  }
  const [[ring]] = division.polygons;
  const [start, end] = cut
    .map(position => findNearestIndex(ring, position))
    .sort((first, second) => first - second);
  const [southRing, northRing] = [
    [...ring.slice(start, end + 1), ring[start]],
    [...ring.slice(0, start + 1), ...ring.slice(end)],
  ].sort((first, second) => getMinLatitude(first) - getMinLatitude(second));
  return [
    {...division, polygons: [[northRing]]},
    {...division, polygons: [[southRing]], countryIso2: 'EH'},
  ];
}

function findNearestIndex(ring: Position[], [lon, lat]: Position): number {
  const distances = ring.map(([x, y]) => Math.hypot(x - lon, y - lat));
  return distances.indexOf(Math.min(...distances));
}

function getMinLatitude(ring: Position[]): number {
  return Math.min(...ring.map(([, lat]) => lat));
}
