import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {WishItem} from '../../domain/userData';
import type {WishCompletion} from '../../domain/wishes';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {
  deleteWishItem,
  saveWishItems,
  updateWishCompletion,
} from '../../services/storage/wishRepository';

/** Each action resolves to whether it was stored, and tells the user if it was not. */
export interface WishActions {
  saveItem: (item: WishItem) => Promise<boolean>;
  toggleItem: (item: WishItem) => Promise<boolean>;
  deleteItem: (item: WishItem) => Promise<boolean>;
}

export function useWishActions(): WishActions {
  const {t} = useTranslation();
  const {userDatabase} = useDatabases();
  const {device} = useServices();
  const queryClient = useQueryClient();
  const runSaveOperation = useSaveOperation();

  return useMemo(() => {
    /** Unchanged items keep their identity, so their rows do not re-render. */
    function updateCachedItems(
      update: (items: WishItem[]) => WishItem[],
    ): void {
      queryClient.setQueryData<WishItem[]>(
        QUERY_KEYS.wishItems,
        items => items && update(items),
      );
    }

    function offerUndo(message: string, undo: () => Promise<void>): void {
      showSnackbar(message, [
        {label: t('common.undo'), onPress: () => runSaveOperation(undo)},
      ]);
    }

    async function saveItem(item: WishItem): Promise<void> {
      await saveWishItems(userDatabase, [item]);
      await queryClient.invalidateQueries({queryKey: QUERY_KEYS.wishItems});
    }

    async function saveCompletion(
      id: string,
      {done, doneAt}: WishCompletion,
    ): Promise<void> {
      await updateWishCompletion(userDatabase, id, {done, doneAt});
      updateCachedItems(items =>
        items.map(item => (item.id === id ? {...item, done, doneAt} : item)),
      );
    }

    async function toggleItem(item: WishItem): Promise<void> {
      const done = !item.done;
      device.playLightHaptic();
      await saveCompletion(item.id, {
        done,
        doneAt: done ? new Date().toISOString() : null,
      });
      offerUndo(
        t(done ? 'wishlist.completed' : 'wishlist.reopened', {
          title: item.title,
        }),
        () => saveCompletion(item.id, item),
      );
    }

    async function deleteItem(item: WishItem): Promise<void> {
      await deleteWishItem(userDatabase, item.id);
      updateCachedItems(items => items.filter(({id}) => id !== item.id));
      offerUndo(t('wishlist.deleted', {title: item.title}), () =>
        saveItem(item),
      );
    }

    return {
      saveItem: item => runSaveOperation(() => saveItem(item)),
      toggleItem: item => runSaveOperation(() => toggleItem(item)),
      deleteItem: item => runSaveOperation(() => deleteItem(item)),
    };
  }, [device, queryClient, runSaveOperation, t, userDatabase]);
}
