import {execFile} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import {LOCALES} from '../../app/domain/locales';

export const PLATFORMS = ['android', 'ios'] as const;

export type NativePlatform = (typeof PLATFORMS)[number];

/** Maps each check's description to a function that throws if the check fails. */
export type Checks = Record<string, () => void | Promise<void>>;

export const APPLICATION_ID = 'app.farflung';
export const MANIFEST_PATH = 'assets/generated/manifest.json';
export const REFERENCE_DATABASE_PATH = 'assets/generated/reference.sqlite';
export const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const NATIVE_LANGUAGE_TAGS = LOCALES.map(locale =>
  locale === 'zh' ? 'zh-Hans' : locale,
);

export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readText(filePath));
}

/** Returns the paths of all files under `directory`, or none if it is missing. */
export function listFilePaths(directory: string): string[] {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function listFontPaths(): string[] {
  return listFilePaths('assets/fonts').filter(name => name.endsWith('.ttf'));
}

/** Returns the standard output of `command`. Rejects with its standard error if it fails. */
export async function runCommand(
  command: string,
  commandArguments: readonly string[],
  environment: NodeJS.ProcessEnv = EXPO_ENVIRONMENT,
): Promise<string> {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    env: environment,
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
