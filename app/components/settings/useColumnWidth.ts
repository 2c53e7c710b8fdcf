import {useWindowDimensions} from 'react-native';

import {clamp} from '../../domain/geometry/camera';
import {SPACING} from '../../styles/tokens';

/** Returns the width of one grid column. Columns are at least `minWidth` points wide, times the font scale. */
export function useColumnWidth(
  minWidth: number,
  maxColumnCount: number,
): `${number}%` {
  const {width, fontScale} = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - 2 * SPACING.lg) / (minWidth * fontScale),
  );
  // Rounding down keeps the sum of a row under 100%, above which its last cell would wrap.
  return `${Math.floor(10000 / clamp(fittingCount, 1, maxColumnCount)) / 100}%`;
}
