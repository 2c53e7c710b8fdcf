import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SheetFrame} from './SheetFrame';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

interface ListSheetProps extends SheetHeaderProps {
  children: ReactNode;
}

/** A full-height `Sheet` for a search field over an ordinary list, which ends above the keyboard. */
export function ListSheet({
  children,
  ...headerProps
}: ListSheetProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  return (
    <SheetFrame isFullHeight onClose={headerProps.onClose}>
      <View
        // View flattening would remove this view, and its escape handler with it.
        collapsable={false}
        onAccessibilityEscape={headerProps.onClose}
        style={[
          styles.content,
          {paddingBottom: Math.max(bottom, keyboardHeight)},
        ]}>
        <SheetHeader {...headerProps} />
        {children}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
