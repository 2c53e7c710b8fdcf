import {screen, waitFor} from '@testing-library/react-native';

import {renderApp} from '../../../dev/testing/renderApp';

async function pressSettingsRow({user}, name) {
  await user.press(await screen.findByRole('button', {name: 'Settings'}));
  await user.press(await screen.findByRole('button', {name}));
}

test('Settings opens Import', async () => {
  await pressSettingsRow(await renderApp(), /Import places and trips/);

  expect(await screen.findByLabelText('Paste a list')).toBeOnTheScreen();
});

test.each([
  ['Export marks as CSV', 'Peru,,,been,,country,PE'],
  ['Export trips as CSV', 'Andes,2022-08-01,2022-08-20,,Peru,,country,PE'],
])('%s shares a CSV file', async (name, expectedRow) => {
  const app = await renderApp({
    data: {
      trips: [
        {
          name: 'Andes',
          startDate: '2022-08-01',
          endDate: '2022-08-20',
          countryIso2s: ['PE'],
        },
      ],
    },
  });
  const {sharedFiles} = app.services.shareSheet;

  await pressSettingsRow(app, name);

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([{mimeType: 'text/csv'}]),
  );
  expect(String(sharedFiles[0].content)).toContain(expectedRow);
});

test('exporting without trips says that there are none', async () => {
  await pressSettingsRow(await renderApp(), 'Export trips as CSV');

  expect(
    await screen.findByText("You haven't added any trips yet."),
  ).toBeOnTheScreen();
});

test('a failed export is shown', async () => {
  const app = await renderApp({
    data: {countries: {PE: 'been'}},
    switches: {isDiskFull: true},
  });

  await pressSettingsRow(app, 'Export marks as CSV');

  expect(await screen.findByText(/couldn't be exported/)).toBeOnTheScreen();
});
