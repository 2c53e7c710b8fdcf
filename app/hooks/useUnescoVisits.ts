import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {UnescoVisit} from '../domain/userData';
import {useDatabases} from '../providers/DatabasesContext';
import {QUERY_KEYS} from '../providers/queryClient';
import {getUnescoVisits} from '../services/storage/unescoVisitRepository';

export function useUnescoVisits(): UseQueryResult<UnescoVisit[]> {
  const {userDatabase} = useDatabases();
  return useQuery({
    queryKey: QUERY_KEYS.unescoVisits,
    queryFn: () => getUnescoVisits(userDatabase),
  });
}
