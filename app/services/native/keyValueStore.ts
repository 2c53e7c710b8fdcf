import AsyncStorage from '@react-native-async-storage/async-storage';

import type {KeyValueStore} from '../platform/KeyValueStore';
import {translateDiskFull} from './diskFull';

export const keyValueStore: KeyValueStore = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => translateDiskFull(AsyncStorage.setItem(key, value)),
  removeItem: key => AsyncStorage.removeItem(key),
};
