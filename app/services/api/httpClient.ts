import axios, {type AxiosInstance} from 'axios';

import type {Services} from '../platform/Services';
import {ApiError, convertAxiosError, isApiFailure} from './ApiError';
import {readSession} from './readSession';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClientServices = Pick<
  Services,
  'backupServerUrl' | 'keychain' | 'networkStatus'
>;

/**
 * Returns the axios instance for the backup server. A failed request rejects
 * with an `ApiError`, and a rejected token is removed from the keychain.
 */
export function createHttpClient({
  backupServerUrl,
  keychain,
  networkStatus,
}: HttpClientServices): AxiosInstance {
  const httpClient = axios.create({
    baseURL: backupServerUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Without this, a timeout and an aborted connection share the code ECONNABORTED.
    transitional: {clarifyTimeoutError: true},
  });

  httpClient.interceptors.request.use(async config => {
    if (!(await networkStatus.isConnected())) {
      throw new ApiError({kind: 'offline'});
    }
    const session = await readSession(keychain);
    if (session) {
      config.headers.setAuthorization(`Bearer ${session.token}`);
    }
    config.startTime = Date.now();
    return config;
  });

  httpClient.interceptors.response.use(undefined, async (cause: unknown) => {
    const error = convertAxiosError(cause);
    if (isApiFailure(error, 'unauthorized')) {
      await keychain.removeSession();
    }
    throw error;
  });

  return httpClient;
}
