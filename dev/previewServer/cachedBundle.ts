import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from './projectPaths';

const BUNDLE_PATH = path.join(PROJECT_ROOT, '.cache/preview.bundle.js');
const SOURCE_DIRECTORIES = ['app', 'assets', 'contracts', 'dev'];
const SOURCE_FILES = [
  'App.tsx',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];
const BUNDLED_FILE = /(?<!\.test|manifest)\.(js|json|ts|tsx)$/;

function getLatestSourceTime(): number {
  const filePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true})
      .map(name => `${directory}/${name}`),
  );
  return Math.max(
    ...[...SOURCE_FILES, ...filePaths]
      .filter(filePath => BUNDLED_FILE.test(filePath))
      .map(filePath => fs.statSync(path.join(PROJECT_ROOT, filePath)).mtimeMs),
  );
}

/** Builds the production preview bundle if a source file is newer, and returns its path. */
export function buildCachedBundle(): string {
  const bundleTime = fs.statSync(BUNDLE_PATH, {throwIfNoEntry: false})?.mtimeMs;
  if (bundleTime === undefined || bundleTime < getLatestSourceTime()) {
    const startTime = new Date();
    fs.mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
    // Metro cannot run inside Jest's module sandbox.
    execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', `${__dirname}/writeBundle.ts`, BUNDLE_PATH],
      {cwd: PROJECT_ROOT, env: {...process.env, NODE_ENV: 'production'}},
    );
    fs.utimesSync(BUNDLE_PATH, startTime, startTime);
  }
  return BUNDLE_PATH;
}
