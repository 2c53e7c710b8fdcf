import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {Keychain} from '../platform/Keychain';

const service = 'app.farflung.backup';

export const keychain: Keychain = {
  getSession: async () => {
    const credentials = await getGenericPassword({service});
    return credentials
      ? {email: credentials.username, token: credentials.password}
      : null;
  },
  setSession: async ({email, token}) => {
    const result = await setGenericPassword(email, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword stored nothing for ${service}`);
    }
  },
  removeSession: async () => {
    await resetGenericPassword({service});
  },
};
