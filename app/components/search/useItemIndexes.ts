import {useMemo} from 'react';

import {createItemIndex, type ItemIndex} from '../../domain/itemSearch';
import type {TripSummary} from '../../domain/trips';
import type {WishItem} from '../../domain/userData';
import {useTrips} from '../trips/useTrips';
import {useWishItems} from '../wishlist/useWishItems';

export interface ItemIndexes {
  tripIndex: ItemIndex<TripSummary>;
  wishIndex: ItemIndex<WishItem>;
}

interface ItemIndexesResult {
  /** Undefined until both the trips and the wishlist have loaded. */
  indexes: ItemIndexes | undefined;
  isError: boolean;
  refetch: () => void;
}

export function useItemIndexes(): ItemIndexesResult {
  const tripsQuery = useTrips();
  const wishItemsQuery = useWishItems();
  const trips = tripsQuery.data;
  const wishItems = wishItemsQuery.data;
  const tripIndex = useMemo(
    () => trips && createItemIndex(trips, trip => trip.name),
    [trips],
  );
  const wishIndex = useMemo(
    () => wishItems && createItemIndex(wishItems, item => item.title),
    [wishItems],
  );

  return {
    indexes: tripIndex && wishIndex && {tripIndex, wishIndex},
    isError: tripsQuery.isError || wishItemsQuery.isError,
    refetch() {
      tripsQuery.refetch();
      wishItemsQuery.refetch();
    },
  };
}
