import type {
  CountryOutline,
  DetailLevel,
  EncodedPolygon,
  Outline,
  OutlineMetadata,
  Polygon,
} from '../../domain/geometry/outline';
import type {Ring} from '../../domain/geometry/ring';
import {decodeRing} from '../../domain/geometry/ringEncoding';
import {
  loadCountryMetadata,
  loadEncodedPolygons,
  loadRegionMetadata,
} from './outlineAssets';

let countryOutlines: readonly CountryOutline[] | undefined;

/** Returns every country and territory. A polygon is decoded when its rings are first read. */
export function getCountryOutlines(): readonly CountryOutline[] {
  countryOutlines ??= loadCountryMetadata().map(metadata => {
    let regions: readonly Outline[] | undefined;
    return {
      ...metadata,
      ...createOutline(metadata),
      getRegions: () =>
        (regions ??= (loadRegionMetadata()[metadata.id] ?? []).map(
          createOutline,
        )),
    };
  });
  return countryOutlines;
}

export function getCountryOutline(iso2: string): CountryOutline | undefined {
  return getCountryOutlines().find(outline => outline.id === iso2);
}

function createOutline({id, bounds, labelBox}: OutlineMetadata): Outline {
  const polygonsByLevel: Partial<Record<DetailLevel, Polygon[]>> = {};
  return {
    id,
    bounds,
    labelBox,
    getPolygons: level =>
      (polygonsByLevel[level] ??= (loadEncodedPolygons(level)[id] ?? []).map(
        createPolygon,
      )),
  };
}

function createPolygon([bounds, ...encodedRings]: EncodedPolygon): Polygon {
  let rings: Ring[] | undefined;
  return {bounds, getRings: () => (rings ??= encodedRings.map(decodeRing))};
}
