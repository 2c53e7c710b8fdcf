import type {RegionType} from '../places';
import type {Bounds, Point, Size} from './bounds';
import type {Ring} from './ring';

export const DETAIL_LEVELS = ['world', 'medium', 'fine'] as const;

export type DetailLevel = (typeof DETAIL_LEVELS)[number];

/** The centre and size of the space that is available for a label inside the main polygon. */
export interface LabelBox extends Point, Size {}

/** What the build computes for a country or region. All lengths are in world units. */
export interface OutlineMetadata {
  /** A country's `iso2` or a region's `id`. */
  id: string;
  bounds: Bounds;
  labelBox: LabelBox;
}

export interface RegionMetadata extends OutlineMetadata {
  type: RegionType;
}

export interface CountryMetadata extends OutlineMetadata {
  /** The bounds of the main polygon and the land near it, without distant islands. */
  frame: Bounds;
  /** The country is drawn with a dot above this resolution. Null if it never needs one. */
  dotResolution: number | null;
  /** Regions are drawn at and below this resolution. Null if the country has none. */
  regionResolution: number | null;
}

/** The exterior ring comes first in `encodedRings`. */
export type EncodedPolygon = readonly [
  bounds: Bounds,
  ...encodedRings: string[],
];

export interface Polygon {
  bounds: Bounds;
  getRings(): readonly Ring[];
}

export interface Outline extends OutlineMetadata {
  getPolygons(level: DetailLevel): readonly Polygon[];
}

export interface CountryOutline extends Outline, CountryMetadata {
  getRegions(): readonly Outline[];
}

export function selectDetailLevel(resolution: number): DetailLevel {
  if (resolution > 900) {
    return 'world';
  }
  return resolution > 110 ? 'medium' : 'fine';
}

export function hasDot(country: CountryOutline, resolution: number): boolean {
  return country.dotResolution !== null && resolution > country.dotResolution;
}

export function hasVisibleRegions(
  country: CountryOutline,
  resolution: number,
): boolean {
  return (
    country.regionResolution !== null && resolution <= country.regionResolution
  );
}
