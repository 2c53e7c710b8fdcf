import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {getViewBox} from '../../domain/geometry/pathData';
import type {Coordinates} from '../../domain/places';
import {useSetting} from '../../hooks/useSettings';
import {useTheme} from '../../providers/ThemeProvider';
import type {ThemeColors} from '../../styles/theme';
import {getFrameViewport, type MapFrame, type MapInsets} from './mapFrame';
import {buildStaticMapLayers, type CountryStatuses} from './staticMapLayers';
import {useLayoutSize} from './useLayoutSize';

interface StaticMapProps {
  frame: MapFrame;
  countryStatuses: CountryStatuses;
  cities?: readonly Coordinates[];
  /** Defaults to the current theme's colours. */
  colors?: ThemeColors;
  /** Keeps `frame` clear of content that covers the map. */
  insets?: MapInsets;
}

/** A decorative map that fills its parent and takes no touches. */
export const StaticMap = memo(function StaticMapView({
  frame,
  countryStatuses,
  cities,
  colors: colorsOverride,
  insets,
}: StaticMapProps): ReactElement {
  const theme = useTheme();
  const colors = colorsOverride ?? theme.colors;
  const showDisputed = useSetting('showDisputed');
  const [size, handleLayout] = useLayoutSize();
  const layers = size
    ? buildStaticMapLayers(getFrameViewport(frame, size, insets), {
        countryStatuses,
        cities,
        colors,
        showDisputed,
      })
    : [];

  return (
    <View
      aria-hidden
      testID="static-map"
      onLayout={handleLayout}
      style={[styles.container, {backgroundColor: colors.ocean}]}>
      {size && (
        <Svg width={size.width} height={size.height} viewBox={getViewBox(size)}>
          {layers.map((layer, index) => (
            <Path key={index} {...layer} strokeLinejoin="round" />
          ))}
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
