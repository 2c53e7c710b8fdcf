import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import type {Point} from '../../domain/geometry/bounds';
import {clamp, type Viewport} from '../../domain/geometry/camera';
import {createCirclesPath, toPathUnits} from '../../domain/geometry/pathData';
import {thinPoints} from '../../domain/geometry/scene';

interface CityDotsProps {
  /** In world units. */
  points: readonly Point[];
  viewport: Viewport;
  fill: string;
  stroke: string;
}

/** Draws all of `points` as one path, with fewer and smaller dots the farther the map is zoomed out. */
export const CityDots = memo(function CityDotsView({
  points,
  viewport,
  fill,
  stroke,
}: CityDotsProps): ReactElement {
  const radius = clamp(50 / Math.sqrt(viewport.resolution), 1, 4);
  return (
    <Path
      testID="map-city-dots"
      d={createCirclesPath(thinPoints(points, viewport, 4 * radius), radius)}
      fill={fill}
      stroke={stroke}
      strokeWidth={toPathUnits(0.4 * radius)}
    />
  );
});
