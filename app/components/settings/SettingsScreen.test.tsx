import {screen} from '@testing-library/react-native';

import {renderSettings} from '../../../dev/testing/renderSettings';
import {getSettings} from '../../services/storage/settingsRepository';

test('a free theme applies immediately, system bars included', async () => {
  const {user, services} = await renderSettings();

  await user.press(screen.getByRole('radio', {name: 'Paper map'}));

  await screen.findByRole('radio', {name: 'Paper map', checked: true});
  expect(services.device.systemColors).toEqual({
    backgroundColor: '#F3E9D2',
    isDark: false,
  });
});

test('a Pro user selects a premium theme without the Paywall', async () => {
  const {user} = await renderSettings({settings: {isPro: true}});

  await user.press(screen.getByRole('radio', {name: 'Midnight'}));

  expect(
    await screen.findByRole('radio', {name: 'Midnight', checked: true}),
  ).toBeOnTheScreen();
});

test('a theme that cannot be stored is reported and not applied', async () => {
  const {user, services} = await renderSettings();
  services.switches.databaseFailure = 'write';

  await user.press(screen.getByRole('radio', {name: 'Ice'}));

  expect(await screen.findByText(/That couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Coral'})).toBeChecked();
});

test.each([
  [false, /a fixed green is used/],
  [true, /Takes its colours from your wallpaper/],
])(
  'the dynamic theme names its source when hasWallpaperPalette is %s',
  async (hasWallpaperPalette, expectedText) => {
    await renderSettings({
      settings: {themeId: 'dynamic'},
      switches: {hasWallpaperPalette},
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the chosen language is stored', async () => {
  const {user, database} = await renderSettings();
  await user.press(screen.getByRole('button', {name: /Language/}));

  await user.press(screen.getByRole('radio', {name: 'Deutsch'}));

  expect(await screen.findByText('Deutsch')).toBeOnTheScreen();
  expect((await getSettings(database)).locale).toBe('de');
});

describe('acceptance check 8', () => {
  async function hideDisputedTerritories() {
    const {user} = await renderSettings();
    await user.press(
      screen.getByRole('switch', {name: 'Disputed territories'}),
    );
    await screen.findByRole('switch', {checked: false});
    await user.press(screen.getByRole('button', {name: 'Back'}));
    return user;
  }

  test('with the toggle off, Search does not find a disputed territory', async () => {
    const user = await hideDisputedTerritories();
    await user.press(screen.getByRole('button', {name: /^Search/}));

    await user.paste(
      await screen.findByPlaceholderText(/^Search/),
      'somaliland',
    );

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  test('with the toggle off, the total stays 195', async () => {
    await hideDisputedTerritories();

    expect(screen.getByText('0 / 195 · 0.0%')).toBeOnTheScreen();
  });
});
