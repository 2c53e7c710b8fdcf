import {useWindowDimensions} from 'react-native';

/** The width that a row needs for a title and a value side by side. */
const MIN_INLINE_ROW_WIDTH = 290;

/**
 * Returns whether the text is too large for a layout that needs a window of
 * `minWidth` points at the default text size.
 */
export function useIsTextLarge(
  minWidth: number = MIN_INLINE_ROW_WIDTH,
): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
