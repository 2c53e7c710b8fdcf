import {createContext} from 'react';

import type {SqlDatabase} from '../services/storage/sqlDatabase';
import {useRequiredContext} from './useRequiredContext';

export interface Databases {
  userDatabase: SqlDatabase;
  referenceDatabase: SqlDatabase;
}

export const DatabasesContext = createContext<Databases | null>(null);

export function useDatabases(): Databases {
  return useRequiredContext(DatabasesContext);
}
