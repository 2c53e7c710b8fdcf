import type {FastifyReply} from 'fastify';

import {ApiError} from '../ApiError';
import type {Store} from '../Store';
import {hashText} from './secrets';

const WINDOW_SECONDS = 60 * 60;

/** The maximum number of requests per hour. */
export const DEFAULT_RATE_LIMITS = {
  codePerAddress: 5,
  codePerClient: 60,
  verifyPerAddress: 30,
  verifyPerClient: 120,
  signOutPerClient: 120,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

type LimitName = keyof RateLimits;

export interface RateLimiter {
  /** Counts one request of `subject`. Past the limit, sets `Retry-After` and throws `rate_limited`. */
  consumeRequest(
    limitName: LimitName,
    subject: string,
    reply: FastifyReply,
  ): Promise<void>;
  refundRequest(limitName: LimitName, subject: string): Promise<void>;
}

function getKey(limitName: LimitName, subject: string): string {
  return `${limitName}:${hashText(subject)}`;
}

export function createRateLimiter(
  store: Store,
  rateLimits: RateLimits,
): RateLimiter {
  return {
    async consumeRequest(limitName, subject, reply) {
      const {requestCount, remainingSeconds} = await store.incrementRateLimit(
        getKey(limitName, subject),
        WINDOW_SECONDS,
      );
      if (requestCount > rateLimits[limitName]) {
        reply.header('retry-after', remainingSeconds);
        throw new ApiError(
          'rate_limited',
          `${limitName} allows ${rateLimits[limitName]} requests per hour`,
        );
      }
    },

    refundRequest: (limitName, subject) =>
      store.decrementRateLimit(getKey(limitName, subject)),
  };
}
