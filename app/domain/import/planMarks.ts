import {isVisited, type MarkValue} from '../marks';
import type {MarkStatus, PlaceMark} from '../userData';
import {createCountryPlace, getPlaceKey, type Place} from './gazetteer';
import {getChosenPlace, type ImportChoices} from './importChoices';
import type {ResolvedMark} from './resolveSource';

export interface PlannedMark {
  key: string;
  place: Place;
  /** The input's value merged with `savedMark`. */
  value: MarkValue;
  savedMark: PlaceMark | null;
  /** The city or region that proposes this country, if the input does not list the country itself. */
  proposedBy: Place | null;
  isExcluded: boolean;
}

const STATUS_RANKS: Record<MarkStatus, number> = {want: 0, been: 1, lived: 2};

function getEarlierYear(
  first: number | null,
  second: number | null,
): number | null {
  return first === null || second === null
    ? (first ?? second)
    : Math.min(first, second);
}

/** Returns the higher status, and the earlier year. A Want mark keeps the year of an earlier visit. */
function mergeMarkValues(first: MarkValue, second: MarkValue): MarkValue {
  const {status} =
    STATUS_RANKS[second.status] > STATUS_RANKS[first.status] ? second : first;
  return {
    status,
    firstVisitedYear: getEarlierYear(
      first.firstVisitedYear,
      second.firstVisitedYear,
    ),
  };
}

/** Returns null while the mark's status question has no answer. */
function getChosenValue(
  mark: ResolvedMark,
  choices: ImportChoices,
): MarkValue | null {
  const status =
    mark.statusQuestionKey === null
      ? (mark.status ?? choices.defaultStatus)
      : choices.statusAnswers.get(mark.statusQuestionKey);
  if (!status) {
    return null;
  }
  // The year beside a wish is a plan, not a first visit.
  return {
    status,
    firstVisitedYear: isVisited(status) || mark.isLiteral ? mark.year : null,
  };
}

/** Returns one entry per place, in order of first appearance. */
export function planMarks(
  marks: readonly ResolvedMark[],
  tripPlaces: readonly Place[],
  choices: ImportChoices,
  savedMarks: readonly PlaceMark[],
): PlannedMark[] {
  const savedMarksByKey = new Map(
    savedMarks.map(mark => [getPlaceKey(mark), mark]),
  );
  const plannedMarks = new Map<string, PlannedMark>();

  function addMark(
    place: Place,
    value: MarkValue,
    proposedBy: Place | null,
  ): PlannedMark {
    const key = getPlaceKey(place);
    const savedMark = savedMarksByKey.get(key) ?? null;
    const earlierMark = plannedMarks.get(key);
    const plannedMark = {
      key,
      place,
      value: mergeMarkValues(earlierMark?.value ?? savedMark ?? value, value),
      savedMark,
      proposedBy:
        proposedBy && (earlierMark ? earlierMark.proposedBy : proposedBy),
      isExcluded: choices.excludedKeys.has(key),
    };
    plannedMarks.set(key, plannedMark);
    return plannedMark;
  }

  for (const mark of marks) {
    const place = getChosenPlace(mark, choices);
    const value = getChosenValue(mark, choices);
    if (place !== null && value !== null) {
      const {isExcluded} = addMark(place, value, null);
      if (place.kind !== 'country' && !mark.isLiteral && !isExcluded) {
        addMark(createCountryPlace(place.countryIso2), value, place);
      }
    }
  }
  for (const place of tripPlaces) {
    addMark(place, {status: 'been', firstVisitedYear: null}, null);
  }
  return [...plannedMarks.values()];
}

export function changesMark({value, savedMark}: PlannedMark): boolean {
  return (
    value.status !== savedMark?.status ||
    value.firstVisitedYear !== savedMark.firstVisitedYear
  );
}
