import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';

import type {MarkTarget} from '../marks/markTarget';
import {StatusSheet} from '../marks/StatusSheet';
import {useMarkActions} from '../marks/useMarkActions';

export interface PlaceActions {
  cycleStatus: (target: MarkTarget) => void;
  openChooser: (target: MarkTarget, subtitle: string) => void;
  /** Opens the detail of the target's country, at the target if it is a city. */
  openDetail: (target: MarkTarget) => void;
}

export interface PlaceActionsResult {
  actions: PlaceActions;
  /** The open status chooser, for the caller to render. */
  chooser: ReactElement | null;
}

/** Returns the actions that a list passes to each `PlaceRow`. Each of them calls `onAction`. */
export function usePlaceActions(onAction?: () => void): PlaceActionsResult {
  const navigation = useNavigation();
  const {cycleStatus} = useMarkActions();
  const [selection, setSelection] = useState<{
    target: MarkTarget;
    subtitle: string;
  } | null>(null);

  const actions = useMemo<PlaceActions>(
    () => ({
      cycleStatus(target) {
        cycleStatus(target);
        onAction?.();
      },
      openChooser(target, subtitle) {
        setSelection({target, subtitle});
        onAction?.();
      },
      openDetail({kind, refId, countryIso2}) {
        navigation.navigate('CountryDetail', {
          iso2: countryIso2,
          cityId: kind === 'city' ? Number(refId) : undefined,
        });
        onAction?.();
      },
    }),
    [cycleStatus, navigation, onAction],
  );

  return {
    actions,
    chooser: selection && (
      <StatusSheet {...selection} onClose={() => setSelection(null)} />
    ),
  };
}
