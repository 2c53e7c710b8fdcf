import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../../styles/tokens';

interface TimelineNodeProps {
  variant: 'year' | 'trip' | 'visit';
  children: ReactNode;
}

/** Draws one segment of the timeline's axis, with a dot, beside `children`. */
export function TimelineNode({
  variant,
  children,
}: TimelineNodeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={styles.line} />
        <View style={[styles.dot, styles[variant]]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.md},
  axis: {width: 16, alignItems: 'center', justifyContent: 'center'},
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.border,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  year: {width: 16, height: 16, borderWidth: 4, borderColor: colors.accent},
  trip: {backgroundColor: colors.accent},
  visit: {borderWidth: 2, borderColor: colors.textMuted},
  content: {flex: 1, paddingVertical: SPACING.xs},
}));
