import type {AxiosInstance} from 'axios';

import {useDatabases} from '../../providers/DatabasesContext';
import {useServices} from '../../providers/ServicesContext';
import {createHttpClient} from '../../services/api/httpClient';
import type {BackupContext} from '../../services/backup/BackupContext';
import type {Services} from '../../services/platform/Services';

const httpClients = new WeakMap<Services, AxiosInstance>();

/** Returns the app's one axios instance, which is created on first use. */
function getHttpClient(services: Services): AxiosInstance {
  const httpClient = httpClients.get(services) ?? createHttpClient(services);
  httpClients.set(services, httpClient);
  return httpClient;
}

export function useBackupContext(): BackupContext {
  const services = useServices();
  const {userDatabase} = useDatabases();
  return {
    ...services,
    database: userDatabase,
    httpClient: getHttpClient(services),
  };
}
