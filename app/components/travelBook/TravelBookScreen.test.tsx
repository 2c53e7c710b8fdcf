import {act, screen, waitFor} from '@testing-library/react-native';

import {addCleanupTask} from '../../../dev/testing/cleanupTasks';
import {renderSettings} from '../../../dev/testing/renderSettings';

const ALPS = {
  name: 'Alps',
  startDate: '2025-03-01',
  endDate: '2025-03-10',
  countryIso2s: ['CH'],
};
const ANDES = {
  name: 'Andes',
  startDate: '2023-06-02',
  endDate: '2023-06-22',
  countryIso2s: ['PE'],
};
const WATERMARK = 'Made with Farflung';

async function openBook(options = {}) {
  const app = await renderSettings({data: {trips: [ALPS, ANDES]}, ...options});
  const pressControl = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, {name}));
  await pressControl(/Export PDF/);
  return {...app, pressControl};
}

/** Returns the request that the PDF generator received. */
async function createBook({pressControl, services}) {
  await pressControl('Create PDF');
  await screen.findByText(/Your book is ready/);
  return services.pdfGenerator.requests.at(-1);
}

/** Holds each conversion until the returned function is called. */
function pauseConversion({pdfGenerator}) {
  const {generatePdf} = pdfGenerator;
  let resume;
  const pause = new Promise(resolve => {
    resume = resolve;
  });
  pdfGenerator.generatePdf = request => pause.then(() => generatePdf(request));
  addCleanupTask(resume);
  return resume;
}

test('an empty app offers to add a trip', async () => {
  await openBook({data: {}});

  expect(await screen.findByText(/waiting for its first page/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Create PDF'})).toBeNull();
});

test('marked countries without trips make a book', async () => {
  await createBook(await openBook({data: {countries: {FR: 'been'}}}));

  expect(screen.getByText('Your book is ready: 3 pages')).toBeVisible();
});

test('the previewed PDF is the one that is shared', async () => {
  const app = await openBook();
  await createBook(app);

  await app.pressControl('Share or print');

  expect(app.services.shareSheet.sharedFiles).toMatchObject([
    {
      path: app.services.PdfViewer.mountedProps.path,
      mimeType: 'application/pdf',
    },
  ]);
});

test.each([
  ['US', {pageWidth: 612, pageHeight: 792}],
  ['DE', {pageWidth: 595, pageHeight: 842}],
])('region %s prints on %j', async (regionCode, expectedSize) => {
  const request = await createBook(await openBook({switches: {regionCode}}));

  expect(request).toMatchObject(expectedSize);
});

test('a dark theme prints dark text', async () => {
  const app = await openBook({settings: {isPro: true, themeId: 'midnight'}});

  const {html} = await createBook(app);

  expect(html).toContain('background: white; color: #1D1A24');
});

test('a free book has the watermark', async () => {
  const {html} = await createBook(await openBook());

  expect(html).toContain(WATERMARK);
});

test('buying Pro from the preview makes the book again without the watermark', async () => {
  const app = await openBook();
  await createBook(app);

  await app.pressControl('Remove the watermark');
  await app.pressControl('Unlock Pro · $9.99');

  const {requests} = app.services.pdfGenerator;
  await waitFor(() => expect(requests).toHaveLength(2));
  await screen.findByText(/Your book is ready/);
  expect(requests[1].html).not.toContain(WATERMARK);
  expect(screen.queryByText('Remove the watermark')).toBeNull();
});

test('a year can be chosen', async () => {
  const app = await openBook();
  await app.pressControl('A year', 'radio');
  await app.user.press(screen.getByText('2023'));

  expect((await createBook(app)).fileName).toBe('Farflung-2023');
});

test('a trip can be chosen', async () => {
  const app = await openBook();
  await app.pressControl('A trip', 'radio');
  await app.pressControl(/Alps/);
  await app.pressControl(/Andes/, 'radio');

  expect((await createBook(app)).html).toContain('<title>Andes</title>');
});

test('more than 100 trips are refused with the limit', async () => {
  await openBook({data: {trips: Array(101).fill(ALPS)}});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A book holds up to 100 trips and 1,000 photos. Make one for each year instead.',
  );
  expect(screen.getByRole('button', {name: 'Create PDF'})).toBeDisabled();
});

test('Cancel returns to the options before the conversion ends', async () => {
  const {pressControl, services} = await openBook();
  pauseConversion(services);
  await pressControl('Create PDF');
  await screen.findByText('Binding the pages');

  await pressControl('Cancel');

  expect(await screen.findByText('Create PDF')).toBeVisible();
});

test('an export that follows a cancelled conversion keeps its file', async () => {
  const {pressControl, services} = await openBook();
  const resumeConversion = pauseConversion(services);
  await pressControl('Create PDF');
  await screen.findByText('Binding the pages');
  await pressControl('Cancel');
  await pressControl('Create PDF');

  resumeConversion();

  await screen.findByText(/Your book is ready/);
  const {path} = services.PdfViewer.mountedProps;
  expect(await services.fileSystem.exists(path)).toBe(true);
});

test.each([
  ['isDiskFull', 'Your phone is out of space'],
  ['isPdfGenerationFailing', 'The book took too long'],
])('%s shows "%s"', async (switchName, expectedTitle) => {
  const {pressControl} = await openBook({switches: {[switchName]: true}});

  await pressControl('Create PDF');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('Retry makes the book after a generator failure', async () => {
  const {pressControl, services} = await openBook();
  jest
    .spyOn(services.pdfGenerator, 'generatePdf')
    .mockRejectedValueOnce(new Error('Layout failed'));
  await pressControl('Create PDF');
  await screen.findByText("The book couldn't be made");

  await pressControl('Retry');

  expect(await screen.findByText(/Your book is ready/)).toBeVisible();
});

test('the preview reports missing photos', async () => {
  const data = {trips: [{...ALPS, photoCount: 2}], omitsPhotoFiles: true};

  await createBook(await openBook({data}));

  expect(screen.getByRole('alert')).toHaveTextContent(
    "2 photos couldn't be read and were left out.",
  );
});

test('a book whose preview fails can still be shared', async () => {
  const app = await openBook();
  await createBook(app);

  act(() => app.services.PdfViewer.mountedProps.onError(new Error('Invalid')));

  expect(screen.getByText("The preview couldn't be shown")).toBeVisible();
  expect(screen.getByRole('button', {name: 'Share or print'})).toBeEnabled();
});

test('leaving the preview removes a PDF that was not shared', async () => {
  const app = await openBook();
  await createBook(app);
  const {path} = app.services.PdfViewer.mountedProps;

  await app.pressControl('Edit');

  await waitFor(async () =>
    expect(await app.services.fileSystem.exists(path)).toBe(false),
  );
});

test('the next start-up removes a shared PDF', async () => {
  const app = await openBook();
  await createBook(app);
  const {path} = app.services.PdfViewer.mountedProps;
  await app.pressControl('Share or print');

  await app.restart();

  expect(await app.services.fileSystem.exists(path)).toBe(false);
});
