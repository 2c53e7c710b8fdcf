import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {WishItem} from '../../domain/userData';
import {useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {getWishItems} from '../../services/storage/wishRepository';

/** Loads every item, newest first. */
export function useWishItems(): UseQueryResult<WishItem[]> {
  const {userDatabase} = useDatabases();
  return useQuery({
    queryKey: QUERY_KEYS.wishItems,
    queryFn: () => getWishItems(userDatabase),
  });
}
