import {useMemo, type ReactElement} from 'react';
import Svg from 'react-native-svg';

import {getViewBox} from '../../domain/geometry/pathData';
import {useTheme} from '../../providers/ThemeProvider';
import {getMapPalette} from './mapPalette';
import {buildCoarseScene, WORLD_LAYER_VIEWPORT} from './mapScenes';
import {MapShape} from './MapShape';
import type {MapStatuses} from './mapStatuses';
import {SouthernFade} from './SouthernFade';

interface WorldLayerProps {
  statuses: MapStatuses;
}

/** Thin, because a gesture can magnify this layer many times. */
const BORDER_WIDTH = 0.2;

/** The coarse whole world, which shows where a gesture has moved past the edge of the detail layer. */
export function WorldLayer({statuses}: WorldLayerProps): ReactElement {
  const {colors} = useTheme();
  const palette = getMapPalette(colors);
  const {viewport, countries} = useMemo(
    () => buildCoarseScene(WORLD_LAYER_VIEWPORT),
    [],
  );
  return (
    <Svg
      testID="map-world-layer"
      width={viewport.width}
      height={viewport.height}
      viewBox={getViewBox(viewport)}>
      {countries.map(country => {
        const {fill, stroke} = palette[statuses.get(country.id) ?? 'none'];
        return (
          <MapShape
            key={country.id}
            shape={country}
            canvasSize={viewport}
            fill={fill}
            stroke={stroke}
            strokeWidth={BORDER_WIDTH}
          />
        );
      })}
      <SouthernFade viewport={viewport} oceanColor={colors.ocean} />
    </Svg>
  );
}
