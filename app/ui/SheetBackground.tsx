import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {RADIUS, SHADOWS} from '../styles/tokens';

/** Replaces the library's background, which a screen reader reaches as a slider with an English label. */
export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.sheet,
    pointerEvents: 'none',
  },
}));
