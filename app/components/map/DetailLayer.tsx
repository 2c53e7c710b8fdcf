import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import type {Viewport} from '../../domain/geometry/camera';
import {selectDetailLevel} from '../../domain/geometry/outline';
import {getViewBox} from '../../domain/geometry/pathData';
import {layOutCityDots} from '../../domain/geometry/scene';
import {useTheme} from '../../providers/ThemeProvider';
import {getCountry} from '../../services/reference/countries';
import {CityDots} from './CityDots';
import {CountryRegions} from './CountryRegions';
import {MapLabels} from './MapLabels';
import {getMapPalette, STROKE_WIDTHS} from './mapPalette';
import {buildCoarseScene, buildDetailScene} from './mapScenes';
import {MapShape} from './MapShape';
import {SouthernFade} from './SouthernFade';
import type {MapContent} from './useMapContent';

interface DetailLayerProps {
  viewport: Viewport;
  content: MapContent;
  /** The `iso2` or region id to outline. */
  selectedId: string | undefined;
}

/** The detailed drawing of what is on screen, with dots, labels and the selection. */
export function DetailLayer({
  viewport,
  content,
  selectedId,
}: DetailLayerProps): ReactElement {
  const {colors} = useTheme();
  const palette = getMapPalette(colors);
  const {statuses, hiddenIso2s, cityPoints} = content;
  // The first frame is coarse, so that start-up parses only the world-level outlines.
  const isDetailed = useDeferredValue(true, false);
  const scene = useMemo(
    () =>
      isDetailed ? buildDetailScene(viewport) : buildCoarseScene(viewport),
    [isDetailed, viewport],
  );
  const cityDots = useMemo(() => {
    const visited = layOutCityDots(cityPoints.visited, viewport);
    const want = layOutCityDots(cityPoints.want, viewport);
    return {visited, want, centers: [...visited.centers, ...want.centers]};
  }, [cityPoints, viewport]);
  const isWorldView = selectDetailLevel(viewport.resolution) === 'world';
  // The dots of unmarked territories would clutter the oceans at world zoom.
  const dots = scene.dots.filter(
    ({id}) =>
      !hiddenIso2s.has(id) &&
      (!isWorldView || statuses.has(id) || getCountry(id)?.isSovereign),
  );
  const dividedCountries = scene.countries.filter(
    country => country.regions !== null && !hiddenIso2s.has(country.id),
  );
  const regions = dividedCountries.flatMap(country => country.regions ?? []);
  const selectedShape = [...dots, ...scene.countries, ...regions].find(
    ({id}) => id === selectedId,
  );

  return (
    <View style={{backgroundColor: colors.ocean}}>
      <Svg
        testID="map-detail-layer"
        width={viewport.width}
        height={viewport.height}
        viewBox={getViewBox(viewport)}>
        {scene.countries.map(country => {
          const paint = palette[statuses.get(country.id) ?? 'none'];
          const isDivided = dividedCountries.includes(country);
          return (
            <MapShape
              key={country.id}
              shape={country}
              canvasSize={viewport}
              fill={isDivided ? paint.tint : paint.fill}
              stroke={isDivided ? 'none' : paint.stroke}
              strokeWidth={STROKE_WIDTHS.border}
              hatchColor={isDivided ? undefined : paint.hatch}
            />
          );
        })}
        {dividedCountries.map(country => (
          <CountryRegions
            key={country.id}
            country={country}
            canvasSize={viewport}
            statuses={statuses}
            palette={palette}
          />
        ))}
        {dots.map(dot => {
          const {dotFill, dotStroke} = palette[statuses.get(dot.id) ?? 'none'];
          return (
            <MapShape
              key={dot.id}
              shape={dot}
              canvasSize={viewport}
              fill={dotFill}
              stroke={dotStroke}
              strokeWidth={STROKE_WIDTHS.dot}
            />
          );
        })}
        {selectedShape && (
          <MapShape
            shape={selectedShape}
            canvasSize={viewport}
            fill="none"
            stroke={colors.text}
            strokeWidth={STROKE_WIDTHS.selection}
          />
        )}
        <SouthernFade viewport={viewport} oceanColor={colors.ocean} />
        <CityDots
          dots={cityDots.want}
          fill={colors.surface}
          stroke={colors.want}
        />
        <CityDots
          dots={cityDots.visited}
          fill={colors.text}
          stroke={colors.surface}
        />
      </Svg>
      <MapLabels
        viewport={viewport}
        statuses={statuses}
        hiddenIso2s={hiddenIso2s}
        cityDots={cityDots.centers}
      />
    </View>
  );
}
