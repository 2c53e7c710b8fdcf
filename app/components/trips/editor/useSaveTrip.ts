import {useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import {
  getAddedPlaces,
  toPlaceReferences,
  type TripDraft,
  type TripPlaces,
} from '../../../domain/trips';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {useDatabases} from '../../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../../providers/queryClient';
import {useServices} from '../../../providers/ServicesContext';
import {removePhotoFiles} from '../../../services/photos/photoFiles';
import {saveTrip} from '../../../services/storage/tripRepository';

interface TripSaver {
  isSaving: boolean;
  /** Resolves to whether this call saved `draft`. A call during or after a successful save does nothing. */
  saveDraft: (draft: TripDraft) => Promise<boolean>;
}

/** `savedPlaces` is null for a new trip. */
export function useSaveTrip(savedPlaces: TripPlaces | null): TripSaver {
  const {userDatabase} = useDatabases();
  const {device, fileSystem} = useServices();
  const queryClient = useQueryClient();
  const runSaveOperation = useSaveOperation();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isSubmittedRef = useRef(false);

  /** Saving marks only added places, so the other kinds of mark are unchanged. */
  function reloadAddedMarks(draft: TripDraft): Promise<void>[] {
    const addedPlaces = toPlaceReferences(getAddedPlaces(savedPlaces, draft));
    const kinds = new Set(addedPlaces.map(place => place.kind));
    return [...kinds].map(kind =>
      queryClient.refetchQueries({queryKey: QUERY_KEYS.marks(kind)}),
    );
  }

  async function writeDraft(draft: TripDraft): Promise<void> {
    const removedPhotoUris = await saveTrip(userDatabase, draft, {
      createUuid: () => device.createUuid(),
      now: new Date().toISOString(),
    });
    await Promise.all([
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.trips}),
      ...reloadAddedMarks(draft),
      removePhotoFiles(fileSystem, removedPhotoUris),
    ]);
  }

  async function saveDraft(draft: TripDraft): Promise<boolean> {
    if (isSubmittedRef.current) {
      return false;
    }
    isSubmittedRef.current = true;
    setIsSaving(true);
    const isSaved = await runSaveOperation(() => writeDraft(draft));
    if (!isSaved) {
      isSubmittedRef.current = false;
      setIsSaving(false);
    }
    return isSaved;
  }

  return {isSaving, saveDraft};
}
