import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  DETAIL_LEVELS,
  type DetailLevel,
  type EncodedPolygon,
  type RegionMetadata,
} from '../../../app/domain/geometry/outline';
import {projectCoordinates} from '../../../app/domain/geometry/projection';
import {
  containsPoint,
  getRingBounds,
  measureEdgeDistance,
} from '../../../app/domain/geometry/ring';
import {encodeRing} from '../../../app/domain/geometry/ringEncoding';
import type {Coordinates} from '../../../app/domain/places';
import {REGION_TYPE_CORRECTIONS} from './corrections';
import {assignDivisions, type Division} from './divisions';
import {describeCountry, describeOutline} from './metadata';
import {buildRegionNames} from './regionNames';
import {getCountryRegionType, getExceptionalRegionType} from './regionTypes';
import {mergeDivisions, simplifyGeometries, type Shape} from './shapes';
import {readSourceFeatures} from './sourceFeatures';

/** Each disputed territory that GeoNames has no code for, with the country that it files its cities under. */
const PARENT_BY_USER_ASSIGNED_ISO2 = {XA: 'GE', XC: 'CY', XS: 'SO'} as const;

type UserAssignedIso2 = keyof typeof PARENT_BY_USER_ASSIGNED_ISO2;

/** How far a coastal city may lie outside its outline, in world units (about 10 km). */
const COAST_TOLERANCE = 250;
/** A city this near the border stays with the parent country. Nicosia lies on it. */
const BORDER_TOLERANCE = 50;

export interface OutlineBuildResult {
  countryIso2s: string[];
  countryIso2sWithRegions: ReadonlySet<string>;
  findUserAssignedIso2(coordinates: Coordinates): UserAssignedIso2 | undefined;
}

/** Writes the outlines, their metadata and the region names to `<outputDirectory>/outlines`. */
export function buildOutlines(outputDirectory: string): OutlineBuildResult {
  const divisions = assignDivisions(readSourceFeatures());
  const divisionsByCountry = groupDivisions(divisions, 'countryIso2');
  const divisionsByRegion = groupDivisions(divisions, 'regionId');
  const shapes = buildShapes(divisionsByCountry, divisionsByRegion);
  const regions = describeRegions(divisionsByRegion, shapes.fine);
  const countryIso2s = [...divisionsByCountry.keys()];
  const countries = countryIso2s.map(iso2 =>
    describeCountry(iso2, shapes.fine[iso2], regions[iso2]?.length ?? 0),
  );

  const directory = path.join(outputDirectory, 'outlines');
  mkdirSync(directory, {recursive: true});
  const writeJson = (name: string, value: unknown): void =>
    writeFileSync(path.join(directory, `${name}.json`), JSON.stringify(value));
  writeJson('countries', countries);
  writeJson('regions', regions);
  writeJson('regionNames', buildRegionNames(divisionsByRegion));
  writeJson('hascCodes', indexHascCodes(divisions));
  for (const level of DETAIL_LEVELS) {
    writeJson(level, encodeShapes(shapes[level]));
  }

  return {
    countryIso2s,
    countryIso2sWithRegions: new Set(Object.keys(regions)),
    findUserAssignedIso2: coordinates =>
      findUserAssignedIso2(shapes.fine, coordinates),
  };
}

/** Groups `divisions` by their non-null values of `key`, in alphabetical order. */
function groupDivisions(
  divisions: readonly Division[],
  key: 'countryIso2' | 'regionId',
): Map<string, Division[]> {
  const ids = new Set(divisions.flatMap(division => division[key] ?? []));
  return new Map(
    [...ids]
      .sort()
      .map(id => [id, divisions.filter(division => division[key] === id)]),
  );
}

function buildShapes(
  divisionsByCountry: ReadonlyMap<string, Division[]>,
  divisionsByRegion: ReadonlyMap<string, Division[]>,
): Record<DetailLevel, Record<string, Shape>> {
  const countries = mergeDivisions(divisionsByCountry);
  const countriesAndRegions = {
    ...countries,
    ...mergeDivisions(divisionsByRegion),
  };
  return {
    world: simplifyGeometries(countries, {
      minTriangleArea: 550_000,
      keepsIslands: false,
    }),
    medium: simplifyGeometries(countriesAndRegions, {
      minTriangleArea: 30_000,
      keepsIslands: true,
    }),
    fine: simplifyGeometries(countriesAndRegions, {
      minTriangleArea: 400,
      keepsIslands: true,
    }),
  };
}

function describeRegions(
  divisionsByRegion: ReadonlyMap<string, Division[]>,
  shapes: Record<string, Shape>,
): Record<string, RegionMetadata[]> {
  const regionsByCountry: Record<string, RegionMetadata[]> = {};
  for (const [id, [{countryIso2, properties}]] of divisionsByRegion) {
    const type =
      REGION_TYPE_CORRECTIONS[id] ??
      getExceptionalRegionType(properties.type_en) ??
      getCountryRegionType(countryIso2) ??
      'region';
    regionsByCountry[countryIso2] ??= [];
    regionsByCountry[countryIso2].push({
      ...describeOutline(id, shapes[id]),
      type,
    });
  }
  return regionsByCountry;
}

/** Returns the region id of each HASC code that names land in exactly one region. */
function indexHascCodes(
  divisions: readonly Division[],
): Record<string, string> {
  const regionIdsByCode = new Map<string, Set<string>>();
  for (const {properties, regionId} of divisions) {
    if (regionId !== null && properties.code_hasc !== '') {
      const regionIds = regionIdsByCode.get(properties.code_hasc) ?? new Set();
      regionIdsByCode.set(properties.code_hasc, regionIds.add(regionId));
    }
  }
  return Object.fromEntries(
    [...regionIdsByCode]
      .filter(([, regionIds]) => regionIds.size === 1)
      .map(([code, [regionId]]) => [code, regionId]),
  );
}

function encodeShapes(
  shapes: Record<string, Shape>,
): Record<string, EncodedPolygon[]> {
  return Object.fromEntries(
    Object.entries(shapes).map(([id, shape]) => [
      id,
      shape.map(rings => [getRingBounds(rings[0]), ...rings.map(encodeRing)]),
    ]),
  );
}

function findUserAssignedIso2(
  shapes: Record<string, Shape>,
  coordinates: Coordinates,
): UserAssignedIso2 | undefined {
  const point = projectCoordinates(coordinates);
  const measureDistance = (iso2: string): number => {
    const rings = shapes[iso2].flat();
    return containsPoint(rings, point)
      ? 0
      : measureEdgeDistance(rings, point, COAST_TOLERANCE);
  };
  return (['XA', 'XC', 'XS'] as const).find(
    iso2 =>
      measureDistance(iso2) + BORDER_TOLERANCE <
      measureDistance(PARENT_BY_USER_ASSIGNED_ISO2[iso2]),
  );
}
