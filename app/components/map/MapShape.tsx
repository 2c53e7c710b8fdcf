import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import type {Size} from '../../domain/geometry/bounds';
import {createHatchPath, toPathUnits} from '../../domain/geometry/pathData';
import type {SceneShape} from '../../domain/geometry/scene';
import {STROKE_WIDTHS} from './mapPalette';

interface MapShapeProps {
  shape: SceneShape;
  canvasSize: Size;
  fill: string;
  stroke: string;
  /** In points. */
  strokeWidth: number;
  hatchColor?: string;
}

/** Memoized, so that a mark renders only the shapes whose colours it changes. */
export const MapShape = memo(function MapShapeView({
  shape,
  canvasSize,
  fill,
  stroke,
  strokeWidth,
  hatchColor,
}: MapShapeProps): ReactElement {
  return (
    <>
      <Path
        testID={`map-shape-${shape.id}`}
        d={shape.pathData}
        fill={fill}
        fillRule="evenodd"
        stroke={stroke}
        strokeWidth={toPathUnits(strokeWidth)}
        strokeLinejoin="round"
      />
      {hatchColor !== undefined && (
        <Path
          d={createHatchPath(shape.rings, canvasSize)}
          fill="none"
          stroke={hatchColor}
          strokeWidth={toPathUnits(STROKE_WIDTHS.hatch)}
        />
      )}
    </>
  );
});
