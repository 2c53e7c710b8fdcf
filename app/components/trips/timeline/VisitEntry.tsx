import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../styles/tokens';
import {ListRow} from '../../../ui/ListRow';
import {TimelineNode} from './TimelineNode';

interface VisitEntryProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Undefined while the place loads. */
  onPress?: () => void;
}

export function VisitEntry({
  leading,
  ...rowProps
}: VisitEntryProps): ReactElement {
  return (
    <TimelineNode variant="visit">
      <ListRow
        {...rowProps}
        leading={<View style={styles.leading}>{leading}</View>}
        hasChevron
        style={styles.row}
      />
    </TimelineNode>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  leading: {width: 32, alignItems: 'center'},
});
