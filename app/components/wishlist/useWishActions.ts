import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {WishItem} from '../../domain/userData';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {
  deleteWishItem,
  saveWishItems,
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
    function runWrite(write: () => Promise<void>): Promise<boolean> {
      return runSaveOperation(async () => {
        await write();
        await queryClient.invalidateQueries({queryKey: QUERY_KEYS.wishItems});
      });
    }

    function saveItem(item: WishItem): Promise<boolean> {
      return runWrite(() => saveWishItems(userDatabase, [item]));
    }

    function offerUndo(message: string, item: WishItem): void {
      showSnackbar(message, [
        {label: t('common.undo'), onPress: () => saveItem(item)},
      ]);
    }

    return {
      saveItem,
      toggleItem: item =>
        runWrite(async () => {
          const done = !item.done;
          device.playLightHaptic();
          await saveWishItems(userDatabase, [
            {...item, done, doneAt: done ? new Date().toISOString() : null},
          ]);
          offerUndo(
            t(done ? 'wishlist.completed' : 'wishlist.reopened', {
              title: item.title,
            }),
            item,
          );
        }),
      deleteItem: item =>
        runWrite(async () => {
          await deleteWishItem(userDatabase, item.id);
          offerUndo(t('wishlist.deleted', {title: item.title}), item);
        }),
    };
  }, [device, queryClient, runSaveOperation, t, userDatabase]);
}
