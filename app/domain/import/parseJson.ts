import * as v from 'valibot';

import {ImportError} from './importError';

/** Throws an `ImportError` if `text` is not JSON that satisfies `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!result.success) {
    throw new ImportError('unsupportedJson', v.summarize(result.issues));
  }
  return result.output;
}
