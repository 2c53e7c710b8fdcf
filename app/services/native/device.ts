import {reloadAppAsync} from 'expo';
import {randomUUID} from 'expo-crypto';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {NavigationBar} from 'expo-navigation-bar';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {AccessibilityInfo, I18nManager, Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getCountry, getLocales} from 'react-native-localize';

import {version} from '../../../package.json';
import type {Device} from '../platform/Device';

export const device: Device = {
  appVersion: version,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegionCode: () => getCountry(),
  isRightToLeft: () => I18nManager.isRTL,
  restartWithDirection: isRightToLeft => {
    // Without `allowRTL(false)`, a right-to-left system language overrides the app's language.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return reloadAppAsync('Layout direction changed');
  },
  setSystemColors: (backgroundColor, isDark) => {
    setBackgroundColorAsync(backgroundColor).catch(console.warn);
    if (Platform.OS === 'android') {
      // The style names the colour of the buttons, not of the bar.
      NavigationBar.setStyle(isDark ? 'light' : 'dark');
    }
  },
  hideLaunchScreen: () => BootSplash.hide({fade: true}),
  openAppSettings: () => Linking.openSettings(),
  addScreenReaderListener: listener => {
    AccessibilityInfo.isScreenReaderEnabled().then(listener, console.warn);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },
  playLightHaptic: () => {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
  keepScreenAwake: () => {
    // The screen stays on while any tag is active, so overlapping callers need their own.
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
  createUuid: () => randomUUID(),
};
