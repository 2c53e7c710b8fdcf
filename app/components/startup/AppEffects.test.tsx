import {screen, waitFor} from '@testing-library/react-native';

import {renderApp} from '../../../dev/testing/renderApp';
import {renderSettings} from '../../../dev/testing/renderSettings';
import {createI18n} from '../../i18n/createI18n';
import {getSettings} from '../../services/storage/settingsRepository';

const ARABIC_RESTART_LABEL = createI18n('ar').t('settings.direction.restart');
const ARABIC_FIRST_LAUNCH = {
  isOnboarded: false,
  isRightToLeft: false,
  switches: {languageTags: ['ar-EG']},
};

test('choosing Arabic restarts right to left after the prompt', async () => {
  const {user, services} = await renderSettings();
  await user.press(screen.getByRole('button', {name: /Language/}));
  await user.press(screen.getByRole('radio', {name: 'العربية'}));

  await user.press(await screen.findByText(ARABIC_RESTART_LABEL));

  expect(services.device.restartDirections).toEqual([true]);
});

test('English on a right-to-left device restarts left to right', async () => {
  const {user, services} = await renderApp({isRightToLeft: true});

  await user.press(await screen.findByText('Restart now'));

  expect(services.device.restartDirections).toEqual([false]);
});

test("an Arabic device's first launch prompts and does not restart by itself", async () => {
  const {services} = await renderApp(ARABIC_FIRST_LAUNCH);

  expect(await screen.findByText(ARABIC_RESTART_LABEL)).toBeOnTheScreen();
  expect(services.device.restartDirections).toEqual([]);
});

test('there is no prompt after the restart', async () => {
  const {user, restart} = await renderApp(ARABIC_FIRST_LAUNCH);
  await user.press(await screen.findByText(ARABIC_RESTART_LABEL));

  await restart();

  expect(screen.queryByText(ARABIC_RESTART_LABEL)).not.toBeOnTheScreen();
});

test('Not now closes the prompt without a restart', async () => {
  const {user, services} = await renderApp({isRightToLeft: true});

  await user.press(await screen.findByText('Not now'));

  expect(screen.queryByText('Restart now')).not.toBeOnTheScreen();
  expect(services.device.restartDirections).toEqual([]);
});

test('a purchase that completed while the app was closed is stored at launch', async () => {
  const {database} = await renderApp({
    prepare: ({billing}) => billing.completeLatePurchase(),
  });

  await waitFor(async () =>
    expect(await getSettings(database)).toMatchObject({
      isPro: true,
      purchaseId: 'fake-purchase-1',
    }),
  );
});
