import {useSuspenseQuery} from '@tanstack/react-query';
import {useMemo, type ReactElement, type ReactNode} from 'react';

import {createMarksQuery} from '../components/marks/useMarks';
import {useDatabases} from './DatabasesContext';
import {MarksContext} from './MarksContext';

interface MarksProviderProps {
  children: ReactNode;
}

/**
 * Provides the cached marks as a context, whose updates React can defer, unlike those of a query.
 * Start-up loads the marks, so this never suspends.
 */
export function MarksProvider({children}: MarksProviderProps): ReactElement {
  const {userDatabase} = useDatabases();
  const country = useSuspenseQuery(
    createMarksQuery(userDatabase, 'country'),
  ).data;
  const region = useSuspenseQuery(
    createMarksQuery(userDatabase, 'region'),
  ).data;
  const city = useSuspenseQuery(createMarksQuery(userDatabase, 'city')).data;
  const marks = useMemo(
    () => ({country, region, city}),
    [city, country, region],
  );

  return <MarksContext value={marks}>{children}</MarksContext>;
}
