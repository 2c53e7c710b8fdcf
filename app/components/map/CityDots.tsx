import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {createCirclesPath, toPathUnits} from '../../domain/geometry/pathData';
import type {DotGroup} from '../../domain/geometry/scene';

interface CityDotsProps {
  dots: DotGroup;
  fill: string;
  stroke: string;
}

/** One path for all of `dots`, so that thousands of cities are one native view. */
export const CityDots = memo(function CityDotsView({
  dots,
  fill,
  stroke,
}: CityDotsProps): ReactElement {
  return (
    <Path
      testID="map-city-dots"
      d={createCirclesPath(dots.centers, dots.radius)}
      fill={fill}
      stroke={stroke}
      strokeWidth={toPathUnits(0.4 * dots.radius)}
    />
  );
});
