import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import {Card} from './Card';

/** A card that a map may fill to its edge. A dark theme outlines it, since its ocean matches the background. */
export function MapCard({style, ...viewProps}: ViewProps): ReactElement {
  const {isDark} = useTheme();
  const styles = useStyles();
  return <Card {...viewProps} style={[isDark && styles.outlined, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  outlined: {borderWidth: 1, borderColor: colors.border},
}));
