import {readFile} from 'node:fs/promises';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';

import Fastify from 'fastify';

import type {PdfRequest} from '../../app/services/platform/PdfGenerator';
import {acceptIdleWebSocket} from './acceptIdleWebSocket';
import {printPdf} from './printPdf';
import {PROJECT_ROOT} from './projectPaths';

const MAX_PDF_REQUEST_BYTES = 256 * 1024 * 1024;
const PUBLIC_DIRECTORY = 'dev/previewServer/public';
const SQLITE_DIRECTORY =
  'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';

/** Maps each URL path to a file, relative to the project root. */
const STATIC_FILES: Record<string, string> = {
  '/': `${PUBLIC_DIRECTORY}/frame.html`,
  '/app': `${PUBLIC_DIRECTORY}/app.html`,
  '/switchesPanel.js': `${PUBLIC_DIRECTORY}/switchesPanel.js`,
  '/databaseWorker.js': `${PUBLIC_DIRECTORY}/databaseWorker.js`,
  '/reference.sqlite': 'assets/generated/reference.sqlite',
  '/fonts/Manrope-Medium.ttf': 'assets/fonts/Manrope-Medium.ttf',
  '/fonts/Manrope-Bold.ttf': 'assets/fonts/Manrope-Bold.ttf',
  '/fonts/Manrope-ExtraBold.ttf': 'assets/fonts/Manrope-ExtraBold.ttf',
  '/fonts/MaterialDesignIcons.ttf':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  '/vendor/comlink.js': 'node_modules/comlink/dist/esm/comlink.min.mjs',
  '/vendor/pdf.js': 'node_modules/pdfjs-dist/build/pdf.min.mjs',
  '/vendor/pdf.worker.js': 'node_modules/pdfjs-dist/build/pdf.worker.min.mjs',
  '/vendor/sqlite3.js': `${SQLITE_DIRECTORY}/sqlite3.mjs`,
  '/vendor/sqlite3.wasm': `${SQLITE_DIRECTORY}/sqlite3.wasm`,
};

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.sqlite': 'application/vnd.sqlite3',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

export interface PreviewServerOptions {
  host?: string;
  port?: number;
  backupServerUrl: string;
  /** Writes the bundle of `dev/preview.tsx` to `response`. */
  serveBundle(request: IncomingMessage, response: ServerResponse): void;
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

export async function startPreviewServer({
  host = '127.0.0.1',
  port = 0,
  backupServerUrl,
  serveBundle,
}: PreviewServerOptions): Promise<PreviewServer> {
  const server = Fastify({forceCloseConnections: true});

  for (const [urlPath, filePath] of Object.entries(STATIC_FILES)) {
    server.get(urlPath, (_request, reply) => {
      reply.type(CONTENT_TYPES[path.extname(filePath)]);
      return readFile(path.join(PROJECT_ROOT, filePath));
    });
  }
  server.get('/config.json', async () => ({backupServerUrl}));
  server.get('/preview.js', (request, reply) => {
    reply.hijack();
    serveBundle(request.raw, reply.raw);
  });
  server.post<{Body: PdfRequest}>(
    '/pdf',
    {bodyLimit: MAX_PDF_REQUEST_BYTES},
    request => printPdf(request.body),
  );
  server.server.on('upgrade', acceptIdleWebSocket);

  return {url: await server.listen({host, port}), stop: () => server.close()};
}
