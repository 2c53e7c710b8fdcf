import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {STATUS_BY_ERROR_CODE} from '../contracts/backupApi';
import {ApiError} from './ApiError';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new ApiError('too_large', error.message);
  }
  if (statusCode === 415) {
    return new ApiError('unsupported_media_type', error.message);
  }
  if (statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

/** Answers any failure, Fastify's own included, with the contract's error body. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message} = convertToApiError(error);
  const statusCode = STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) {
    request.log.error({err: error}, message);
  }
  if (statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  // A download that fails before its first byte has already set the archive's content type.
  reply.code(statusCode).type('application/json').send({error: code, message});
}
