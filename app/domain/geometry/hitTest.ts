import type {PlaceReference} from '../userData';
import {createBounds, intersectsBounds, type Point} from './bounds';
import {clamp} from './camera';
import {
  hasDot,
  hasVisibleRegions,
  selectDetailLevel,
  type CountryOutline,
  type DetailLevel,
  type Outline,
} from './outline';
import {containsPoint, measureEdgeDistance} from './ring';

/** A tap on water selects the nearest land or dot within this many points. */
const FINGER_RADIUS = 22;

export interface MapHit extends PlaceReference {
  kind: 'country' | 'region';
  countryIso2: string;
}

export interface HitTestOptions {
  resolution: number;
  /** These countries cannot be selected, and a tap on one selects no neighbour. */
  hiddenIso2s: ReadonlySet<string>;
}

/** Returns the country at the world `point`, or its region if regions are drawn at that resolution. */
export function findPlaceAt(
  countries: readonly CountryOutline[],
  point: Point,
  options: HitTestOptions,
): MapHit | null {
  const {resolution, hiddenIso2s} = options;
  // The world level lacks the small islands that a tap should still find.
  const level = selectDetailLevel(resolution) === 'fine' ? 'fine' : 'medium';
  const country = findCountryAt(countries, point, level, options);
  if (!country || hiddenIso2s.has(country.id)) {
    return null;
  }
  const region = hasVisibleRegions(country, resolution)
    ? findOutlineAt(
        country.getRegions(),
        point,
        level,
        FINGER_RADIUS * resolution,
      )
    : undefined;
  return {
    kind: region ? 'region' : 'country',
    refId: (region ?? country).id,
    countryIso2: country.id,
  };
}

function findCountryAt(
  countries: readonly CountryOutline[],
  point: Point,
  level: DetailLevel,
  {resolution, hiddenIso2s}: HitTestOptions,
): CountryOutline | undefined {
  const measureCenterDistance = ({labelBox}: Outline): number =>
    Math.hypot(labelBox.x - point.x, labelBox.y - point.y);
  let dotCountry: CountryOutline | undefined;
  let dotDistance = FINGER_RADIUS * resolution;
  for (const country of countries) {
    if (
      hasDot(country, resolution) &&
      !hiddenIso2s.has(country.id) &&
      measureCenterDistance(country) < dotDistance
    ) {
      dotCountry = country;
      dotDistance = measureCenterDistance(country);
    }
  }
  const landCountry = findOutlineAt(countries, point, level, dotDistance);
  // A dot wins over the land under it, except nearer that land's own centre: Israel lies under Palestine's dot.
  const isOnDot =
    dotDistance <= getDotHitRadius(resolution) * resolution &&
    (!landCountry || dotDistance < measureCenterDistance(landCountry));
  return isOnDot ? dotCountry : (landCountry ?? dotCountry);
}

/** Returns the radius in points within which a tap is on a dot. */
function getDotHitRadius(resolution: number): number {
  return clamp(3500 / resolution, 2.5, 14);
}

/** Returns the outline that contains `point`, or else the nearest within `maxDistance` world units. */
function findOutlineAt<Candidate extends Outline>(
  outlines: readonly Candidate[],
  point: Point,
  level: DetailLevel,
  maxDistance: number,
): Candidate | undefined {
  const pointBounds = createBounds(point);
  let searchBounds = createBounds(point, maxDistance);
  const candidates = outlines.filter(({bounds}) =>
    intersectsBounds(bounds, searchBounds),
  );
  const container = candidates.find(
    outline =>
      intersectsBounds(outline.bounds, pointBounds) &&
      outline
        .getPolygons(level)
        .some(
          polygon =>
            intersectsBounds(polygon.bounds, pointBounds) &&
            containsPoint(polygon.getRings(), point),
        ),
  );
  if (container) {
    return container;
  }

  let nearest: Candidate | undefined;
  let minDistance = maxDistance;
  for (const outline of candidates) {
    for (const polygon of outline.getPolygons(level)) {
      if (intersectsBounds(polygon.bounds, searchBounds)) {
        const distance = measureEdgeDistance(
          polygon.getRings(),
          point,
          minDistance,
        );
        if (distance < minDistance) {
          nearest = outline;
          minDistance = distance;
          searchBounds = createBounds(point, distance);
        }
      }
    }
  }
  return nearest;
}
