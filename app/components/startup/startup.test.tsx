import {readFileSync, writeFileSync} from 'node:fs';

import {screen} from '@testing-library/react-native';

import {renderApp} from '../../../dev/testing/renderApp';

const ERROR_TITLE = "Farflung couldn't open your travels";

test('Retry opens the app once the database can be opened', async () => {
  const {user, services} = await renderApp({
    prepare: ({switches}) => (switches.databaseFailure = 'open'),
  });
  services.switches.databaseFailure = null;

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

test('a corrupt database shows the error screen and stays unchanged', async () => {
  const corruptContent = 'not a database'.repeat(100);

  const {services} = await renderApp({
    prepare: ({userDatabasePath}) =>
      writeFileSync(userDatabasePath, corruptContent),
  });

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  expect(readFileSync(services.userDatabasePath, 'utf8')).toBe(corruptContent);
});

test('a database from a newer release shows the error screen', async () => {
  await renderApp({
    prepare: (_services, database) =>
      database.execute('PRAGMA user_version = 99'),
  });

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
});
