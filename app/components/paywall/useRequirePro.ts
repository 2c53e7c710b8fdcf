import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';

import type {Settings} from '../../domain/userData';
import type {StackParamList} from '../../navigation/routes';
import {QUERY_KEYS} from '../../providers/queryClient';

/**
 * Returns a function that runs `action` for a Pro user. For anyone else it opens
 * the Paywall, and runs `action` on return if they have Pro by then.
 */
export function useRequirePro(): (
  action: () => void,
  paywallParams?: StackParamList['Paywall'],
) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const pendingActionRef = useRef<(() => void) | null>(null);

  const getIsPro = useCallback(
    () =>
      queryClient.getQueryData<Settings>(QUERY_KEYS.settings)?.isPro === true,
    [queryClient],
  );

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (getIsPro()) {
        action?.();
      }
    }, [getIsPro]),
  );

  return useCallback(
    (action, paywallParams) => {
      if (getIsPro()) {
        action();
      } else {
        pendingActionRef.current = action;
        navigation.navigate('Paywall', paywallParams);
      }
    },
    [getIsPro, navigation],
  );
}
