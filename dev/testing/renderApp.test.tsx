import {screen} from '@testing-library/react-native';

import {getSettings} from '../../app/services/storage/settingsRepository';
import {renderApp} from './renderApp';

test('renderApp skips onboarding and accepts presses', async () => {
  const {user} = await renderApp();

  await user.press(await screen.findByRole('tab', {name: 'Trips'}));

  expect(screen.getByRole('tab', {name: 'Trips'})).toBeSelected();
});

test('restart mounts the app on the same database', async () => {
  const {database, restart} = await renderApp({settings: {isPro: true}});

  await restart();

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
  expect(await getSettings(database)).toMatchObject({isPro: true});
});
