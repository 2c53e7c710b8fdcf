import {StyleSheet, type ViewStyle} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';

/** The window width, in points of unscaled text, that two columns of labels need. */
const TWO_COLUMN_MIN_WIDTH = 340;

/** Returns true on a narrow phone or with large text. */
export function useIsSingleColumn(): boolean {
  return useIsTextLarge(TWO_COLUMN_MIN_WIDTH);
}

/** Returns the style of a cell in a wrapping row of one or two columns. */
export function useGridCellStyle(): ViewStyle {
  return useIsSingleColumn() ? styles.fullWidth : styles.halfWidth;
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
});
