import type {MarkMap} from '../../domain/marks';
import type {MarkStatus} from '../../domain/userData';

export type StatusFilter = MarkStatus | 'all';

/** The statuses that the map draws, by country `iso2` and by region id. */
export type MapStatuses = ReadonlyMap<string, MarkStatus>;

export function matchesFilter(
  status: MarkStatus,
  filter: StatusFilter,
): boolean {
  return filter === 'all' || status === filter;
}

export function selectMapStatuses(
  markMaps: readonly MarkMap[],
  filter: StatusFilter,
  hiddenIso2s: ReadonlySet<string>,
): MapStatuses {
  return new Map(
    markMaps
      .flatMap(marks => [...marks.values()])
      // A region's id starts with its country's code.
      .filter(
        ({refId, status}) =>
          matchesFilter(status, filter) && !hiddenIso2s.has(refId.slice(0, 2)),
      )
      .map(({refId, status}) => [refId, status]),
  );
}
