import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';

import {renderSettings} from '../../../dev/testing/renderSettings';

const LICENCE_LABEL = 'Licence of GeoNames: CC BY 4.0';

async function renderAbout() {
  const app = await renderSettings();
  await app.user.press(screen.getByRole('button', {name: /About/}));
  return app;
}

test('About shows the version', async () => {
  await renderAbout();

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
});

test("the privacy statement describes this platform's device backup", async () => {
  const expectedText = Platform.select({
    ios: /iCloud or computer backup includes/,
    android: /automatic cloud backup leaves Farflung out/,
  });

  await renderAbout();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('each of the six data sources is credited as modified', async () => {
  await renderAbout();

  expect(await screen.findAllByText(/\(modified\)$/)).toHaveLength(6);
});

test('a credit opens its licence', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const {user} = await renderAbout();

  await user.press(await screen.findByRole('link', {name: LICENCE_LABEL}));

  expect(openUrl).toHaveBeenLastCalledWith(
    'https://creativecommons.org/licenses/by/4.0/',
  );
});

test('a link that cannot be opened is reported', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
  const {user} = await renderAbout();

  await user.press(await screen.findByRole('link', {name: LICENCE_LABEL}));

  expect(
    await screen.findByText("That page couldn't be opened."),
  ).toBeOnTheScreen();
});
