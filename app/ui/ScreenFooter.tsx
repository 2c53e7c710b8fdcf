import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSnackbarInset} from '../providers/SnackbarProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import {SPACING} from '../styles/tokens';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Holds a stack screen's main action above the home bar, or above the keyboard while that is open. */
export function ScreenFooter({children}: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useSnackbarInset(useIsFocused() ? height : 0);

  return (
    <KeyboardStickyView offset={{opened: bottom}}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, {paddingBottom: bottom + SPACING.md}]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
