import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {toScreenPoint, type Viewport} from '../../domain/geometry/camera';
import {toPathUnits} from '../../domain/geometry/pathData';
import {projectCoordinates} from '../../domain/geometry/projection';

const FADE_START = projectCoordinates({lat: -77, lon: 0});
const FADE_END = projectCoordinates({lat: -85.5, lon: 0});

interface SouthernFadeProps {
  viewport: Viewport;
  oceanColor: string;
}

/** Fades Antarctica into the background, so that the straight edge of the projection does not show. */
export function SouthernFade({
  viewport,
  oceanColor,
}: SouthernFadeProps): ReactElement | null {
  const gradientId = useId();
  const startY = toPathUnits(toScreenPoint(FADE_START, viewport).y);
  const endY = toPathUnits(toScreenPoint(FADE_END, viewport).y);
  const height = toPathUnits(viewport.height);
  if (startY >= height) {
    return null;
  }
  const top = Math.max(0, startY);
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={startY}
          x2={0}
          y2={endY}>
          <Stop offset={0} stopColor={oceanColor} stopOpacity={0} />
          <Stop offset={1} stopColor={oceanColor} />
        </LinearGradient>
      </Defs>
      <Rect
        y={top}
        width={toPathUnits(viewport.width)}
        height={height - top}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}
