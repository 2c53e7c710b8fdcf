import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SESSION = {email: 'user@example.com', token: 'token-1'};

test('getSession returns the session that was set', async () => {
  setGenericPassword.mockImplementation(
    async (username, password, {service}) => {
      getGenericPassword.mockImplementation(
        async options => options.service === service && {username, password},
      );
      return {service};
    },
  );

  await keychain.setSession(SESSION);

  expect(await keychain.getSession()).toEqual(SESSION);
});

test('getSession returns null when nothing is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getSession()).toBeNull();
});

test('setSession rejects when the library stores nothing', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setSession(SESSION)).rejects.toThrow('stored nothing');
});
