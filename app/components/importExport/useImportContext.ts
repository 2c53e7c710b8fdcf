import {useMemo} from 'react';

import {useDatabases} from '../../providers/DatabasesContext';
import {useServices} from '../../providers/ServicesContext';
import type {ImportContext} from '../../services/importExport/ImportContext';

export function useImportContext(): ImportContext {
  const services = useServices();
  const databases = useDatabases();
  return useMemo(() => ({...services, ...databases}), [services, databases]);
}
