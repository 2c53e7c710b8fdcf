import type {FastifyRequest} from 'fastify';

import {ApiError} from '../ApiError';
import type {Store} from '../Store';
import {hashText} from './secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that call `authenticateRequest`. */
    session: {userId: string; tokenHash: string};
  }
}

/** Sets `request.session` from the bearer token, or throws `unauthorized`. */
export async function authenticateRequest(
  store: Store,
  request: FastifyRequest,
): Promise<void> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Authorization has no bearer token');
  }
  const tokenHash = hashText(token);
  const userId = await store.findUserId(tokenHash);
  if (!userId) {
    throw new ApiError('unauthorized', 'The token is unknown or expired');
  }
  request.session = {userId, tokenHash};
}
