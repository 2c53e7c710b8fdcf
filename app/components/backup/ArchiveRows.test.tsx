import {readFileSync} from 'node:fs';

import {act, screen, waitFor} from '@testing-library/react-native';
import {strToU8, unzipSync, zipSync} from 'fflate';

import {VERSION_1_ARCHIVE_PATH} from '../../../dev/fixtures/version1/userData';
import {listFiles} from '../../../dev/testing/backupDevice';
import {
  findButton,
  renderBackupSettings,
  waitUntilDialogCloses,
} from '../../../dev/testing/renderBackupSettings';
import {showSnackbar} from '../../providers/SnackbarProvider';

function renderForOfflineFreeUser() {
  return renderBackupSettings({
    isSignedIn: false,
    settings: {isPro: false},
    switches: {isOffline: true},
  });
}

async function pickArchive(content) {
  const app = await renderForOfflineFreeUser();
  app.services.documentPicker.nextDocument = {name: 'Farflung.zip', content};
  await app.user.press(screen.getByText('Restore from file'));
  return app;
}

test('Export everything shares a ZIP archive', async () => {
  const {user, services} = await renderForOfflineFreeUser();

  await user.press(screen.getByText('Export everything'));

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  await waitUntilDialogCloses();
  const [{mimeType, content}] = services.shareSheet.sharedFiles;
  expect(mimeType).toBe('application/zip');
  expect(Object.keys(unzipSync(content))).toEqual(['snapshot.json']);
});

test('a restored file shows in the Trips tab', async () => {
  const {user} = await pickArchive(readFileSync(VERSION_1_ARCHIVE_PATH));

  await user.press(await findButton('Replace and restore'));
  await waitUntilDialogCloses();
  await user.press(await findButton('Back'));
  await user.press(await screen.findByRole('tab', {name: 'Trips'}));

  expect(await screen.findByText('Réveillon em Lisboa')).toBeOnTheScreen();
});

test('a restore removes the Undo of an earlier change', async () => {
  const {user} = await pickArchive(readFileSync(VERSION_1_ARCHIVE_PATH));
  const confirmButton = await findButton('Replace and restore');
  act(() => showSnackbar('Deleted', [{label: 'Undo', onPress: jest.fn()}]));
  await screen.findByText('Undo');

  await user.press(confirmButton);

  await waitUntilDialogCloses();
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a file from a newer version asks for an update', async () => {
  await pickArchive(zipSync({'snapshot.json': strToU8('{"version":2}')}));

  expect(
    await screen.findByText('Update the app to restore this backup.'),
  ).toBeOnTheScreen();
  await waitUntilDialogCloses();
});

test('a file that is not an archive is refused and its copy removed', async () => {
  const {services} = await pickArchive('France, Japan');

  await screen.findByText(/^This backup is damaged/);
  await waitUntilDialogCloses();
  expect(listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});

test('start-up removes the files of an interrupted operation', async () => {
  const {services, restart} = await renderForOfflineFreeUser();
  const {documentDirectory} = services.fileSystem;
  await services.fileSystem.createDirectory(
    `${documentDirectory}/backupStaging`,
  );
  await services.fileSystem.writeText(
    `${documentDirectory}/backupStaging/archive.zip`,
    'partial',
  );

  await restart();

  await findButton('Settings');
  expect(listFiles(documentDirectory)).toEqual([]);
});
