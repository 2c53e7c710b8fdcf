import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../styles/tokens';

/** The room above the keyboard for the focused field's error and a `ScreenFooter`. */
const KEYBOARD_CLEARANCE = 112;

interface ScreenScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The body of a stack screen: it has the margins, clears the home bar and follows the focused field. */
export function ScreenScrollView({
  children,
  contentStyle,
}: ScreenScrollViewProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottom + SPACING.xl},
        contentStyle,
      ]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {paddingHorizontal: SPACING.lg},
});
