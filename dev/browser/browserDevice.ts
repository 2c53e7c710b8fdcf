import type {Device} from '../../app/services/platform/Device';
import type {KeyValueStore} from '../../app/services/platform/KeyValueStore';
import {version} from '../../package.json';
import type {Switches} from '../fakes/switches';

const DIRECTION_KEY = 'layoutDirection';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export function storeLayoutDirection(isRightToLeft: boolean): void {
  localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr');
}

export function createBrowserDevice(switches: Switches): Device {
  const isRightToLeft = localStorage.getItem(DIRECTION_KEY) === 'rtl';
  return {
    appVersion: version,
    getLanguageTags: () => switches.languageTags,
    getRegionCode: () => switches.regionCode,
    isRightToLeft: () => isRightToLeft,
    async restartWithDirection(nextIsRightToLeft) {
      storeLayoutDirection(nextIsRightToLeft);
      location.reload();
    },
    setSystemColors(backgroundColor, isDark) {
      document.body.style.backgroundColor = backgroundColor;
      document.body.style.color = isDark ? 'white' : 'black';
    },
    async hideLaunchScreen() {
      document.body.dataset.launched = 'true';
    },
    async openAppSettings() {
      console.info('On a phone, the system settings of the app open here.');
    },
    // A browser does not reveal a screen reader.
    addScreenReaderListener: () => () => undefined,
    playLightHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    createUuid: () => crypto.randomUUID(),
  };
}
