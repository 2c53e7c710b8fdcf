import type {AxiosInstance} from 'axios';

import type {Device} from '../platform/Device';
import type {Services} from '../platform/Services';
import type {SqlDatabase} from '../storage/sqlDatabase';

/** The dependencies of backup, restore, archive export and sign-in. */
export interface BackupContext extends Pick<
  Services,
  'archiver' | 'fileSystem' | 'keychain'
> {
  database: SqlDatabase;
  device: Pick<Device, 'createUuid'>;
  httpClient: AxiosInstance;
}
