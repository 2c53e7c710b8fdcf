import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS} from '../styles/tokens';

/** The height below the status bar. */
const HERO_HEIGHT = 256;

/** The scroll offset at which the content's edge reaches a `DetailToolbar`. */
export const HERO_SCROLL_OFFSET = HERO_HEIGHT - 84;

/** The height of the content's rounded edge, which covers the bottom of the picture. */
export const HERO_EDGE_HEIGHT = RADIUS.xl;

interface DetailHeroProps {
  /** A picture that fills its parent. */
  children: ReactNode;
}

/** The picture at the top of a detail screen, under the status bar and the content's rounded edge. */
export function DetailHero({children}: DetailHeroProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.hero, {height: top + HERO_HEIGHT}]}>
      {children}
      <View style={styles.contentEdge} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {justifyContent: 'flex-end'},
  contentEdge: {
    height: HERO_EDGE_HEIGHT,
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
    // In a dark theme, the ocean has the colour of the background.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));
