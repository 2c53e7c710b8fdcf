import {screen, waitFor} from '@testing-library/react-native';

import {
  normalizeUserData,
  readNormalizedUserData,
} from '../../../dev/testing/backupDevice';
import {JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {
  findButton,
  renderBackupSettings,
  waitUntilDialogCloses,
} from '../../../dev/testing/renderBackupSettings';
import {getSettings} from '../../services/storage/settingsRepository';
import {getTrips} from '../../services/storage/tripRepository';

const LAST_BACKUP_AT = '2026-01-15T12:00:00.000Z';
const ALPS_TRIP = {
  name: 'Alps',
  startDate: '2025-03-01',
  endDate: '2025-03-10',
  countryIso2s: ['CH'],
};

test('acceptance check 11: a backup while offline shows an error and keeps lastBackupAt', async () => {
  const {user, database} = await renderBackupSettings({
    settings: {lastBackupAt: LAST_BACKUP_AT},
    switches: {isOffline: true},
  });

  await user.press(screen.getByText('Back up now'));

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect((await getSettings(database)).lastBackupAt).toBe(LAST_BACKUP_AT);
});

test('a signed-out user who is offline gets the error instead of sign-in', async () => {
  const {user} = await renderBackupSettings({
    isSignedIn: false,
    switches: {isOffline: true},
  });

  await user.press(screen.getByText('Back up now'));

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
});

test.each(['Back up now', 'Restore'])(
  '%s opens the Paywall without Pro',
  async title => {
    const {user} = await renderBackupSettings({
      isSignedIn: false,
      settings: {isPro: false},
    });

    await user.press(screen.getByText(title));

    expect(await findButton(/^Unlock Pro/)).toBeOnTheScreen();
  },
);

test('a backup shows its time', async () => {
  const {user} = await renderBackupSettings({data: {trips: [ALPS_TRIP]}});

  await user.press(screen.getByText('Back up now'));

  expect(await screen.findByText(/^Last backup /)).toBeOnTheScreen();
  await waitUntilDialogCloses();
});

test('a backup reports photos whose files are missing', async () => {
  const {user} = await renderBackupSettings({
    data: {trips: [{...ALPS_TRIP, photoCount: 2}], omitsPhotoFiles: true},
  });

  await user.press(screen.getByText('Back up now'));

  expect(await screen.findByText(/except for 2 photos/)).toBeOnTheScreen();
  await waitUntilDialogCloses();
});

test.each([
  [/^The backup service is having trouble/, app => app.server.setFault('500')],
  [/^You've been signed out/, app => app.server.setFault('401')],
  [/enough free space/, app => (app.services.switches.isDiskFull = true)],
])('a failed backup explains itself: %s', async (message, setFault) => {
  const app = await renderBackupSettings();
  setFault(app);

  await app.user.press(screen.getByText('Back up now'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  await waitUntilDialogCloses();
  expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
});

test('a backup that the server finds too large suggests an export', async () => {
  const {user} = await renderBackupSettings({
    serverOptions: {maxArchiveByteCount: 10},
  });

  await user.press(screen.getByText('Back up now'));

  expect(await screen.findByText(/too large for cloud/)).toBeOnTheScreen();
  await waitUntilDialogCloses();
});

test('a 401 offers to sign in again', async () => {
  const {user, server} = await renderBackupSettings();
  server.setFault('401');
  await user.press(screen.getByText('Back up now'));
  await screen.findByText(/^You've been signed out/);
  await waitUntilDialogCloses();

  await user.press(screen.getAllByText('Sign in').at(-1));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('Cancel ends a backup that the server does not answer', async () => {
  const {user, server} = await renderBackupSettings();
  server.setFault('timeout');
  await user.press(screen.getByText('Back up now'));

  await user.press(await findButton('Cancel'));

  await waitUntilDialogCloses();
  expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
});

test('the screen stays awake only during a backup', async () => {
  const {user, server, services} = await renderBackupSettings();
  server.setFault('timeout');

  await user.press(screen.getByText('Back up now'));
  const cancelButton = await findButton('Cancel');
  expect(services.device.isScreenKeptAwake).toBe(true);

  await user.press(cancelButton);
  await waitUntilDialogCloses();
  expect(services.device.isScreenKeptAwake).toBe(false);
});

test("another phone's backup is shown with its size and can be kept", async () => {
  const {user} = await renderBackupSettings({storedData: JAPAN_DATA});
  await user.press(screen.getByText('Back up now'));
  await screen.findByText('4 kB');

  await user.press(await findButton('Keep it'));

  await waitUntilDialogCloses();
  expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
});

test("another phone's backup is replaced on confirmation", async () => {
  const {user} = await renderBackupSettings({storedData: JAPAN_DATA});
  await user.press(screen.getByText('Back up now'));

  await user.press(await findButton('Replace backup'));

  expect(await screen.findByText(/^Last backup /)).toBeOnTheScreen();
  await waitUntilDialogCloses();
});

test('the restore confirmation compares both sides', async () => {
  const {user} = await renderBackupSettings({
    data: {trips: [ALPS_TRIP]},
    storedData: JAPAN_DATA,
  });

  await user.press(screen.getByText('Restore'));

  const rows = await screen.findAllByLabelText(/in the backup$/);
  expect(rows.map(row => row.props['aria-label'])).toEqual([
    'Countries: 1 on this phone, 3 in the backup',
    'Cities: 0 on this phone, 1 in the backup',
    'Trips: 1 on this phone, 2 in the backup',
    'Photos: 0 on this phone, 2 in the backup',
    'Wishlist: 0 on this phone, 2 in the backup',
  ]);
});

test('a confirmed restore replaces the data', async () => {
  const {user, database, services} = await renderBackupSettings({
    data: {trips: [ALPS_TRIP]},
    storedData: JAPAN_DATA,
  });
  await user.press(screen.getByText('Restore'));

  await user.press(await findButton('Replace and restore'));

  await screen.findByText('Your travels are restored.');
  await waitUntilDialogCloses();
  expect(await readNormalizedUserData({...services, database})).toEqual(
    normalizeUserData(JAPAN_DATA),
  );
});

test('a declined restore keeps the data', async () => {
  const {user, database} = await renderBackupSettings({
    data: {trips: [ALPS_TRIP]},
    storedData: JAPAN_DATA,
  });
  await user.press(screen.getByText('Restore'));
  await screen.findByText('Restore this backup?');

  await user.press(await findButton('Cancel'));

  await waitUntilDialogCloses();
  expect(await getTrips(database)).toMatchObject([{name: 'Alps'}]);
});

test('a backup in a right-to-left language announces a restart and then restarts', async () => {
  const {user, services} = await renderBackupSettings({
    storedData: {
      ...JAPAN_DATA,
      settings: {...JAPAN_DATA.settings, locale: 'ar'},
    },
  });
  await user.press(screen.getByText('Restore'));
  await screen.findByText(/^Farflung will restart/);

  await user.press(await findButton('Replace and restore'));

  await waitFor(() => expect(services.device.isScreenKeptAwake).toBe(false));
  expect(services.device.restartDirections).toEqual([true]);
});

test('Restore says when the account has no backup', async () => {
  const {user} = await renderBackupSettings();

  await user.press(screen.getByText('Restore'));

  expect(await screen.findByText(/has no backup yet/)).toBeOnTheScreen();
  await waitUntilDialogCloses();
});
