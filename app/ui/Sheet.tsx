import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSnackbarInset} from '../providers/SnackbarProvider';
import {SPACING} from '../styles/tokens';
import {SheetFrame} from './SheetFrame';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

const HANDLE_HEIGHT = 20;

/** Above this share of the window, a sheet leaves no room for a snackbar over it. */
const MAX_SNACKBAR_INSET_FRACTION = 0.7;

interface SheetProps extends SheetHeaderProps {
  /** Leaves the screen behind the sheet undimmed, for a map whose colours the sheet changes. */
  hasClearBackdrop?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content, open while mounted. `children` render
 * outside the navigator, so they get navigation through props.
 */
export function Sheet({
  hasClearBackdrop,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(0);
  useSnackbarInset(
    height < window.height * MAX_SNACKBAR_INSET_FRACTION ? height : 0,
  );

  return (
    <SheetFrame
      isFullHeight={false}
      hasClearBackdrop={hasClearBackdrop}
      onClose={headerProps.onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          // View flattening would remove this view, and its escape handler with it.
          collapsable={false}
          onAccessibilityEscape={headerProps.onClose}
          onLayout={event =>
            setHeight(event.nativeEvent.layout.height + HANDLE_HEIGHT)
          }>
          <SheetHeader {...headerProps} />
          <View style={[styles.content, {paddingBottom: bottom + SPACING.lg}]}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
