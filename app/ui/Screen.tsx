import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../styles/createThemedStyles';

interface ScreenProps {
  children: ReactNode;
  /** Lets a map or a picture run under the status bar. */
  isFullBleed?: boolean;
}

export function Screen({children, isFullBleed}: ScreenProps): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, !isFullBleed && {paddingTop: top}]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
