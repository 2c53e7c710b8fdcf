import {EventEmitter} from 'node:events';

import {reloadAppAsync} from 'expo';
import {NavigationBar} from 'expo-navigation-bar';
import {AccessibilityInfo, I18nManager, Platform} from 'react-native';

import {device} from './device';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({
  NavigationBar: {setStyle: jest.fn()},
}));
jest.mock('expo-system-ui', () => ({setBackgroundColorAsync: async () => {}}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({}));

test.each([true, false])(
  'restartWithDirection(%s) overrides the system direction before it reloads',
  async isRightToLeft => {
    const settings = {};
    jest
      .spyOn(I18nManager, 'allowRTL')
      .mockImplementation(value => (settings.isAllowed = value));
    jest
      .spyOn(I18nManager, 'forceRTL')
      .mockImplementation(value => (settings.isForced = value));
    let settingsAtReload;
    reloadAppAsync.mockImplementation(
      async () => (settingsAtReload = {...settings}),
    );

    await device.restartWithDirection(isRightToLeft);

    expect(settingsAtReload).toEqual({
      isAllowed: isRightToLeft,
      isForced: isRightToLeft,
    });
  },
);

test('setSystemColors gives a dark theme light navigation buttons on Android only', () => {
  device.setSystemColors('#000000', true);

  expect(NavigationBar.setStyle.mock.calls).toEqual(
    Platform.OS === 'android' ? [['light']] : [],
  );
});

describe('addScreenReaderListener', () => {
  /** Returns a function that emits `screenReaderChanged` to the current listeners. */
  function mockScreenReader({isEnabled}) {
    const emitter = new EventEmitter();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
    AccessibilityInfo.addEventListener.mockImplementation((name, listener) => {
      emitter.on(name, listener);
      return {remove: () => emitter.off(name, listener)};
    });
    return value => emitter.emit('screenReaderChanged', value);
  }

  test('reports a screen reader that is already enabled', async () => {
    mockScreenReader({isEnabled: true});

    const isEnabled = await new Promise(device.addScreenReaderListener);

    expect(isEnabled).toBe(true);
  });

  test('reports a change', () => {
    const emitChange = mockScreenReader({isEnabled: false});
    const listener = jest.fn();
    device.addScreenReaderListener(listener);

    emitChange(true);

    expect(listener).toHaveBeenCalledWith(true);
  });

  test('reports no change after its removal', () => {
    const emitChange = mockScreenReader({isEnabled: false});
    const listener = jest.fn();
    const removeListener = device.addScreenReaderListener(listener);

    removeListener();
    emitChange(true);

    expect(listener).not.toHaveBeenCalledWith(true);
  });
});
