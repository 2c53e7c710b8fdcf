import {backUpToCloud} from '../app/services/backup/backUpToCloud';
import {
  restoreFromCloud,
  restoreFromFile,
} from '../app/services/backup/restoreArchive';
import {
  createBackupDevice,
  createControl,
  createSignedInDevice,
} from '../dev/testing/backupDevice';
import {ICELAND_DATA} from '../dev/testing/backupSamples';
import {
  enterMailedCode,
  openSettingsAndSignIn,
  submitEmail,
} from './harness/backupSteps';
import {openApp} from './harness/openApp';

const ALPS_DATA = {
  trips: [
    {
      name: 'Alps',
      startDate: '2025-03-01',
      endDate: '2025-03-10',
      countryIso2s: ['CH', 'AT'],
      photoCount: 2,
    },
  ],
};

test('acceptance check 11: a backup while offline shows an error and keeps the last backup time', async () => {
  const app = await openApp({isPro: true});
  const {page, tap} = app;
  await openSettingsAndSignIn(app);
  await app.setSwitches({isOffline: true});

  await tap(page.getByText('Back up now'));

  await page.getByText("You're offline.").waitFor();
  await app.restart();
  await tap(page.getByRole('button', {name: 'Settings'}));
  await page.getByText('Not backed up yet').waitFor();
});

test('Back up now signs in first and then stores a backup that another device restores', async () => {
  const app = await openApp({isPro: true, data: ALPS_DATA});
  const {page, tap} = app;
  await tap(page.getByRole('button', {name: 'Settings'}));

  await tap(page.getByText('Back up now'));
  await submitEmail(app);
  await enterMailedCode(app);

  await page.getByText(/^Last backup /).waitFor();
  const otherDevice = await createSignedInDevice(app.backupServer);
  expect(await restoreFromCloud(otherDevice, createControl())).toMatchObject({
    trips: [{name: 'Alps'}],
    tripPhotos: {length: 2},
  });
});

test("Restore replaces the data with another device's backup", async () => {
  const app = await openApp({isPro: true, data: ALPS_DATA});
  const {page, tap} = app;
  const otherDevice = await createSignedInDevice(
    app.backupServer,
    ICELAND_DATA,
  );
  await backUpToCloud(otherDevice, createControl());
  await openSettingsAndSignIn(app);

  await tap(page.getByText('Restore', {exact: true}));
  await page
    .getByLabel('Countries: 2 on this phone, 1 in the backup')
    .waitFor();
  await tap(page.getByRole('button', {name: 'Replace and restore'}));

  await page.getByText('Your travels are restored.').waitFor();
  await tap(page.getByRole('button', {name: 'Back', exact: true}));
  await page.getByText('0.5%').first().waitFor();
});

test('Export everything shares an archive that another device restores', async () => {
  const {page, tap} = await openApp({data: ALPS_DATA});
  await tap(page.getByRole('button', {name: 'Settings'}));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page.getByText('Export everything')),
  ]);

  const snapshot = await restoreFromFile(
    await createBackupDevice(),
    await download.path(),
    createControl(),
  );
  expect(snapshot).toMatchObject({
    trips: [{name: 'Alps'}],
    tripPhotos: {length: 2},
  });
});
