import http, {type IncomingMessage, type ServerResponse} from 'node:http';
import {pipeline} from 'node:stream';
import {json} from 'node:stream/consumers';

import * as v from 'valibot';

import {STATUS_BY_ERROR_CODE, type ErrorCode} from '../../contracts/backupApi';
import type {BackupServer} from './BackupServer';
import {LOOPBACK_HOST, listenOnPort} from './listenOnPort';

const faultSchema = v.picklist(['none', 'timeout', '401', '500']);

export type Fault = v.InferOutput<typeof faultSchema>;

export interface FaultProxy extends BackupServer {
  /** Applies `fault` to every later API request, which then never reaches the server. */
  setFault(fault: Fault): void;
}

export interface ListenOptions {
  port?: number;
  host?: string;
}

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  // The wildcard does not cover Authorization.
  'access-control-allow-headers': '*, authorization',
  'access-control-expose-headers': '*',
  'access-control-max-age': '600',
};

function sendJson(
  response: ServerResponse,
  statusCode: number,
  body: object,
): void {
  response
    .writeHead(statusCode, {
      ...CORS_HEADERS,
      'content-type': 'application/json',
    })
    .end(JSON.stringify(body));
}

function sendError(
  response: ServerResponse,
  error: ErrorCode,
  message: string,
): void {
  sendJson(response, STATUS_BY_ERROR_CODE[error], {error, message});
}

function forwardRequest(
  upstreamUrl: string,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const upstreamRequest = http.request(
    upstreamUrl,
    {method: request.method, path: request.url, headers: request.headers},
    upstreamResponse => {
      response.writeHead(upstreamResponse.statusCode ?? 502, {
        ...upstreamResponse.headers,
        ...CORS_HEADERS,
      });
      pipeline(upstreamResponse, response, () => {});
    },
  );
  upstreamRequest.on('error', error => {
    if (!response.headersSent) {
      sendError(response, 'unavailable', error.message);
    }
  });
  request.on('error', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}

/**
 * Puts the fault switches, CORS for the browser preview and the `/dev` routes in front of
 * `upstream`. Stopping the proxy stops `upstream` too.
 */
export async function startFaultProxy(
  upstream: BackupServer,
  {port, host}: ListenOptions = {},
): Promise<FaultProxy> {
  let fault: Fault = 'none';

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const {pathname, searchParams} = new URL(request.url ?? '/', upstream.url);
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
    } else if (pathname === '/dev/fault') {
      if (request.method === 'PUT') {
        ({fault} = v.parse(
          v.object({fault: faultSchema}),
          await json(request),
        ));
      }
      sendJson(response, 200, {fault});
    } else if (pathname === '/dev/code') {
      const code = upstream.getLatestCode(searchParams.get('email') ?? '');
      sendJson(response, 200, {code});
    } else if (fault === 'timeout') {
      request.resume();
    } else if (fault === '401') {
      sendError(response, 'unauthorized', 'Injected fault');
    } else if (fault === '500') {
      sendError(response, 'internal_error', 'Injected fault');
    } else {
      forwardRequest(upstream.url, request, response);
    }
  }

  const proxyServer = http.createServer((request, response) =>
    handleRequest(request, response).catch((error: Error) =>
      sendError(response, 'invalid_request', error.message),
    ),
  );
  const boundPort = await listenOnPort(proxyServer, port, host).catch(
    async error => {
      await upstream.stop();
      throw error;
    },
  );

  return {
    url: `http://${LOOPBACK_HOST}:${boundPort}`,
    getLatestCode: upstream.getLatestCode,
    setFault(newFault) {
      fault = newFault;
    },
    async stop() {
      proxyServer.close();
      proxyServer.closeAllConnections();
      await upstream.stop();
    },
  };
}
