import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {MarkMap, MarkValue} from '../../domain/marks';
import type {PlaceMark, PlaceReference} from '../../domain/userData';
import {useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {
  deleteMarks,
  getMark,
  saveMarks,
} from '../../services/storage/markRepository';

export type MarkUpdate = (value: MarkValue | null) => MarkValue | null;

interface MarkChange {
  previousMark: PlaceMark | null;
  mark: PlaceMark | null;
}

/**
 * Returns a function that applies `update` to the stored mark and then to the cache.
 * The read and the write share a transaction, so each of several fast taps sees the one before.
 */
export function useWriteMark(): (
  place: PlaceReference,
  update: MarkUpdate,
) => Promise<MarkChange> {
  const {userDatabase} = useDatabases();
  const {device} = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    async ({kind, refId}, update) => {
      const change = await userDatabase.runTransaction<MarkChange>(
        async transaction => {
          const previousMark = await getMark(transaction, {kind, refId});
          const value = update(previousMark);
          const mark = value && {
            id: previousMark?.id ?? device.createUuid(),
            kind,
            refId,
            status: value.status,
            firstVisitedYear: value.firstVisitedYear,
            updatedAt: new Date().toISOString(),
          };
          await (mark
            ? saveMarks(transaction, [mark])
            : deleteMarks(transaction, [{kind, refId}]));
          return {previousMark, mark};
        },
      );

      queryClient.setQueryData<MarkMap>(QUERY_KEYS.marks(kind), cachedMarks => {
        const marks = new Map(cachedMarks);
        if (change.mark) {
          marks.set(refId, change.mark);
        } else {
          marks.delete(refId);
        }
        return marks;
      });
      return change;
    },
    [device, queryClient, userDatabase],
  );
}
