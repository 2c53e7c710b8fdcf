import assert from 'node:assert/strict';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  type BundleSource,
  findDevelopmentSources,
  findNetworkSources,
} from './bundleSources';
import {
  type Checks,
  EXPO_ENVIRONMENT,
  ICON_FONT_PATH,
  listFilePaths,
  listFontPaths,
  type NativePlatform,
  readJson,
  readText,
  REFERENCE_DATABASE_PATH,
  runCommand,
} from './projectFiles';

/** `.invalid` is reserved and never resolves. The bundle is built, not run. */
const BACKUP_SERVER_URL = 'https://backup.invalid';

/** Metro caches transformed code in TMPDIR, and a real release must never reuse code with `BACKUP_SERVER_URL` inlined. */
const METRO_CACHE_DIRECTORY = path.resolve('.cache/nativeChecks/metro');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function readBundleSources(sourceMapPath: string): BundleSource[] {
  const {sources, sourcesContent} = readJson<{
    sources: string[];
    sourcesContent: (string | null)[];
  }>(sourceMapPath);
  return sources.map((sourcePath, index) => ({
    path: sourcePath
      .replace(process.cwd(), '')
      .replaceAll('\\', '/')
      .replace(/^\//, ''),
    content: sourcesContent[index] ?? '',
  }));
}

function formatTotalSize(filePaths: readonly string[]): string {
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** The checks run in order: the first builds the bundle that the others read. */
export function createBundleChecks(platform: NativePlatform): Checks {
  const outputDirectory = path.resolve('.cache/nativeChecks', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  const assetDirectory = path.join(outputDirectory, 'assets');

  return {
    [`The ${platform} release bundle builds`]: async () => {
      rmSync(outputDirectory, {recursive: true, force: true});
      mkdirSync(outputDirectory, {recursive: true});
      mkdirSync(METRO_CACHE_DIRECTORY, {recursive: true});
      await runCommand(
        process.execPath,
        [
          require.resolve('expo/bin/cli'),
          'export:embed',
          ...['--platform', platform, '--entry-file', 'index.js'],
          ...['--dev', 'false', '--minify', 'false'],
          ...['--bundle-output', bundlePath],
          ...['--sourcemap-output', sourceMapPath],
          ...['--assets-dest', assetDirectory],
        ],
        {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_BACKUP_SERVER_URL: BACKUP_SERVER_URL,
          TMPDIR: METRO_CACHE_DIRECTORY,
        },
      );
      assert(
        readText(bundlePath).includes(BACKUP_SERVER_URL),
        'EXPO_PUBLIC_BACKUP_SERVER_URL was not inlined',
      );
    },

    [`The ${platform} bundle has no development, server or web source`]: () => {
      const sources = readBundleSources(sourceMapPath);
      assert(
        sources.some(source => source.path === 'App.tsx'),
        'The source map does not list App.tsx',
      );
      assert.deepEqual(findDevelopmentSources(sources), []);
    },

    [`Only the backup client makes requests in the ${platform} bundle`]: () => {
      assert.deepEqual(
        findNetworkSources(readBundleSources(sourceMapPath)),
        [],
      );
    },

    [`The ${platform} bundle compiles to Hermes bytecode`]: async () => {
      await runCommand(
        `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
        // As in a release build, the source map takes the debug information out of the bytecode.
        [
          '-O',
          '-w',
          '-emit-binary',
          '-output-source-map',
          '-out',
          bytecodePath,
          bundlePath,
        ],
      );
      const assetPaths = [
        ...listFilePaths(assetDirectory),
        ...listFontPaths(),
        ICON_FONT_PATH,
        REFERENCE_DATABASE_PATH,
      ];
      console.log(
        `     ${platform}: bytecode ${formatTotalSize([bytecodePath])}, assets ${formatTotalSize(assetPaths)}`,
      );
    },
  };
}
