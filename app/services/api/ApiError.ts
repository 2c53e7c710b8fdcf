import {
  isAxiosError,
  isCancel,
  type AxiosError,
  type AxiosResponse,
} from 'axios';
import * as v from 'valibot';

import {errorResponseSchema} from '../../../contracts/backupApi';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The value of `Date.now()` when the request was sent. */
    startTime?: number;
  }
}

export type ApiFailure =
  | {kind: 'cancelled'}
  | {kind: 'offline'}
  /** The device has a connection, but the request got no response. */
  | {kind: 'unreachable'}
  | {kind: 'timeout'}
  | {kind: 'codeIncorrect'}
  | {kind: 'codeExpired'}
  | {kind: 'unauthorized'}
  /** Another device replaced the stored backup during the transfer. */
  | {kind: 'backupChanged'}
  | {kind: 'uploadTooLarge'}
  | {kind: 'rateLimited'; retryAfterSeconds: number}
  | {kind: 'serverError'};

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(readonly failure: ApiFailure) {
    super(`Backup server request failed: ${failure.kind}`);
  }
}

export function isApiFailure(
  error: unknown,
  ...kinds: readonly ApiFailure['kind'][]
): boolean {
  return error instanceof ApiError && kinds.includes(error.failure.kind);
}

function classifyUnauthorizedResponse(response: AxiosResponse): ApiFailure {
  const errorCode = v.is(errorResponseSchema, response.data)
    ? response.data.error
    : null;
  switch (errorCode) {
    case 'code_incorrect':
      return {kind: 'codeIncorrect'};
    case 'code_expired':
      return {kind: 'codeExpired'};
    default:
      return {kind: 'unauthorized'};
  }
}

/** Classifies by status, because a response to `HEAD` or from a proxy has no error body. */
function classifyResponse(response: AxiosResponse): ApiFailure {
  switch (response.status) {
    case 401:
      return classifyUnauthorizedResponse(response);
    case 412:
      return {kind: 'backupChanged'};
    case 413:
      return {kind: 'uploadTooLarge'};
    case 429:
      return {
        kind: 'rateLimited',
        retryAfterSeconds:
          Number(response.headers['retry-after']) ||
          DEFAULT_RETRY_AFTER_SECONDS,
      };
    default:
      return {kind: 'serverError'};
  }
}

/** React Native on Android reports OkHttp's call timeout as a network error, so the elapsed time counts too. */
function isTimeout({code, config, response}: AxiosError): boolean {
  if (code === 'ETIMEDOUT') {
    return true;
  }
  if (response || !config?.startTime || !config.timeout) {
    return false;
  }
  return Date.now() - config.startTime >= config.timeout;
}

/**
 * Converts an axios error to an `ApiError`, and returns any other `error` as is.
 * The axios error is not kept as a cause, since it holds the bearer token.
 */
export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError({kind: 'cancelled'});
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (isTimeout(error)) {
    return new ApiError({kind: 'timeout'});
  }
  return new ApiError(
    error.response ? classifyResponse(error.response) : {kind: 'unreachable'},
  );
}
