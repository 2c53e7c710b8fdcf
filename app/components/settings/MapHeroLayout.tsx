import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemeContext} from '../../providers/ThemeProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import type {Theme} from '../../styles/theme';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {StatusBarScrim} from '../../ui/StatusBarScrim';
import {StaticMap} from '../map/StaticMap';
import {useLayoutSize} from '../map/useLayoutSize';
import {HERO_FRAME, PREVIEW_STATUSES} from './previewMap';

const MIN_MAP_HEIGHT = 108;

interface MapHeroLayoutProps {
  /** The theme of the map and of `overlay`. */
  mapTheme: Theme;
  /** Drawn over the map, below the status bar. */
  overlay: ReactNode;
  children: ReactNode;
}

/** A panel that scrolls when it has to, under a map that takes the remaining height. */
export function MapHeroLayout({
  mapTheme,
  overlay,
  children,
}: MapHeroLayoutProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [viewportSize, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  // The margin of one point absorbs the rounding of both heights to pixels.
  const isOverflowing =
    viewportSize !== null && contentHeight > viewportSize.height + 1;

  return (
    <>
      <View
        style={[
          styles.hero,
          {flexBasis: top + MIN_MAP_HEIGHT, paddingTop: top + SPACING.sm},
        ]}>
        <ThemeContext value={mapTheme}>
          <StaticMap frame={HERO_FRAME} countryStatuses={PREVIEW_STATUSES} />
          <View style={StyleSheet.absoluteFill}>
            <StatusBarScrim />
          </View>
          {overlay}
        </ThemeContext>
      </View>
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          onLayout={handleLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {isOverflowing && <View style={styles.scrollEdge} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: RADIUS.xl + SPACING.md,
  },
  panel: {
    flexShrink: 1,
    marginTop: -RADIUS.xl,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
    // In a dark theme, the ocean has the colour of the background.
    boxShadow: `0 -1px 0 ${colors.border}, ${SHADOWS.raisedPanel}`,
  },
  scrollEdge: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  content: {
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
}));
