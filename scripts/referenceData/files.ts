import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Reads by path, because some packages leave their data files out of `exports`. */
export function readPackageText(packagePath: string): string {
  return readFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', packagePath),
    'utf8',
  );
}

/** Throws an error that names `sourceName` and the first field of `value` that violates `schema`. */
export function parseSource<Schema extends v.GenericSchema>(
  sourceName: string,
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(
      `${sourceName} has an unexpected shape at ${v.getDotPath(issue) ?? 'the root'}: ${issue.message}`,
    );
  }
  return result.output;
}

export function readPackageJson<Schema extends v.GenericSchema>(
  packagePath: string,
  schema: Schema,
): v.InferOutput<Schema> {
  const value: unknown = JSON.parse(readPackageText(packagePath));
  return parseSource(packagePath, schema, value);
}

export function writeJson(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, JSON.stringify(value));
}

/** Returns the paths of the files under `directory`, at any depth, in sorted order. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Reads a file that this build wrote, without validation. */
export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
