import type {Place} from '../../app/domain/import/gazetteer';
import {
  DEFAULT_CHOICES,
  type ImportChoices,
} from '../../app/domain/import/importChoices';
import type {ImportSource} from '../../app/domain/import/importSource';
import {planImport, type ImportPlan} from '../../app/domain/import/planImport';
import type {ResolvedImport} from '../../app/domain/import/resolveSource';
import {
  applyImport,
  readSavedData,
  type ImportResult,
} from '../../app/services/importExport/applyImport';
import type {ImportContext} from '../../app/services/importExport/ImportContext';
import {matchSource} from '../../app/services/importExport/matchSource';
import {readImportFile} from '../../app/services/importExport/readImportFile';
import {createImportContext, createImportControl} from './createImportContext';
import type {SeededServicesOptions} from './createSeededServices';
import type {TestServices} from './createTestServices';

type FileContent = string | Uint8Array;

export interface ImportHarness {
  context: ImportContext & TestServices;
  readSource(content: FileContent): Promise<ImportSource>;
  previewFile(
    content: FileContent,
    choices?: Partial<ImportChoices>,
  ): Promise<{resolvedImport: ResolvedImport; plan: ImportPlan}>;
  importFile(
    content: FileContent,
    choices?: Partial<ImportChoices>,
  ): Promise<ImportResult>;
}

/** Returns "FR", "US-CA" or "Paris, Texas". */
export function describePlace({refId, city}: Place): string {
  return city ? `${city.name}, ${city.admin1}` : refId;
}

/** Runs the import services on a picked file, with real SQLite and the real reference data. */
export async function createImportHarness(
  options?: SeededServicesOptions,
): Promise<ImportHarness> {
  const context = await createImportContext(options);

  async function readSource(content: FileContent): Promise<ImportSource> {
    const path = `${context.fileSystem.cacheDirectory}/pickedFile`;
    await context.fileSystem.appendBytes(path, Buffer.from(content));
    return (await readImportFile(context, path))(null);
  }

  async function resolveFile(content: FileContent): Promise<ResolvedImport> {
    return matchSource(
      context.referenceDatabase,
      await readSource(content),
      'en',
      createImportControl(),
    );
  }

  return {
    context,
    readSource,
    async previewFile(content, choices) {
      const resolvedImport = await resolveFile(content);
      const savedData = await readSavedData(context.userDatabase);
      return {
        resolvedImport,
        plan: planImport(
          resolvedImport,
          {...DEFAULT_CHOICES, ...choices},
          savedData,
        ),
      };
    },
    async importFile(content, choices) {
      return applyImport(
        context,
        await resolveFile(content),
        {...DEFAULT_CHOICES, ...choices},
        createImportControl(),
      );
    },
  };
}
