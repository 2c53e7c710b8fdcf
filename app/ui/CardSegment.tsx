import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS} from '../styles/tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {overflow: 'hidden', backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
  last: {borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg},
}));
