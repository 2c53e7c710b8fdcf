/* eslint-disable no-bitwise -- Cohen-Sutherland outcodes are bit masks. */
import {expandBounds, getLongestSide, intersectsBounds} from './bounds';
import {getVisibleBounds, type Viewport} from './camera';
import type {DetailLevel, Outline} from './outline';
import {PATH_UNITS_PER_POINT, toPathUnits} from './pathData';
import type {Ring} from './ring';

/** Clipping happens this many points outside the viewport, where its edges cannot be seen. */
const CLIP_MARGIN = 4;
/** A vertex nearer than this many points to the previous one is dropped, as is a smaller polygon. */
const MIN_VERTEX_DISTANCE = 1.4;

/** Returns the visible rings of `outline` in path units, without detail that is too small to see. */
export function clipOutline(
  outline: Outline,
  level: DetailLevel,
  viewport: Viewport,
): Ring[] {
  const visibleBounds = expandBounds(
    getVisibleBounds(viewport),
    CLIP_MARGIN * viewport.resolution,
  );
  if (!intersectsBounds(outline.bounds, visibleBounds)) {
    return [];
  }
  const minSide = MIN_VERTEX_DISTANCE * viewport.resolution;
  return outline
    .getPolygons(level)
    .filter(
      ({bounds}) =>
        intersectsBounds(bounds, visibleBounds) &&
        getLongestSide(bounds) >= minSide,
    )
    .flatMap(polygon =>
      polygon.getRings().map(ring => clipRing(ring, viewport)),
    )
    .filter(ring => ring.length >= 6);
}

/**
 * Converts `ring` to path units. A run of vertices beyond the same edge of the viewport is
 * reduced to its two ends, which changes nothing inside the viewport.
 */
export function clipRing(ring: Ring, viewport: Viewport): Ring {
  const [left, top] = getVisibleBounds(viewport);
  const scale = PATH_UNITS_PER_POINT / viewport.resolution;
  const min = -toPathUnits(CLIP_MARGIN);
  const maxX = toPathUnits(viewport.width) - min;
  const maxY = toPathUnits(viewport.height) - min;
  const minDistance = toPathUnits(MIN_VERTEX_DISTANCE);
  const clipped: number[] = [];
  let length = 0;
  let [lastX, lastY] = [Infinity, Infinity];
  let [lastOutcode, secondLastOutcode] = [0, 0];

  for (let index = 0; index < ring.length; index += 2) {
    const x = ((ring[index] - left) * scale) | 0;
    const y = ((ring[index + 1] - top) * scale) | 0;
    const outcode =
      (x < min ? 1 : x > maxX ? 2 : 0) | (y < min ? 4 : y > maxY ? 8 : 0);
    if ((outcode & lastOutcode & secondLastOutcode) !== 0) {
      length -= 2;
    } else if (
      (x - lastX) * (x - lastX) + (y - lastY) * (y - lastY) <
      minDistance * minDistance
    ) {
      continue;
    } else {
      secondLastOutcode = lastOutcode;
    }
    clipped[length++] = lastX = x;
    clipped[length++] = lastY = y;
    lastOutcode = outcode;
  }
  return clipped;
}
