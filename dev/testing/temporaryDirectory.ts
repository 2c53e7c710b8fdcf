import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {addCleanupTask} from './cleanupTasks';

/** Creates a directory that is removed after the current test or benchmark. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'farflung-'));
  addCleanupTask(() =>
    rmSync(directory, {recursive: true, force: true, maxRetries: 3}),
  );
  return directory;
}
