import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../../dev/testing/renderApp';
import {getAllMarks} from '../../services/storage/importRepository';
import {getTrips} from '../../services/storage/tripRepository';

async function openImport(options) {
  const app = await renderApp(options);
  const pressButton = async name =>
    app.user.press(await screen.findByRole('button', {name}));
  await app.user.press(await screen.findByRole('tab', {name: 'Trips'}));
  await pressButton('Import from a file');

  return {
    ...app,
    pressButton,
    async previewText(text) {
      fireEvent.changeText(await screen.findByLabelText('Paste a list'), text);
      await pressButton('Preview import');
      await screen.findByText('Your map after this import');
    },
    async chooseFile(content) {
      app.services.documentPicker.nextDocument = {
        name: 'travels.csv',
        content: Buffer.from(content),
      };
      await pressButton(/Spreadsheet/);
    },
    async applyImport() {
      await pressButton('Add to my map');
      await screen.findByText('Your travels are in');
    },
    async getMarks() {
      return (await getAllMarks(app.database)).map(
        mark => `${mark.refId} ${mark.status}`,
      );
    },
  };
}

test('the preview writes nothing', async () => {
  const {previewText, getMarks} = await openImport();

  await previewText('Peru');

  expect(await getMarks()).toEqual([]);
});

test('the preview separates new places from saved ones', async () => {
  const {previewText} = await openImport({data: {countries: {CL: 'lived'}}});

  await previewText('Chile, Peru');

  expect(screen.getByRole('checkbox', {name: /Peru/})).toBeChecked();
  expect(screen.getByText('Already in Farflung')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', {name: /Chile/})).toBeNull();
});

test('the preview gives the line of an unmatched name', async () => {
  const {previewText} = await openImport();

  await previewText('Peru\nMordor');

  expect(screen.getByText('Mordor')).toBeOnTheScreen();
  expect(screen.getByText('Line 2')).toBeOnTheScreen();
});

test('a deselected place is left out', async () => {
  const {user, previewText, applyImport, getMarks} = await openImport();
  await previewText('Chile, Peru');

  await user.press(screen.getByRole('checkbox', {name: /Chile/}));
  await applyImport();

  expect(await getMarks()).toEqual(['PE been']);
});

test('a list takes the chosen status', async () => {
  const {user, previewText, applyImport, getMarks} = await openImport();
  await previewText('Peru');

  await user.press(screen.getByRole('radio', {name: 'Want'}));
  await applyImport();

  expect(await getMarks()).toEqual(['PE want']);
});

test('the user picks among the candidates of an ambiguous name', async () => {
  const {user, pressButton, previewText, applyImport, getMarks} =
    await openImport();
  await previewText('Georgia, USA');

  await pressButton(/Georgia/);
  await user.press(
    await screen.findByRole('radio', {name: /Region · United States/}),
  );
  await applyImport();

  expect(await getMarks()).toEqual(['US been', 'US-GA been']);
});

test('Use top matches answers every place question', async () => {
  const {pressButton, previewText} = await openImport();
  await previewText('Springfield\nCambridge');

  await pressButton('Use top matches');

  expect(screen.getByText('2 countries · 2 cities')).toBeOnTheScreen();
});

test('the user says what an unknown status means', async () => {
  const {user, pressButton, previewText, applyImport, getMarks} =
    await openImport();
  await previewText('Country,Status\nQatar,Dream');

  await pressButton(/Dream/);
  await user.press(await screen.findByRole('radio', {name: 'Want'}));
  await applyImport();

  expect(await getMarks()).toEqual(['QA want']);
});

test('an ambiguous date is read in the order that the user picks', async () => {
  const {database, pressButton, chooseFile, applyImport} = await openImport();
  await chooseFile('Trip,Date,Country\nOslo,03/04/2022,Norway');

  await pressButton(/Month first/);
  await applyImport();

  expect(await getTrips(database)).toMatchObject([{startDate: '2022-03-04'}]);
});

test('Undo import removes what was added', async () => {
  const {pressButton, previewText, applyImport, getMarks} = await openImport();
  await previewText('Peru');
  await applyImport();

  await pressButton('Undo import');
  await screen.findByText('Import undone');

  expect(await getMarks()).toEqual([]);
});

test('the snackbar on the map also undoes the import', async () => {
  const {pressButton, previewText, applyImport, getMarks} = await openImport();
  await previewText('Peru');
  await applyImport();
  await pressButton('See my map');

  await pressButton('Undo');
  await screen.findByText('Import undone');

  expect(await getMarks()).toEqual([]);
});

test('going back from the preview keeps the pasted text', async () => {
  const {pressButton, previewText} = await openImport();
  await previewText('Peru');

  await pressButton('Back');

  expect(await screen.findByDisplayValue('Peru')).toBeOnTheScreen();
});

test('a failed save is shown and the preview stays', async () => {
  const {services, pressButton, previewText} = await openImport();
  await previewText('Peru');
  services.switches.databaseFailure = 'write';

  await pressButton('Add to my map');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: /Peru/})).toBeOnTheScreen();
});

test.each([
  ['is not UTF-8', Buffer.from('Curaçao', 'latin1'), /CSV UTF-8/],
  ['has too many rows', 'Peru\n'.repeat(50_001), /up to 50,000 rows/],
  ['is too large', Buffer.alloc(10 * 1024 ** 2 + 1, 'a'), /up to 10 MB/],
])(
  'a file that %s gets its own message',
  async (_, content, expectedMessage) => {
    const {chooseFile} = await openImport();

    await chooseFile(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);
