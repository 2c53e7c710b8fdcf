import * as v from 'valibot';

import type {ErrorCode} from '../contracts/backupApi';

/** A failure that the client receives as `{error: code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

/** Returns the output of `schema`, or throws `invalid_request` naming the first invalid field. */
export function parseRequestInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    const fieldName = v.getDotPath(result.issues[0]) ?? 'body';
    throw new ApiError('invalid_request', `${fieldName} is missing or invalid`);
  }
  return result.output;
}
