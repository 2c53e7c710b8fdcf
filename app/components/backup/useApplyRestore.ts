import {useQueryClient} from '@tanstack/react-query';

import type {Snapshot} from '../../../contracts/snapshot';
import {isRightToLeft} from '../../domain/locales';
import {createI18n} from '../../i18n/createI18n';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';

/** Returns a function that applies a restored `snapshot` to the running app. */
export function useApplyRestore(): (snapshot: Snapshot) => Promise<void> {
  const queryClient = useQueryClient();
  const {device} = useServices();

  return async ({settings: {locale}}) => {
    // The confirmation announced the restart, and iOS cannot show a second dialog over the open one.
    if (isRightToLeft(locale) !== device.isRightToLeft()) {
      await device.restartWithDirection(isRightToLeft(locale));
    }
    await queryClient.invalidateQueries({
      queryKey: QUERY_KEYS.userData,
      refetchType: 'all',
    });
    // The caller's `t` still has the language from before the restore.
    showSnackbar(createI18n(locale).t('backup.restored'));
  };
}
