import type {TripSummary} from '../trips';
import type {PlaceMark} from '../userData';
import type {ImportChoices} from './importChoices';
import {changesMark, planMarks, type PlannedMark} from './planMarks';
import {changesTrip, planTrips, type PlannedTrip} from './planTrips';
import type {ResolvedImport} from './resolveSource';

/** The user's data that an import merges into. */
export interface SavedData {
  marks: readonly PlaceMark[];
  trips: readonly TripSummary[];
  isPro: boolean;
}

export interface ImportPlan {
  marks: PlannedMark[];
  trips: PlannedTrip[];
}

/** Returns what the preview lists: entries that change data, exist already or are deselected. */
export function planImport(
  resolvedImport: ResolvedImport,
  choices: ImportChoices,
  savedData: SavedData,
): ImportPlan {
  const trips = planTrips(
    resolvedImport.trips,
    choices,
    savedData.trips,
    savedData.isPro,
  );
  const tripPlaces = trips
    .filter(trip => !trip.isExcluded)
    .flatMap(trip => trip.markedPlaces);
  return {
    marks: planMarks(
      resolvedImport.marks,
      tripPlaces,
      choices,
      savedData.marks,
    ),
    trips,
  };
}

/** Returns the part of `plan` that is written. */
export function getSelectedChanges({marks, trips}: ImportPlan): ImportPlan {
  return {
    marks: marks.filter(mark => changesMark(mark) && !mark.isExcluded),
    trips: trips.filter(trip => changesTrip(trip) && !trip.isExcluded),
  };
}
