import {screen} from '@testing-library/react-native';

import {renderMap} from '../../../dev/testing/renderMap';

async function openChecklist(options) {
  const app = await renderMap('FR', options);
  await app.user.press(screen.getByRole('button', {name: 'Country checklist'}));
  return app;
}

function findRow(name) {
  return screen.findByRole('checkbox', {name});
}

test('several countries are marked with one press each', async () => {
  const {user} = await openChecklist();

  await user.press(await findRow('Albania, Not marked'));
  await user.press(await findRow('Andorra, Not marked'));

  expect(await screen.findByText('2 of 44 visited')).toBeOnTheScreen();
  expect(await findRow('Andorra, Been')).toBeChecked();
});

test('a press sets the chosen status', async () => {
  const {user} = await openChecklist();

  await user.press(screen.getByRole('radio', {name: 'Lived'}));
  await user.press(await findRow('Austria, Not marked'));

  expect(await findRow('Austria, Lived')).toBeChecked();
});

test('a press on a checked country clears it', async () => {
  const {user} = await openChecklist({data: {countries: {AL: 'been'}}});

  await user.press(await findRow('Albania, Been'));

  expect(await findRow('Albania, Not marked')).not.toBeChecked();
});

test('a chip switches the continent', async () => {
  const {user} = await openChecklist();

  await user.press(screen.getByRole('button', {name: 'Africa'}));

  expect(await screen.findByText('0 of 54 visited')).toBeOnTheScreen();
});

test('the header counts up to the new total on returning to the map', async () => {
  const {user} = await openChecklist();
  for (const name of ['Albania', 'Andorra', 'Austria']) {
    await user.press(await findRow(`${name}, Not marked`));
  }
  await screen.findByText('3 of 44 visited');

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('3 / 195 · 1.5%')).toBeOnTheScreen();
});
