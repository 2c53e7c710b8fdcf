import type {
  ImportContext,
  ImportControl,
} from '../../app/services/importExport/ImportContext';
import {
  createReferenceDatabase,
  openUserDatabase,
} from '../../app/services/storage/openDatabases';
import {
  createSeededServices,
  type SeededServicesOptions,
} from './createSeededServices';
import type {TestServices} from './createTestServices';

export async function createImportContext(
  options?: SeededServicesOptions,
): Promise<ImportContext & TestServices> {
  const services = await createSeededServices(options);
  return {
    ...services,
    userDatabase: await openUserDatabase(services.databaseDriver, 'en'),
    referenceDatabase: createReferenceDatabase(services.databaseDriver),
  };
}

export function createImportControl(): ImportControl {
  return {signal: new AbortController().signal, onProgress: () => undefined};
}
