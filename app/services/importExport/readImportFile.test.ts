import {createImportHarness} from '../../../dev/testing/importHarness';
import {
  createPolarstepsArchive,
  createPolarstepsTrip,
  createZipFile,
} from '../../../dev/testing/importSamples';
import {DiskFullError} from '../platform/FileSystem';

let context;
let readSource;

beforeEach(async () => {
  ({context, readSource} = await createImportHarness());
});

test('reads every trip of a Polarsteps archive', async () => {
  const archive = createZipFile({
    'export/trip/a_1/trip.json': createPolarstepsTrip({name: 'First'}),
    'export/trip/b_2/trip.json': createPolarstepsTrip({name: 'Second'}),
    '__MACOSX/export/trip/b_2/trip.json': 'metadata',
  });

  expect(await readSource(archive)).toMatchObject({
    trips: [{name: 'First'}, {name: 'Second'}],
    issues: [],
  });
});

test('orders photos by step, and skips videos and hidden files', async () => {
  const archive = createZipFile({
    'a_1/trip.json': createPolarstepsTrip(),
    'a_1/lisboa_12/photos/last.jpg': '',
    'a_1/porto_11/photos/first.jpg': '',
    'a_1/porto_11/photos/.DS_Store': '',
    'a_1/porto_11/videos/clip.mp4': '',
  });

  const {trips} = await readSource(archive);

  expect(trips[0].photoPaths.map(path => path.split('/').pop())).toEqual([
    'first.jpg',
    'last.jpg',
  ]);
});

test('reports a damaged trip and keeps the others', async () => {
  const archive = createZipFile({
    'a_1/trip.json': '{"name":',
    'b_2/trip.json': createPolarstepsTrip(),
  });

  expect(await readSource(archive)).toMatchObject({
    trips: [{name: 'Portugal by train'}],
    issues: [{text: 'a_1', reason: 'unreadableTrip'}],
  });
});

test.each([
  ['empty', ''],
  ['notUtf8', Buffer.from('Curaçao', 'latin1')],
  ['spreadsheetFile', createZipFile({'xl/workbook.xml': ''})],
  ['farflungArchive', createZipFile({'snapshot.json': '{}'})],
  ['unsupportedArchive', createZipFile({'notes.txt': ''})],
  ['corruptArchive', createPolarstepsArchive([]).subarray(0, 60)],
])('rejects with %s', async (code, content) => {
  await expect(readSource(content)).rejects.toMatchObject({code});
});

test('refuses a file over 10 MB without reading it', async () => {
  const readBytes = jest.spyOn(context.fileSystem, 'readBytes');

  await expect(
    readSource(Buffer.alloc(10 * 1024 ** 2 + 1, 'a')),
  ).rejects.toMatchObject({code: 'textTooLarge'});

  expect(readBytes.mock.calls.map(([, , length]) => length)).toEqual([4]);
});

test('refuses an archive over 8 GB before extracting it', async () => {
  context.archiver.getUncompressedSize = async () => 8 * 1024 ** 3 + 1;
  const extractArchive = jest.spyOn(context.archiver, 'extractArchive');

  await expect(readSource(createPolarstepsArchive([]))).rejects.toMatchObject({
    code: 'archiveTooLarge',
  });

  expect(extractArchive).not.toHaveBeenCalled();
});

test('refuses an archive that exceeds the free space', async () => {
  context.fileSystem.getFreeByteCount = async () => 10;

  await expect(readSource(createPolarstepsArchive([]))).rejects.toThrow(
    DiskFullError,
  );
});

test("removes the picker's copy", async () => {
  await readSource('Peru');

  expect(
    await context.fileSystem.listDirectory(context.fileSystem.cacheDirectory),
  ).toEqual([]);
});
