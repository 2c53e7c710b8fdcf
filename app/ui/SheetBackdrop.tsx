import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';

/** Dims the screen lightly, so that a change stays visible behind its sheet. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      // The default is a button with an English label, which Android exposes even without `accessible`.
      accessibilityLabel={null}
      accessibilityRole={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.25}
    />
  );
}
