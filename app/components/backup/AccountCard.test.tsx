import {screen, waitFor} from '@testing-library/react-native';

import {createSignedInDevice} from '../../../dev/testing/backupDevice';
import {JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {
  findButton,
  renderBackupSettings,
} from '../../../dev/testing/renderBackupSettings';
import {fetchBackupMetadata} from '../../services/api/backupRequests';

test('a hidden address stays masked after a restart', async () => {
  const {user, restart} = await renderBackupSettings();
  await user.press(await findButton('Hide email address'));
  await findButton('Show email address');

  await restart();
  await user.press(await findButton('Settings'));

  expect(await screen.findByText('t•••••@e•••••.com')).toBeOnTheScreen();
});

test('Sign out removes the session', async () => {
  const {user, services} = await renderBackupSettings();

  await user.press(screen.getByText('Sign out'));

  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  expect(await services.keychain.getSession()).toBeNull();
});

test('the account can be deleted without Pro', async () => {
  const {user, server} = await renderBackupSettings({
    settings: {isPro: false},
    storedData: JAPAN_DATA,
  });

  await user.press(screen.getByText('Delete account'));
  await user.press(await findButton('Delete'));

  await screen.findByText('Your account and its backup are deleted.');
  await waitFor(() =>
    expect(screen.queryByText('Signed in')).not.toBeOnTheScreen(),
  );
  const {httpClient} = await createSignedInDevice(server);
  expect(await fetchBackupMetadata(httpClient)).toBeNull();
});

test('a user without Pro can sign in on a phone that has never backed up', async () => {
  const {user} = await renderBackupSettings({
    isSignedIn: false,
    settings: {isPro: false},
  });

  await user.press(await screen.findByText('Sign in'));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('deleting the account offline keeps the session', async () => {
  const {user} = await renderBackupSettings({switches: {isOffline: true}});

  await user.press(screen.getByText('Delete account'));
  await user.press(await findButton('Delete'));

  await screen.findByText(/^You're offline/);
  expect(
    await screen.findByRole('button', {name: 'Sign out', disabled: false}),
  ).toBeOnTheScreen();
});
