import {
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {MarkMap} from '../../domain/marks';
import {computeWorldProgress, type WorldProgress} from '../../domain/progress';
import type {MarkKind, PlaceMark} from '../../domain/userData';
import {useDatabases} from '../../providers/DatabasesContext';
import {MarksContext} from '../../providers/MarksContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useRequiredContext} from '../../providers/useRequiredContext';
import {getCountries} from '../../services/reference/countries';
import {getMarks} from '../../services/storage/markRepository';
import type {SqlDatabase} from '../../services/storage/sqlDatabase';

export function createMarksQuery(
  database: SqlDatabase,
  kind: MarkKind,
): UseSuspenseQueryOptions<MarkMap> {
  return {
    queryKey: QUERY_KEYS.marks(kind),
    queryFn: async () =>
      new Map((await getMarks(database, kind)).map(mark => [mark.refId, mark])),
  };
}

export function useMarks(kind: MarkKind): MarkMap {
  return useRequiredContext(MarksContext)[kind];
}

/** Re-renders the caller only when this place's mark changes. */
export function useMark(kind: MarkKind, refId: string): PlaceMark | null {
  const query = createMarksQuery(useDatabases().userDatabase, kind);
  return useSuspenseQuery({...query, select: marks => marks.get(refId) ?? null})
    .data;
}

export function useWorldProgress(): WorldProgress {
  const countryMarks = useMarks('country');
  return useMemo(
    () => computeWorldProgress(getCountries(), countryMarks),
    [countryMarks],
  );
}
