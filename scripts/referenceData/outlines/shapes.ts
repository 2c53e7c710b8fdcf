import type {MultiPolygon, Position} from 'geojson';
import {feature, merge} from 'topojson-client';
import {topology} from 'topojson-server';
import {presimplify, simplify} from 'topojson-simplify';
import type * as TopoJSON from 'topojson-specification';
import {projectCoordinates} from '../../../app/domain/geometry/projection';
import type {Ring} from '../../../app/domain/geometry/ring';
import type {Division} from './divisions';

/** A list of polygons in integer world units, each a list of rings with the exterior first. */
export type Shape = Ring[][];

type ShapeTopology = TopoJSON.Topology<Record<string, TopoJSON.MultiPolygon>>;

/** The vertex count of a triangle whose last vertex repeats its first. */
const MIN_CLOSED_RING_LENGTH = 4;

function createTopology(
  geometries: Record<string, MultiPolygon>,
): ShapeTopology {
  return topology(geometries) as ShapeTopology;
}

function projectPosition([lon, lat]: Position): Position {
  const {x, y} = projectCoordinates({lat, lon});
  return [Math.round(x), Math.round(y)];
}

/** Projects the divisions of each group and dissolves the borders between them. */
export function mergeDivisions(
  divisionsById: ReadonlyMap<string, readonly Division[]>,
): Record<string, MultiPolygon> {
  const merged = [...divisionsById].map(([id, divisions]) => {
    const coordinates = divisions
      .flatMap(division => division.polygons)
      .map(rings => rings.map(ring => ring.map(projectPosition)));
    const group = createTopology({[id]: {type: 'MultiPolygon', coordinates}});
    return [id, merge(group, [group.objects[id]])] as const;
  });
  return Object.fromEntries(merged);
}

export interface SimplificationOptions {
  /** Vertices whose triangle with their neighbours has less area, in square world units, are removed. */
  minTriangleArea: number;
  /** Whether islands that would vanish are kept as triangles. */
  keepsIslands: boolean;
}

/** Simplifies `geometries` together, so that a shared border stays identical on both sides. */
export function simplifyGeometries(
  geometries: Record<string, MultiPolygon>,
  {minTriangleArea, keepsIslands}: SimplificationOptions,
): Record<string, Shape> {
  const weighted = presimplify(createTopology(geometries));
  if (keepsIslands) {
    weighted.arcs.filter(isClosedArc).forEach(pinLargestTriangle);
  }
  const simplified = simplify(weighted, minTriangleArea);
  return Object.fromEntries(
    Object.entries(simplified.objects).map(([id, object]) => [
      id,
      toShape(feature(simplified, object).geometry),
    ]),
  );
}

function isClosedArc(arc: Position[]): boolean {
  const last = arc[arc.length - 1];
  return arc[0][0] === last[0] && arc[0][1] === last[1];
}

/** Gives the two highest-weight inner vertices of `arc` an infinite weight, which its end points already have. */
function pinLargestTriangle(arc: Position[]): void {
  const highestWeightVertices = [...arc]
    .sort((first, second) => second[2] - first[2] || 0)
    .slice(0, MIN_CLOSED_RING_LENGTH);
  for (const position of highestWeightVertices) {
    position[2] = Infinity;
  }
}

function toShape(geometry: MultiPolygon): Shape {
  return geometry.coordinates
    .map(rings => rings.map(ring => ring.slice(0, -1).flat()))
    .filter(([exterior]) => measureRingArea(exterior) > 0)
    .map(rings => rings.filter(ring => measureRingArea(ring) > 0));
}

export function measureRingArea(ring: Ring): number {
  let doubleArea = 0;
  for (let index = 0; index < ring.length; index += 2) {
    const next = (index + 2) % ring.length;
    doubleArea += ring[index] * ring[next + 1] - ring[next] * ring[index + 1];
  }
  return Math.abs(doubleArea) / 2;
}
