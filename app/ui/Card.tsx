import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../styles/tokens';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({isPadded, style, ...viewProps}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  padded: {padding: SPACING.lg},
}));
