import {
  expandBounds,
  getLongestSide,
  intersectsBounds,
  mergeBounds,
  type Bounds,
} from '../../../app/domain/geometry/bounds';
import type {
  CountryMetadata,
  OutlineMetadata,
} from '../../../app/domain/geometry/outline';
import {UNITS_PER_DEGREE} from '../../../app/domain/geometry/projection';
import {getRingBounds} from '../../../app/domain/geometry/ring';
import {findLabelBox} from './labelBox';
import {measureRingArea, type Shape} from './shapes';

/** A country gets a dot if its main polygon is smaller than this, in square world units. */
const MAX_DOT_AREA = 0.62 * UNITS_PER_DEGREE ** 2;
/** The dot disappears when the main polygon is as large as a square with this side, in points. */
const MIN_TAPPABLE_SIDE = 12;

// Regions appear when the country and its average region measure this many points,
// and never at the resolution that the map opens at.
const MIN_COUNTRY_SIDE = 250;
const MIN_REGION_SIDE = 16;
const MAX_REGION_RESOLUTION = 400;

/** Polygons with at least this fraction of the main polygon's area can extend the frame. */
const MIN_FRAME_AREA_FRACTION = 0.01;
/** The widest gap that the frame spans, as a fraction of its longest side so far. */
const MAX_FRAME_GAP_FRACTION = 0.55;
/** Alaska and Russia's Arctic islands are near enough to extend the frame, and would dominate it. */
const MAIN_POLYGON_ONLY_COUNTRIES: readonly string[] = ['US', 'RU'];

function sortByArea(shape: Shape): Shape {
  return shape
    .map(polygon => ({polygon, area: measureRingArea(polygon[0])}))
    .sort((first, second) => second.area - first.area)
    .map(({polygon}) => polygon);
}

export function describeOutline(id: string, shape: Shape): OutlineMetadata {
  if (shape.length === 0) {
    throw new Error(`Outline ${id} has no polygon`);
  }
  return {
    id,
    bounds: mergeBounds(shape.map(([exterior]) => getRingBounds(exterior))),
    labelBox: findLabelBox(sortByArea(shape)[0]),
  };
}

export function describeCountry(
  iso2: string,
  shape: Shape,
  regionCount: number,
): CountryMetadata {
  const metadata = describeOutline(iso2, shape);
  const exteriors = sortByArea(shape).map(([exterior]) => exterior);
  const areas = exteriors.map(measureRingArea);
  const [mainArea] = areas;
  const frame = MAIN_POLYGON_ONLY_COUNTRIES.includes(iso2)
    ? getRingBounds(exteriors[0])
    : extendFrame(
        exteriors
          .filter(
            (_, index) => areas[index] >= mainArea * MIN_FRAME_AREA_FRACTION,
          )
          .map(getRingBounds),
      );
  const totalArea = areas.reduce((sum, area) => sum + area);
  return {
    ...metadata,
    frame,
    dotResolution:
      mainArea < MAX_DOT_AREA ? Math.sqrt(mainArea) / MIN_TAPPABLE_SIDE : null,
    regionResolution:
      regionCount > 0
        ? Math.min(
            MAX_REGION_RESOLUTION,
            getLongestSide(frame) / MIN_COUNTRY_SIDE,
            Math.sqrt(totalArea / regionCount) / MIN_REGION_SIDE,
          )
        : null,
  };
}

/** Extends the first of `boundsList` by the others that are near it, until none is. */
function extendFrame([frame, ...others]: Bounds[]): Bounds {
  const maxGap = Math.max(
    getLongestSide(frame) * MAX_FRAME_GAP_FRACTION,
    UNITS_PER_DEGREE,
  );
  const searchBounds = expandBounds(frame, maxGap);
  const nearBounds = others.filter(bounds =>
    intersectsBounds(bounds, searchBounds),
  );
  if (nearBounds.length === 0) {
    return frame;
  }
  const distantBounds = others.filter(bounds => !nearBounds.includes(bounds));
  return extendFrame([mergeBounds([frame, ...nearBounds]), ...distantBounds]);
}
