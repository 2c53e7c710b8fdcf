import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

/**
 * Returns the distinct `keys`, plus those removed since the screen gained focus, so a
 * list keeps a cleared row in position. The set's identity changes only with its contents.
 */
export function useRetainedKeys<Key>(keys: readonly Key[]): ReadonlySet<Key> {
  const isFocused = useIsFocused();
  const [retainedKeys, setRetainedKeys] = useState(() => new Set(keys));

  const hasAddedKey = keys.some(key => !retainedKeys.has(key));
  const hasExpiredKey = !isFocused && new Set(keys).size < retainedKeys.size;
  if (hasAddedKey || hasExpiredKey) {
    setRetainedKeys(new Set(isFocused ? [...retainedKeys, ...keys] : keys));
  }
  return retainedKeys;
}
