import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';

import {FatalErrorScreen} from '../components/startup/FatalErrorScreen';
import {selectLocale} from '../domain/locales';
import {DatabasesContext} from './DatabasesContext';
import {loadStartupData} from './loadStartupData';
import {LocaleProvider} from './LocaleProvider';
import {useServices} from './ServicesContext';

interface DatabaseProviderProps {
  children: ReactNode;
}

/** Keeps the launch screen up until the stored data, and with it the theme, is loaded. */
export function DatabaseProvider({
  children,
}: DatabaseProviderProps): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    data: databases,
    isFetched,
    refetch,
  } = useQuery({
    queryKey: ['databases'],
    queryFn: () => loadStartupData(services, queryClient),
    staleTime: 'static',
  });

  useEffect(() => {
    if (isFetched) {
      services.device.hideLaunchScreen();
    }
  }, [isFetched, services]);

  if (databases) {
    return <DatabasesContext value={databases}>{children}</DatabasesContext>;
  }
  if (!isFetched) {
    return null;
  }
  return (
    <LocaleProvider locale={selectLocale(services.device.getLanguageTags())}>
      <FatalErrorScreen cause="databaseError" onRetry={() => refetch()} />
    </LocaleProvider>
  );
}
