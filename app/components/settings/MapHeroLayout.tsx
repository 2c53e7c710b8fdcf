import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemeContext} from '../../providers/ThemeProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import type {Theme} from '../../styles/theme';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {StaticMap} from '../map/StaticMap';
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
  return (
    <>
      <View
        style={[
          styles.hero,
          {flexBasis: top + MIN_MAP_HEIGHT, paddingTop: top + SPACING.sm},
        ]}>
        <ThemeContext value={mapTheme}>
          <StaticMap frame={HERO_FRAME} countryStatuses={PREVIEW_STATUSES} />
          {overlay}
        </ThemeContext>
      </View>
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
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
    boxShadow: SHADOWS.raisedPanel,
  },
  content: {
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
}));
