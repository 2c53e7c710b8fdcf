import {StyleSheet, useWindowDimensions, type ViewStyle} from 'react-native';

/** The window width, in points of unscaled text, that two columns of labels need. */
const TWO_COLUMN_MIN_WIDTH = 340;

/** Returns the style of a cell in a wrapping row: two columns, or one on a narrow phone or with large text. */
export function useGridCellStyle(): ViewStyle {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= TWO_COLUMN_MIN_WIDTH
    ? styles.halfWidth
    : styles.fullWidth;
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
});
