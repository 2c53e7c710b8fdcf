import type {ParseKeys} from 'i18next';

import {backUpToCloud} from '../../app/services/backup/backUpToCloud';
import {VERSION_1_ARCHIVE_PATH} from '../../dev/fixtures/version1/userData';
import {
  createControl,
  createSignedInDevice,
  TEST_EMAIL,
} from '../../dev/testing/backupDevice';
import {ICELAND_DATA} from '../../dev/testing/backupSamples';
import {
  enterMailedCode,
  getByKey,
  openSettingsAndSignIn,
  submitEmail,
  tapByKey,
} from '../harness/backupSteps';
import type {AppSession, OpenAppOptions} from '../harness/openApp';
import {openSettings} from '../harness/settingsSteps';
import type {Scenario} from './scenario';

const FREE_USER: OpenAppOptions = {profile: 'demo'};
const PRO_USER: OpenAppOptions = {profile: 'demo', isPro: true};

async function openBackupSection(app: AppSession): Promise<void> {
  await openSettings(app);
  await getByKey(app, 'backup.title').evaluate(element =>
    element.scrollIntoView({block: 'start'}),
  );
}

async function openEmailScreen(app: AppSession): Promise<void> {
  await openSettings(app);
  await tapByKey(app, 'backup.account.signIn');
}

async function requestCodeWithFault(
  app: AppSession,
  fault: 'timeout' | '500',
): Promise<void> {
  await openEmailScreen(app);
  app.backupServer.setFault(fault);
  await getByKey(app, 'backup.email.label').fill(TEST_EMAIL);
  await tapByKey(app, 'backup.email.send');
}

async function openCodeScreen(app: AppSession): Promise<void> {
  await openEmailScreen(app);
  await submitEmail(app);
}

async function backUpOtherDevice({backupServer}: AppSession): Promise<void> {
  const device = await createSignedInDevice(backupServer, ICELAND_DATA);
  await backUpToCloud(device, createControl());
}

/** Returns a scenario that signs in, runs `arrange`, taps `buttonKey` and waits for `expectedKey`. */
function createSignedInScenario(
  name: string,
  buttonKey: ParseKeys,
  expectedKey: ParseKeys,
  arrange?: (app: AppSession) => unknown,
): Scenario {
  return {
    name,
    options: PRO_USER,
    async prepare(app) {
      await openSettingsAndSignIn(app);
      await getByKey(app, 'backup.account.signedIn').evaluate(element =>
        element.scrollIntoView({block: 'center'}),
      );
      await arrange?.(app);
      await tapByKey(app, buttonKey);
      await getByKey(app, expectedKey).waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  {name: 'free', options: FREE_USER, prepare: openBackupSection},
  {name: 'signed-out', options: PRO_USER, prepare: openBackupSection},
  {name: 'email', options: PRO_USER, prepare: openEmailScreen},
  {
    name: 'email-invalid',
    options: PRO_USER,
    async prepare(app) {
      await openEmailScreen(app);
      await getByKey(app, 'backup.email.label').fill('traveller@example');
      await tapByKey(app, 'backup.email.send');
    },
  },
  {
    name: 'email-sending',
    options: PRO_USER,
    prepare: app => requestCodeWithFault(app, 'timeout'),
  },
  {
    name: 'email-server-error',
    options: {isPro: true},
    async prepare(app) {
      await requestCodeWithFault(app, '500');
      await getByKey(app, 'backup.failure.serverError').waitFor();
    },
  },
  {
    name: 'code',
    options: PRO_USER,
    async prepare(app) {
      await openCodeScreen(app);
      await getByKey(app, 'backup.code.label').fill('4817');
    },
  },
  {
    name: 'code-incorrect',
    options: PRO_USER,
    async prepare(app) {
      await openCodeScreen(app);
      const mailedCode = app.backupServer.getLatestCode(TEST_EMAIL);
      await getByKey(app, 'backup.code.label').fill(
        mailedCode === '000000' ? '111111' : '000000',
      );
      await getByKey(app, 'backup.failure.codeIncorrect').waitFor();
    },
  },
  {
    name: 'code-expired',
    options: PRO_USER,
    async prepare(app) {
      await openCodeScreen(app);
      // Signing in elsewhere consumes the code.
      await createSignedInDevice(app.backupServer);
      await enterMailedCode(app);
      await getByKey(app, 'backup.failure.codeExpired').waitFor();
    },
  },
  {
    name: 'code-verifying',
    options: PRO_USER,
    async prepare(app) {
      await openCodeScreen(app);
      app.backupServer.setFault('timeout');
      await enterMailedCode(app);
    },
  },
  createSignedInScenario('backed-up', 'backup.backUpNow', 'backup.backedUp'),
  createSignedInScenario(
    'email-hidden',
    'backup.account.hideEmail',
    'backup.account.showEmail',
  ),
  createSignedInScenario(
    'connecting',
    'backup.backUpNow',
    'backup.progress.connecting',
    app => app.backupServer.setFault('timeout'),
  ),
  {
    name: 'downloading',
    options: PRO_USER,
    async prepare(app) {
      await openSettingsAndSignIn(app);
      await backUpOtherDevice(app);
      // The second range is never answered.
      await app.page.route('**/backup', route =>
        route.request().headers().range?.startsWith('bytes=524288')
          ? undefined
          : route.continue(),
      );
      await tapByKey(app, 'backup.restore');
      await app.page.locator('[aria-modal] [aria-valuenow="44"]').waitFor();
    },
  },
  createSignedInScenario(
    'overwrite-question',
    'backup.backUpNow',
    'backup.overwrite.title',
    backUpOtherDevice,
  ),
  {
    name: 'exporting',
    options: FREE_USER,
    async prepare(app) {
      await openBackupSection(app);
      await app.setSwitches({isDatabasePaused: true});
      await tapByKey(app, 'backup.exportArchive');
      await getByKey(app, 'backup.progress.packing').waitFor();
    },
  },
  {
    name: 'damaged-file',
    options: FREE_USER,
    async prepare(app) {
      await openBackupSection(app);
      await app.pickFiles(getByKey(app, 'backup.restoreFromFile'), [
        {
          name: 'notes.txt',
          mimeType: 'text/plain',
          buffer: Buffer.from('Peru'),
        },
      ]);
      await getByKey(app, 'backup.failure.corruptArchive').waitFor();
    },
  },
  {
    name: 'restore-confirmation',
    options: FREE_USER,
    async prepare(app) {
      await openBackupSection(app);
      await app.pickFiles(getByKey(app, 'backup.restoreFromFile'), [
        VERSION_1_ARCHIVE_PATH,
      ]);
      await getByKey(app, 'backup.comparison.title').waitFor();
    },
  },
  createSignedInScenario(
    'no-backup',
    'backup.restore',
    'backup.failure.noBackup',
  ),
  createSignedInScenario(
    'delete-account',
    'backup.account.delete',
    'backup.account.deleteTitle',
  ),
  createSignedInScenario('offline', 'backup.backUpNow', 'common.offline', app =>
    app.setSwitches({isOffline: true}),
  ),
  createSignedInScenario(
    'session-ended',
    'backup.backUpNow',
    'backup.failure.unauthorized',
    app => app.backupServer.setFault('401'),
  ),
];
