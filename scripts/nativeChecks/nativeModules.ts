import assert from 'node:assert/strict';
import {existsSync, mkdirSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {
  type Checks,
  type NativePlatform,
  readJson,
  runCommand,
} from './projectFiles';

const CODEGEN_DIRECTORY = '.cache/nativeChecks/codegen';

interface ExpoModuleList {
  modules: {packageName: string; projects?: {sourceDir: string}[]}[];
}

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: {android?: {sourceDir: string}}}>;
}

async function runAutolinking<Result>(
  ...commandArguments: string[]
): Promise<Result> {
  return JSON.parse(
    await runCommand(process.execPath, [
      require.resolve('expo/bin/autolinking'),
      ...commandArguments,
      '--json',
    ]),
  );
}

function resolveLinkedModules(
  platform: NativePlatform,
): Promise<[ExpoModuleList, ReactNativeConfig]> {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  return Promise.all([
    runAutolinking<ExpoModuleList>('resolve', '--platform', expoPlatform),
    runAutolinking<ReactNativeConfig>(
      'react-native-config',
      '--platform',
      platform,
    ),
  ]);
}

export async function listAndroidLibraryDirectories(): Promise<string[]> {
  const [expo, reactNative] = await resolveLinkedModules('android');
  return [
    ...expo.modules.flatMap(({projects = []}) => projects),
    ...Object.values(reactNative.dependencies).flatMap(
      ({platforms}) => platforms.android ?? [],
    ),
  ].map(library => library.sourceDir);
}

async function assertModulesLinked(platform: NativePlatform): Promise<void> {
  const [expo, reactNative] = await resolveLinkedModules(platform);
  const linkedNames = [
    ...expo.modules.map(({packageName}) => packageName),
    ...Object.keys(reactNative.dependencies),
  ];
  const expectedNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/${platform}`),
  );
  assert.deepEqual(
    ['store-billing', ...expectedNames].filter(
      name => !linkedNames.includes(name),
    ),
    [],
  );
}

function listSpecDirectories(): string[] {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .flatMap(name => {
      const {codegenConfig} = readJson<{codegenConfig?: {jsSrcsDir: string}}>(
        `node_modules/${name}/package.json`,
      );
      return codegenConfig
        ? [path.join('node_modules', name, codegenConfig.jsSrcsDir)]
        : [];
    });
}

export const nativeModuleChecks: Checks = {
  'No native module is installed twice': async () => {
    const {duplicates} = await runAutolinking<{duplicates: unknown[]}>(
      'verify',
    );
    assert.deepEqual(duplicates, []);
  },

  'Android links every native module': () => assertModulesLinked('android'),

  'iOS links every native module': () => assertModulesLinked('ios'),

  // These are the two commands that Gradle runs. generate-codegen-artifacts.js would write into node_modules.
  'Codegen succeeds for Android': async () => {
    const schemaPath = `${CODEGEN_DIRECTORY}/schema.json`;
    mkdirSync(CODEGEN_DIRECTORY, {recursive: true});
    await runCommand(process.execPath, [
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      '--platform=android',
      schemaPath,
      ...listSpecDirectories(),
    ]);
    await runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      '--platform=android',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${CODEGEN_DIRECTORY}/android`,
      '--libraryName=FarflungSpec',
    ]);
  },

  'Codegen succeeds for iOS': async () => {
    await runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=ios',
      `--outputPath=${CODEGEN_DIRECTORY}/ios`,
    ]);
  },
};
