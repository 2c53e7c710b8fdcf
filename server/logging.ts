import type {FastifyRequest} from 'fastify';

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: LoggedError;
};

/** Omits the message, since SMTP and PostgreSQL quote email addresses in theirs. */
function serializeError(error: Error & {code?: unknown}): LoggedError {
  const stackFrames = error.stack?.match(/^ {4}at .*$/gm) ?? [];
  return {
    type: error.name,
    message: '[redacted]',
    code: error.code,
    stack: stackFrames.join('\n'),
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, never the requested URL, a header or the client's IP address. */
function serializeRequest(request: FastifyRequest): {
  method: string;
  route?: string;
} {
  return {method: request.method, route: request.routeOptions.url};
}

export const LOGGER_OPTIONS = {
  serializers: {err: serializeError, req: serializeRequest},
};
