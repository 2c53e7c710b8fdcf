import {useCallback} from 'react';
import {Keyboard} from 'react-native';

import {
  usePlaceActions,
  type PlaceActionsResult,
} from '../places/usePlaceActions';
import {useRecentSearchActions} from './useRecentSearches';

interface ResultActions extends PlaceActionsResult {
  /** Saves the query and dismisses the keyboard. Each of `actions` calls it. */
  handleOpenResult: () => void;
}

export function useResultActions(query: string): ResultActions {
  const {saveQuery} = useRecentSearchActions();
  const handleOpenResult = useCallback(() => {
    saveQuery(query);
    // On Android the keyboard would cover the snackbar and its Undo.
    Keyboard.dismiss();
  }, [query, saveQuery]);
  return {...usePlaceActions(handleOpenResult), handleOpenResult};
}
