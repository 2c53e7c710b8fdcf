import type {MarkStatus, PlaceMark} from './userData';

/** The part of a mark that the user chooses. */
export type MarkValue = Pick<PlaceMark, 'status' | 'firstVisitedYear'>;

/** The marks of one kind, keyed by `refId`. */
export type MarkMap = ReadonlyMap<string, PlaceMark>;

export const MIN_VISIT_YEAR = 1900;

export function isVisited(status: MarkStatus | null | undefined): boolean {
  return status === 'been' || status === 'lived';
}

/** Returns the status after `status` in the cycle none, Been, Want, Lived. */
export function getNextStatus(status: MarkStatus | null): MarkStatus | null {
  switch (status) {
    case null:
      return 'been';
    case 'been':
      return 'want';
    case 'want':
      return 'lived';
    case 'lived':
      return null;
  }
}

/** Returns `value` with `status` and its year unchanged, or null if `status` is null. */
export function applyStatus(
  value: MarkValue | null,
  status: MarkStatus | null,
): MarkValue | null {
  return status && {status, firstVisitedYear: value?.firstVisitedYear ?? null};
}

/** Returns `value` with a first-visited `year`. A year on an unvisited place makes it Been. */
export function applyVisitYear(
  value: MarkValue | null,
  year: number | null,
): MarkValue | null {
  if (year === null) {
    return value && {status: value.status, firstVisitedYear: null};
  }
  return {
    status: value?.status === 'lived' ? 'lived' : 'been',
    firstVisitedYear: year,
  };
}

/** Returns the `refId` of each Been or Lived mark in `marks`. */
export function getVisitedRefIds(marks: MarkMap): string[] {
  return Array.from(marks.values())
    .filter(mark => isVisited(mark.status))
    .map(mark => mark.refId);
}
