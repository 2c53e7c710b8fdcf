import {screen} from '@testing-library/react-native';

import {renderSettings} from '../../../dev/testing/renderSettings';
import {getSettings} from '../../services/storage/settingsRepository';

async function restorePurchase(options) {
  const app = await renderSettings(options);
  await app.user.press(screen.getByRole('button', {name: /Restore purchase/}));
  return app;
}

test('the Pro row opens the Paywall', async () => {
  const {user} = await renderSettings();

  await user.press(screen.getByRole('button', {name: /Get Farflung Pro/}));

  expect(await screen.findByText('Unlock Pro · $9.99')).toBeOnTheScreen();
});

test('Restore purchase unlocks Pro for an owner', async () => {
  await restorePurchase({switches: {isProOwned: true}});

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

test('Restore purchase says when there is no purchase', async () => {
  await restorePurchase({});

  expect(
    await screen.findByText("This store account hasn't bought Pro."),
  ).toBeOnTheScreen();
});

test.each([
  [{isOffline: true}, /You're offline/],
  [{billingError: 'failed'}, /couldn't check your purchase/],
  [{billingError: 'pending'}, /waiting for approval/],
])(
  'with %j Restore purchase keeps the cached isPro',
  async (switches, expectedText) => {
    const {database} = await restorePurchase({
      settings: {isPro: true},
      switches,
    });

    await screen.findByText(expectedText);

    expect((await getSettings(database)).isPro).toBe(true);
  },
);

test('notOwned removes Pro and returns to the default theme', async () => {
  const {database} = await restorePurchase({
    settings: {isPro: true, themeId: 'ember'},
    switches: {isProOwned: false},
  });

  expect(
    await screen.findByRole('radio', {name: 'Coral', checked: true}),
  ).toBeOnTheScreen();
  expect(await getSettings(database)).toMatchObject({
    isPro: false,
    purchaseId: null,
  });
});

test('notOwned keeps the photos past the tenth', async () => {
  const {database} = await restorePurchase({
    settings: {isPro: true},
    switches: {isProOwned: false},
    data: {
      trips: [
        {
          name: 'Alps',
          startDate: '2025-03-01',
          endDate: '2025-03-10',
          photoCount: 12,
        },
      ],
    },
  });

  await screen.findByText(/Pro is now off/);

  expect(await database.query('SELECT id FROM trip_photo')).toHaveLength(12);
});
