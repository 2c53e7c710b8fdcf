import {existsSync, rmSync} from 'node:fs';
import {readJson, writeJson} from './files';

interface StepRecord {
  inputChecksum: string;
  outputPaths: string[];
}

/**
 * Calls `buildOutputs`, which returns the paths it wrote, unless `recordPath` records
 * a finished run with the same `inputChecksum` whose outputs all exist.
 */
export function runBuildStep(
  recordPath: string,
  inputChecksum: string,
  buildOutputs: () => string[],
): void {
  if (existsSync(recordPath)) {
    const record = readJson<StepRecord>(recordPath);
    if (
      record.inputChecksum === inputChecksum &&
      record.outputPaths.every(outputPath => existsSync(outputPath))
    ) {
      return;
    }
    // An interrupted run must not leave the previous record beside partial outputs.
    rmSync(recordPath);
  }
  const record: StepRecord = {inputChecksum, outputPaths: buildOutputs()};
  writeJson(recordPath, record);
}
