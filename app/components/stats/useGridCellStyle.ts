import {StyleSheet, type ViewStyle} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';

/** The window width, in points of unscaled text, that two columns of labels need. */
const TWO_COLUMN_MIN_WIDTH = 340;

/** Returns the style of a cell in a wrapping row: two columns, or one on a narrow phone or with large text. */
export function useGridCellStyle(): ViewStyle {
  return useIsTextLarge(TWO_COLUMN_MIN_WIDTH)
    ? styles.fullWidth
    : styles.halfWidth;
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
});
