import {NativeModules} from 'react-native';

import {createNetworkStatus} from './networkStatus';

// The Jest preset mocks only the native module, so NetInfo's own reachability logic runs.
const {getCurrentState} = NativeModules.RNCNetInfo;

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(() => new Promise(() => {}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'isConnected maps the native state %s to %s',
  async (isConnected, expected) => {
    getCurrentState.mockResolvedValue({type: 'wifi', isConnected});

    expect(await createNetworkStatus().isConnected()).toBe(expected);
  },
);

test('isConnected sends no reachability request', async () => {
  getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true});

  await createNetworkStatus().isConnected();

  expect(fetchSpy).not.toHaveBeenCalled();
});
