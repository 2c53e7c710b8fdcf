import {getToday} from '../../domain/dates';
import type {BackupContext} from './BackupContext';
import type {OperationControl} from './operationControl';
import {packArchive, type PackedArchive} from './packArchive';
import {getExportDirectory, runWithStagingDirectory} from './temporaryFiles';

/** Writes the full archive, named by today's date, to the directory that the share sheet can read. */
export function exportArchive(
  context: BackupContext,
  control: OperationControl,
): Promise<PackedArchive> {
  const {fileSystem} = context;
  const exportDirectory = getExportDirectory(fileSystem);
  const path = `${exportDirectory}/Farflung-${getToday()}.zip`;

  return runWithStagingDirectory(context, async stagingDirectory => {
    await fileSystem.removePath(exportDirectory);
    const archive = await packArchive(context, stagingDirectory, control);
    await fileSystem.createDirectory(exportDirectory);
    await fileSystem.moveFile(archive.path, path);
    return {...archive, path};
  });
}
