import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';

import {useServices} from '../providers/ServicesContext';
import {useTheme} from '../providers/ThemeProvider';
import {StackNavigator} from './StackNavigator';

export function RootNavigator(): ReactElement {
  const {device} = useServices();
  const {colors, isDark} = useTheme();
  const navigationTheme = useMemo<NavigationTheme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={device.isRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{enabled: false}}>
      <StackNavigator />
    </NavigationContainer>
  );
}
