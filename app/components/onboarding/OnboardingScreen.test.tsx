import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {renderApp} from '../../../dev/testing/renderApp';
import {getSettings} from '../../services/storage/settingsRepository';

function renderOnboarding(switches = {}) {
  return renderApp({isOnboarded: false, switches});
}

async function finishOnboarding(user) {
  await user.press(screen.getByRole('button', {name: 'Get started'}));
  await screen.findByRole('tab', {name: 'Map'});
}

test.each([
  ['pt-BR', 'Português'],
  ['sw-KE', 'English'],
])('a device in %s starts in %s', async (languageTag, expectedName) => {
  await renderOnboarding({languageTags: [languageTag]});

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('the chosen language is stored', async () => {
  const {user, database} = await renderOnboarding();
  await user.press(screen.getByRole('button', {name: /Language/}));

  await user.press(screen.getByRole('radio', {name: '日本語'}));

  expect(await screen.findByText('日本語')).toBeOnTheScreen();
  expect((await getSettings(database)).locale).toBe('ja');
});

test('Get started opens an empty Map', async () => {
  const {user} = await renderOnboarding();

  await finishOnboarding(user);

  expect(screen.getByText('0 / 195 · 0.0%')).toBeOnTheScreen();
});

test('onboarding is shown on the first launch only', async () => {
  const {user, restart} = await renderOnboarding();
  await finishOnboarding(user);

  await restart();

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
  expect(screen.queryByText('Get started')).not.toBeOnTheScreen();
});

test('a free theme is kept', async () => {
  const {user, database} = await renderOnboarding();
  await user.press(screen.getByRole('radio', {name: 'Paper map'}));

  await finishOnboarding(user);

  expect((await getSettings(database)).themeId).toBe('sepia');
});

test('a Pro theme is previewed with a note', async () => {
  const {user, services} = await renderOnboarding();

  await user.press(screen.getByRole('radio', {name: 'Aurora, needs Pro'}));

  expect(
    screen.getByText(
      "Previewing Aurora, a Pro theme. You'll start with Coral.",
    ),
  ).toBeOnTheScreen();
  expect(services.device.systemColors.isDark).toBe(true);
});

test('the note about a previewed Pro theme is announced', async () => {
  const {user} = await renderOnboarding();

  await user.press(screen.getByRole('radio', {name: 'Orchid, needs Pro'}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Previewing Orchid, a Pro theme. You'll start with Coral.",
  );
});

test('a previewed Pro theme is not kept', async () => {
  const {user, services, database} = await renderOnboarding();
  await user.press(screen.getByRole('radio', {name: 'Aurora, needs Pro'}));

  await finishOnboarding(user);

  expect((await getSettings(database)).themeId).toBe('coral');
  expect(services.device.systemColors.isDark).toBe(false);
});
