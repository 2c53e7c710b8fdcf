import {useCallback, useState} from 'react';

import {getToday} from '../../../domain/dates';
import type {TripDraft} from '../../../domain/trips';
import {useServices} from '../../../providers/ServicesContext';
import type {TripDetails} from '../useTripDetails';

type DraftChange =
  Partial<TripDraft> | ((draft: TripDraft) => Partial<TripDraft>);

export type UpdateDraft = (change: DraftChange) => void;

interface TripDraftState {
  draft: TripDraft;
  isDirty: boolean;
  updateDraft: UpdateDraft;
}

function createEmptyDraft(id: string): TripDraft {
  const today = getToday();
  return {
    id,
    name: '',
    startDate: today,
    endDate: today,
    note: '',
    countryIso2s: [],
    cityIds: [],
    photos: [],
  };
}

function toDraft({trip, photos}: TripDetails): TripDraft {
  const {id, name, startDate, endDate, note, countryIso2s, cityIds} = trip;
  return {
    id,
    name,
    startDate,
    endDate,
    note: note ?? '',
    countryIso2s,
    cityIds,
    photos,
  };
}

/** A new trip gets its id here, so repeating a save updates one trip. */
export function useTripDraft(savedDetails: TripDetails | null): TripDraftState {
  const {device} = useServices();
  const [initialDraft] = useState(() =>
    savedDetails
      ? toDraft(savedDetails)
      : createEmptyDraft(device.createUuid()),
  );
  const [draft, setDraft] = useState(initialDraft);

  const updateDraft = useCallback<UpdateDraft>(change => {
    setDraft(current => ({
      ...current,
      ...(typeof change === 'function' ? change(current) : change),
    }));
  }, []);

  return {
    draft,
    isDirty: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    updateDraft,
  };
}
