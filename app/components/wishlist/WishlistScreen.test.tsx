import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../../dev/testing/renderApp';
import {getMarks} from '../../services/storage/markRepository';
import {getWishItems} from '../../services/storage/wishRepository';

const TREK = {title: 'Walk the Inca Trail', countryIso2s: ['PE']};

async function openWishlist(wishItems = []) {
  const app = await renderApp({data: {wishItems}});
  await app.user.press(screen.getByRole('tab', {name: 'Wishlist'}));
  return app;
}

async function openEditor() {
  const app = await openWishlist();
  await app.user.press(await screen.findByRole('button', {name: 'Add a wish'}));
  return app;
}

function typeTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

async function createAndCheckPeruItem() {
  const app = await openEditor();
  typeTitle(TREK.title);
  await app.user.press(screen.getByRole('button', {name: 'Add countries'}));
  fireEvent.changeText(screen.getByLabelText('Search countries'), 'peru');
  await app.user.press(await screen.findByRole('checkbox', {name: 'Peru'}));
  await app.user.press(screen.getByRole('button', {name: 'Done'}));
  await app.user.press(screen.getByRole('button', {name: 'Save'}));
  await app.user.press(await screen.findByRole('checkbox', {name: TREK.title}));
  await screen.findByText('1 of 1 done');
  return app;
}

test('acceptance check 12: a checked item moves to the Done filter', async () => {
  const {user} = await createAndCheckPeruItem();

  await user.press(screen.getByRole('radio', {name: 'Done'}));

  expect(await screen.findByRole('checkbox', {name: TREK.title})).toBeChecked();
});

test('acceptance check 12: a checked item leaves its country unmarked', async () => {
  const {database} = await createAndCheckPeruItem();

  expect(await getMarks(database, 'country')).toEqual([]);
});

test.each([
  ['Open', true, 'All done'],
  ['Done', false, 'Nothing ticked off yet'],
])('the %s filter has its own empty state', async (filter, done, title) => {
  const {user} = await openWishlist([{...TREK, done}]);

  await user.press(await screen.findByRole('radio', {name: filter}));

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a title of only spaces disables Save with a reason', async () => {
  await openEditor();

  typeTitle('   ');

  expect(screen.getByText('Give your wish a title.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('two fast taps on Save store one item', async () => {
  const {database} = await openEditor();
  typeTitle(TREK.title);
  const saveButton = screen.getByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('0 of 1 done');
  expect(await getWishItems(database)).toHaveLength(1);
});

test('a failed save keeps the typed text', async () => {
  const {user, services} = await openEditor();
  typeTitle(TREK.title);
  services.switches.databaseFailure = 'write';

  await user.press(screen.getByRole('button', {name: 'Save'}));

  await screen.findByText(/couldn't be saved/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TREK.title);
});

test('Keep editing stays in the editor with the unsaved text', async () => {
  const {user} = await openEditor();
  typeTitle(TREK.title);
  await user.press(screen.getByRole('button', {name: 'Close'}));

  await user.press(await screen.findByRole('button', {name: 'Keep editing'}));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TREK.title);
});

test('Discard leaves the editor without storing the item', async () => {
  const {user} = await openEditor();
  typeTitle(TREK.title);
  await user.press(screen.getByRole('button', {name: 'Close'}));

  await user.press(await screen.findByRole('button', {name: 'Discard'}));

  expect(await screen.findByText('No wishes yet')).toBeOnTheScreen();
});

test('Undo restores a deleted item unchanged', async () => {
  const {user, database} = await openWishlist([TREK]);
  const itemsBefore = await getWishItems(database);
  await user.press(await screen.findByText(TREK.title));
  await user.press(screen.getByRole('button', {name: 'Delete wish'}));
  await screen.findByText('No wishes yet');

  await user.press(screen.getByRole('button', {name: 'Undo'}));

  await screen.findByText('0 of 1 done');
  expect(await getWishItems(database)).toEqual(itemsBefore);
});

async function checkAndEditItem() {
  const app = await openWishlist([TREK]);
  await app.user.press(await screen.findByRole('checkbox', {name: TREK.title}));
  await screen.findByText('1 of 1 done');
  await app.user.press(screen.getByText(TREK.title));
  typeTitle('Night train');
  return app;
}

test('Undo of a check keeps a later edit', async () => {
  const {user, database} = await checkAndEditItem();
  await user.press(screen.getByRole('button', {name: 'Save'}));
  await screen.findByRole('checkbox', {name: 'Night train'});

  await user.press(screen.getByRole('button', {name: 'Undo'}));

  await screen.findByText('0 of 1 done');
  expect(await getWishItems(database)).toMatchObject([
    {title: 'Night train', done: false, doneAt: null},
  ]);
});

test('Save keeps an Undo that was pressed during the edit', async () => {
  const {user} = await checkAndEditItem();
  await user.press(screen.getByRole('button', {name: 'Undo'}));
  await screen.findByText('0 of 1 done', {includeHiddenElements: true});

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByRole('checkbox', {name: 'Night train'}),
  ).not.toBeChecked();
});

test('checking an item does not read the list again', async () => {
  const {user, services} = await openWishlist([TREK]);
  const checkbox = await screen.findByRole('checkbox', {name: TREK.title});
  services.switches.databaseFailure = 'read';

  await user.press(checkbox);

  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
});
