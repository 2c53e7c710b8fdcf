import {renameSync, writeFileSync} from 'node:fs';

import {runBuild} from '@expo/metro/metro';

import {loadMetroWebConfig} from './metroWebConfig';
import {PREVIEW_ENTRY_PATH} from './projectPaths';

/** Writes a production bundle of the preview. The rename hides a partial file from concurrent readers. */
async function writeBundle(outputPath: string): Promise<void> {
  const {code} = await runBuild(await loadMetroWebConfig(), {
    entry: PREVIEW_ENTRY_PATH,
    platform: 'web',
    dev: false,
    minify: false,
  });
  const temporaryPath = `${outputPath}.${process.pid}`;
  writeFileSync(temporaryPath, code);
  renameSync(temporaryPath, outputPath);
}

writeBundle(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
