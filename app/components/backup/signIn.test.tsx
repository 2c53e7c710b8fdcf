import {fireEvent, screen} from '@testing-library/react-native';

import {TEST_EMAIL} from '../../../dev/testing/backupDevice';
import {
  findButton,
  renderBackupSettings,
  waitUntilDialogCloses,
} from '../../../dev/testing/renderBackupSettings';

async function submitEmail(email, {entryRow = 'Sign in', ...options} = {}) {
  const app = await renderBackupSettings({isSignedIn: false, ...options});
  await app.user.press(await screen.findByText(entryRow));
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await app.user.press(await findButton('Send code'));
  return app;
}

async function openCodeScreen(options) {
  const app = await submitEmail(TEST_EMAIL, options);
  await screen.findByText('Check your email');
  return app;
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
}

test('an invalid address shows its error beside the field', async () => {
  await submitEmail('traveller@example');

  expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
});

test('the address is trimmed and lowercased', async () => {
  await submitEmail(' Traveller@Example.com ');

  expect(
    await screen.findByText(/sent to traveller@example\.com$/),
  ).toBeOnTheScreen();
});

test('a request while offline keeps the typed address', async () => {
  await submitEmail(TEST_EMAIL, {switches: {isOffline: true}});

  await screen.findByText(/^You're offline/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
});

test('a rate limit says how long to wait', async () => {
  const {user} = await openCodeScreen({
    serverOptions: {rateLimits: {codePerAddress: 1}},
  });
  await user.press(await findButton('Back'));

  await user.press(await findButton('Send code'));

  expect(await screen.findByText(/again in 60 minutes/)).toBeOnTheScreen();
});

test('the code field offers autofill', async () => {
  await openCodeScreen();

  expect(screen.getByLabelText('Six-digit code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

test('the sixth digit signs in and returns to Settings', async () => {
  const {server} = await openCodeScreen();

  enterCode(server.getLatestCode(TEST_EMAIL));

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
});

test('a backup that asked for sign-in continues after it', async () => {
  const {server} = await openCodeScreen({entryRow: 'Back up now'});

  enterCode(server.getLatestCode(TEST_EMAIL));

  expect(await screen.findByText(/^Last backup /)).toBeOnTheScreen();
  await waitUntilDialogCloses();
});

test('a wrong code shows an error and empties the field', async () => {
  const {server} = await openCodeScreen();

  enterCode(
    server.getLatestCode(TEST_EMAIL) === '000000' ? '111111' : '000000',
  );

  await screen.findByText(/^That code isn't right/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a new code cannot be requested immediately', async () => {
  await openCodeScreen();

  expect(screen.getByText(/^Send a new code in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Send a new/})).toBeNull();
});

test('an expired code can be replaced immediately', async () => {
  const {user, server} = await openCodeScreen();
  await server.advanceTime(601);
  enterCode(server.getLatestCode(TEST_EMAIL));
  await screen.findByText(/^That code has expired/);

  await user.press(
    await screen.findByRole('button', {
      name: 'Send a new code',
      disabled: false,
    }),
  );
  await screen.findByText('We sent you a new code.');
  enterCode(server.getLatestCode(TEST_EMAIL));

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});
