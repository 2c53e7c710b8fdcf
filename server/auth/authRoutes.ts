import type {FastifyInstance} from 'fastify';

import {
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPT_COUNT,
  codeRequestSchema,
  verifyRequestSchema,
} from '../../contracts/backupApi';
import {ApiError, parseRequestInput} from '../ApiError';
import type {Store} from '../Store';
import {authenticateRequest} from './authenticateRequest';
import {getClientNetwork} from './clientNetwork';
import type {SendCode} from './codeMailer';
import {createRateLimiter, type RateLimits} from './rateLimits';
import {generateCode, generateToken, hashCode, hashText} from './secrets';

const SESSION_LIFETIME_SECONDS = 180 * 24 * 60 * 60;

export interface AuthOptions {
  store: Store;
  sendCode: SendCode;
  rateLimits: RateLimits;
}

export function registerAuthRoutes(
  server: FastifyInstance,
  {store, sendCode, rateLimits}: AuthOptions,
): void {
  const {consumeRequest, refundRequest} = createRateLimiter(store, rateLimits);

  server.post('/auth/code', async (request, reply) => {
    await consumeRequest('codePerClient', getClientNetwork(request.ip), reply);
    const {email} = parseRequestInput(codeRequestSchema, request.body);
    await consumeRequest('codePerAddress', email, reply);

    const code = generateCode();
    const codeHash = await hashCode(email, code);
    // An SMTP outage must neither invalidate the previous code nor lock the address out.
    await sendCode(email, code).catch(async cause => {
      await refundRequest('codePerAddress', email);
      throw new ApiError('unavailable', 'SMTP delivery failed', {cause});
    });
    await store.saveCode(email, codeHash, CODE_LIFETIME_MINUTES * 60);
    return reply.code(204).send();
  });

  server.post('/auth/verify', async (request, reply) => {
    const clientNetwork = getClientNetwork(request.ip);
    await consumeRequest('verifyPerClient', clientNetwork, reply);
    const {email, code} = parseRequestInput(verifyRequestSchema, request.body);
    await consumeRequest('verifyPerAddress', email, reply);

    const result = await store.attemptCode(
      email,
      await hashCode(email, code),
      MAX_CODE_ATTEMPT_COUNT,
    );
    if (result === 'incorrect') {
      throw new ApiError('code_incorrect', 'code does not match');
    }
    if (result === 'expired') {
      throw new ApiError('code_expired', 'email has no usable code');
    }
    const token = generateToken();
    await store.createSession(email, hashText(token), SESSION_LIFETIME_SECONDS);
    return {token};
  });

  server.delete('/auth/session', async (request, reply) => {
    const clientNetwork = getClientNetwork(request.ip);
    await consumeRequest('signOutPerClient', clientNetwork, reply);
    await authenticateRequest(store, request);
    await store.deleteSession(request.session.tokenHash);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    await authenticateRequest(store, request);
    await store.deleteUser(request.session.userId);
    return reply.code(204).send();
  });
}
