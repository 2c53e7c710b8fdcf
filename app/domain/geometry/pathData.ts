import type {Point, Size} from './bounds';
import type {Ring} from './ring';

/** Path data is in tenths of a point, because integers convert to text much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10;

const HATCH_SPACING = 7 * PATH_UNITS_PER_POINT;

export function toPathUnits(points: number): number {
  return Math.round(points * PATH_UNITS_PER_POINT);
}

export function getViewBox({width, height}: Size): string {
  return `0 0 ${toPathUnits(width)} ${toPathUnits(height)}`;
}

/** `rings` are in path units. */
export function createPolygonPath(rings: readonly Ring[]): string {
  return rings.map(ring => `M${ring.join(' ')}Z`).join('');
}

/** `centers` and `radius` are in points. */
export function createCirclesPath(
  centers: readonly Point[],
  radius: number,
): string {
  const r = toPathUnits(radius);
  const arcs = `a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
  return centers
    .map(({x, y}) => `M${toPathUnits(x) - r} ${toPathUnits(y)}${arcs}`)
    .join('');
}

/**
 * Returns the diagonal lines that lie inside `rings`, which are in path units. An SVG pattern
 * would do, but react-native-svg on Android allocates a bitmap for one on every draw.
 */
export function createHatchPath(rings: readonly Ring[], size: Size): string {
  // Line `index` holds the points at which x + y = (index + 0.5) * HATCH_SPACING.
  const lineCount = Math.ceil(
    toPathUnits(size.width + size.height) / HATCH_SPACING,
  );
  const getSum = (line: number): number => (line + 0.5) * HATCH_SPACING;
  const getFirstLine = (sum: number): number =>
    Math.ceil(sum / HATCH_SPACING - 0.5);
  const crossings = Array.from({length: lineCount}, (): number[] => []);

  for (const ring of rings) {
    for (let index = 0; index < ring.length; index += 2) {
      const next = (index + 2) % ring.length;
      const startSum = ring[index] + ring[index + 1];
      const endSum = ring[next] + ring[next + 1];
      const firstLine = Math.max(0, getFirstLine(Math.min(startSum, endSum)));
      const endLine = Math.min(
        lineCount,
        getFirstLine(Math.max(startSum, endSum)),
      );
      for (let line = firstLine; line < endLine; line++) {
        const fraction = (getSum(line) - startSum) / (endSum - startSum);
        crossings[line].push(
          Math.round(ring[index] + fraction * (ring[next] - ring[index])),
        );
      }
    }
  }

  return crossings
    .flatMap((xs, line) =>
      xs
        .sort((first, second) => first - second)
        .map(
          (x, index) =>
            `${index % 2 === 0 ? 'M' : 'L'}${x} ${getSum(line) - x}`,
        ),
    )
    .join('');
}
