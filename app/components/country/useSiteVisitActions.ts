import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {CalendarDate, UnescoVisit} from '../../domain/userData';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useDatabases} from '../../providers/DatabasesContext';
import {useFormatters} from '../../providers/LocaleProvider';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {
  deleteUnescoVisit,
  getUnescoVisits,
  saveUnescoVisits,
} from '../../services/storage/unescoVisitRepository';

type VisitUpdate = (visit: UnescoVisit | null) => UnescoVisit | null;

interface VisitChange {
  previousVisit: UnescoVisit | null;
  visit: UnescoVisit | null;
}

/** Each action stores the change and shows a snackbar with Undo, or says that it failed. */
interface SiteVisitActions {
  toggleVisit: () => void;
  setVisitDate: (visitedAt: CalendarDate | null) => void;
}

export function useSiteVisitActions(siteId: number): SiteVisitActions {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {userDatabase} = useDatabases();
  const {device} = useServices();
  const queryClient = useQueryClient();
  const runSaveOperation = useSaveOperation();

  /** The read and the write share a transaction, so a second fast tap sees the first. */
  async function writeVisit(update: VisitUpdate): Promise<VisitChange> {
    const change = await userDatabase.runTransaction(async transaction => {
      const visits = await getUnescoVisits(transaction);
      const previousVisit =
        visits.find(other => other.siteId === siteId) ?? null;
      const visit = update(previousVisit);
      await (visit
        ? saveUnescoVisits(transaction, [visit])
        : deleteUnescoVisit(transaction, siteId));
      return {previousVisit, visit};
    });
    await queryClient.invalidateQueries({queryKey: QUERY_KEYS.unescoVisits});
    return change;
  }

  function describeChange({previousVisit, visit}: VisitChange): string {
    if (!visit) {
      return t('country.site.unchecked');
    }
    if (visit.visitedAt) {
      return t('country.site.visitedOn', {date: formatDate(visit.visitedAt)});
    }
    return t(
      previousVisit ? 'country.site.dateRemoved' : 'country.site.checked',
    );
  }

  function changeVisit(update: VisitUpdate): void {
    device.playLightHaptic();
    runSaveOperation(async () => {
      const change = await writeVisit(update);
      showSnackbar(describeChange(change), [
        {
          label: t('common.undo'),
          onPress: () =>
            runSaveOperation(() => writeVisit(() => change.previousVisit)),
        },
      ]);
    });
  }

  return {
    toggleVisit: () =>
      changeVisit(visit => (visit ? null : {siteId, visitedAt: null})),
    setVisitDate: visitedAt => changeVisit(() => ({siteId, visitedAt})),
  };
}
