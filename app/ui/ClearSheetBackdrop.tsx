import type {BottomSheetBackdropProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {FIXED_COLORS} from '../styles/tokens';
import {SheetBackdrop} from './SheetBackdrop';

/** Closes its sheet on a tap without dimming. An opacity of 0 would not do: iOS sends such a view no touches. */
export function ClearSheetBackdrop(
  props: BottomSheetBackdropProps,
): ReactElement {
  return <SheetBackdrop {...props} style={[props.style, styles.clear]} />;
}

const styles = StyleSheet.create({
  clear: {backgroundColor: FIXED_COLORS.transparent},
});
