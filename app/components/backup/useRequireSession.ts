import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {useServices} from '../../providers/ServicesContext';
import {ApiError} from '../../services/api/ApiError';
import {readSession} from '../../services/api/readSession';
import {useShowFailure} from './useShowFailure';

/**
 * Returns a function that runs `action` for a signed-in user. For anyone else it
 * opens sign-in, and runs `action` on return if they are signed in by then.
 */
export function useRequireSession(): (action: () => void) => Promise<void> {
  const navigation = useNavigation();
  const {keychain, networkStatus} = useServices();
  const showFailure = useShowFailure();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (action) {
        readSession(keychain).then(session => session && action());
      }
    }, [keychain]),
  );

  return async action => {
    if (!(await networkStatus.isConnected())) {
      showFailure(new ApiError({kind: 'offline'}));
    } else if (await readSession(keychain)) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('BackupEmail');
    }
  };
}
