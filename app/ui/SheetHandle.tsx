import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS, SPACING} from '../styles/tokens';

/** Replaces the library's handle, which has English accessibility labels. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {alignItems: 'center', paddingVertical: SPACING.sm},
  indicator: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
