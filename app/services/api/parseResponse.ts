import * as v from 'valibot';

import {ApiError} from './ApiError';

/** Throws a `serverError` if `data` does not match `schema`, such as a proxy's HTML page. */
export function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data);
  if (!result.success) {
    throw new ApiError({kind: 'serverError'});
  }
  return result.output;
}
