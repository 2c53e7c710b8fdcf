import {useQueryClient} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  applyStatus,
  applyVisitYear,
  getNextStatus,
  isVisited,
  type MarkMap,
  type MarkValue,
} from '../../domain/marks';
import type {MarkStatus} from '../../domain/userData';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useLocale} from '../../providers/LocaleProvider';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import type {SnackbarAction} from '../../ui/Snackbar';
import {createCountryTarget, type MarkTarget} from './markTarget';
import {useWriteMark, type MarkUpdate} from './useWriteMark';

/** Each action stores the change and shows a snackbar with Undo, or says that it failed. */
export interface MarkActions {
  setStatus: (target: MarkTarget, status: MarkStatus | null) => void;
  /** Sets `status`, or clears the mark if it already has it. */
  toggleStatus: (target: MarkTarget, status: MarkStatus) => void;
  cycleStatus: (target: MarkTarget) => void;
  setVisitYear: (target: MarkTarget, year: number | null) => void;
}

/** A list calls this once and passes the actions to its rows, since it remembers the years of cycled rows. */
export function useMarkActions(): MarkActions {
  const {t} = useTranslation();
  const locale = useLocale();
  const {device} = useServices();
  const queryClient = useQueryClient();
  const writeMark = useWriteMark();
  const runSaveOperation = useSaveOperation();
  const [cycledYearsByPlace] = useState(() => new Map<string, number | null>());

  return useMemo(() => {
    function describeStatus(
      {name}: MarkTarget,
      value: MarkValue | null,
    ): string {
      return value
        ? t('marks.marked', {name, status: t(`status.${value.status}`)})
        : t('marks.cleared', {name});
    }

    function describeYear({name}: MarkTarget, value: MarkValue | null): string {
      const year = value?.firstVisitedYear;
      return year
        ? t('marks.yearSet', {name, year})
        : t('marks.yearRemoved', {name});
    }

    function getCountryActions(
      target: MarkTarget,
      value: MarkValue | null,
    ): SnackbarAction[] {
      const countryMark = queryClient
        .getQueryData<MarkMap>(QUERY_KEYS.marks('country'))
        ?.get(target.countryIso2);
      if (
        target.kind === 'country' ||
        !value ||
        !isVisited(value.status) ||
        isVisited(countryMark?.status)
      ) {
        return [];
      }
      const country = createCountryTarget(target.countryIso2, locale);
      return [
        {
          label: t('marks.markCountryToo', {country: country.name}),
          onPress: () => setStatus(country, value.status),
        },
      ];
    }

    function changeMark(
      target: MarkTarget,
      update: MarkUpdate,
      describeChange = describeStatus,
    ): void {
      device.playLightHaptic();
      runSaveOperation(async () => {
        const {previousMark, mark} = await writeMark(target, update);
        if (previousMark || mark) {
          showSnackbar(describeChange(target, mark), [
            ...getCountryActions(target, mark),
            {
              label: t('common.undo'),
              onPress: () =>
                runSaveOperation(() => writeMark(target, () => previousMark)),
            },
          ]);
        }
      });
    }

    function setStatus(target: MarkTarget, status: MarkStatus | null): void {
      changeMark(target, value => applyStatus(value, status));
    }

    return {
      setStatus,
      toggleStatus: (target, status) =>
        changeMark(target, value =>
          applyStatus(value, value?.status === status ? null : status),
        ),
      cycleStatus: target =>
        changeMark(target, value => {
          const placeKey = `${target.kind}:${target.refId}`;
          const firstVisitedYear = value
            ? value.firstVisitedYear
            : (cycledYearsByPlace.get(placeKey) ?? null);
          const status = getNextStatus(value?.status ?? null);
          cycledYearsByPlace.set(placeKey, firstVisitedYear);
          return status && {status, firstVisitedYear};
        }),
      setVisitYear: (target, year) =>
        changeMark(target, value => applyVisitYear(value, year), describeYear),
    };
  }, [
    cycledYearsByPlace,
    device,
    locale,
    queryClient,
    runSaveOperation,
    t,
    writeMark,
  ]);
}
