import {runMetro} from '@expo/metro/metro';

import {
  buildReferenceData,
  UnescoExportError,
} from '../scripts/referenceData/buildReferenceData';
import {startDevelopmentBackupServer} from './backupServer/startDevelopmentBackupServer';
import {loadMetroWebConfig} from './previewServer/metroWebConfig';
import {UNESCO_FIXTURE_PATH} from './previewServer/projectPaths';
import {startPreviewServer} from './previewServer/startPreviewServer';

const DEFAULT_PORT = 8080;
const DEFAULT_BACKUP_PORT = 8788;
const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true';

async function buildDevelopmentData(): Promise<void> {
  try {
    await buildReferenceData();
  } catch (error) {
    if (!(error instanceof UnescoExportError)) {
      throw error;
    }
    console.warn(
      `${error.message}\nUsing the small World Heritage fixture instead.`,
    );
    await buildReferenceData({unescoFixturePath: UNESCO_FIXTURE_PATH});
  }
}

async function startDevelopment(): Promise<void> {
  const {BACKUP_PORT, DATABASE_URL, HOST, PORT} = process.env;
  await buildDevelopmentData();
  const backupServer = await startDevelopmentBackupServer({
    host: HOST,
    port: Number(BACKUP_PORT ?? DEFAULT_BACKUP_PORT),
    databaseUrl: DATABASE_URL,
  });
  const metroServer = await runMetro(await loadMetroWebConfig(), {watch: true});
  const previewServer = await startPreviewServer({
    host: HOST,
    port: Number(PORT ?? DEFAULT_PORT),
    backupServerUrl: backupServer.url,
    serveBundle(request, response) {
      request.url = BUNDLE_URL;
      metroServer.processRequest(request, response, () => response.end());
    },
  });

  console.log('Bundling the preview…');
  const response = await fetch(`${previewServer.url}/preview.js`);
  const body = await response.text();
  if (!response.ok) {
    console.error(`The bundle failed: ${body}`);
  }
  console.log(`Preview:       ${previewServer.url}`);
  console.log(`Backup server: ${backupServer.url} (${backupServer.kind})`);
}

startDevelopment().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
