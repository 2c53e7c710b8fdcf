import type {AxiosInstance} from 'axios';

import {verifyResponseSchema} from '../../../contracts/backupApi';
import {parseResponse} from './parseResponse';

export async function requestCode(
  httpClient: AxiosInstance,
  email: string,
): Promise<void> {
  await httpClient.post('/auth/code', {email});
}

/** Returns the session token. */
export async function verifyCode(
  httpClient: AxiosInstance,
  email: string,
  code: string,
): Promise<string> {
  const response = await httpClient.post('/auth/verify', {email, code});
  return parseResponse(verifyResponseSchema, response.data).token;
}

export async function deleteSession(httpClient: AxiosInstance): Promise<void> {
  await httpClient.delete('/auth/session');
}

export async function deleteAccount(httpClient: AxiosInstance): Promise<void> {
  await httpClient.delete('/account');
}
