import {
  createPolarstepsArchive,
  createZipFile,
} from '../../dev/testing/importSamples';
import {createSolidImage} from '../../dev/testing/nodeImages';
import type {AppSession} from '../harness/openApp';
import {openSettings} from '../harness/settingsSteps';
import type {Scenario} from './scenario';

const LIST = `Italy, Spain, Morocco
🇧🇷 Brasil
Canada; Australia; India
Hanoi
Austin, TX
Valencia
Springfield
Mordor`;

const MARKS_CSV = `Our travels
Country,City,Status,Year,Cost
Japan,Kyoto,been,2019,
Iceland,Reykjavik,lived,2021,
Chile,,want,,
Qatar,,Layover,,
Mordor,,been,,`;

const TRIPS_CSV = `Trip,Start,End,Countries,Cities
Baltic capitals,03/08/2024,11/08/2024,"Estonia, Latvia","Tallinn, Riga"
Vienna weekend,05/10/2024,06/10/2024,Austria,Vienna`;

async function openImport(app: AppSession): Promise<void> {
  const {page, tap} = app;
  await tap(page.getByRole('tab', {name: app.t('tabs.trips')}));
  await tap(page.getByRole('button', {name: app.t('trips.empty.import')}));
}

async function enterText(app: AppSession, text: string): Promise<void> {
  await openImport(app);
  await app.page
    .getByRole('textbox', {name: app.t('importExport.input.label')})
    .fill(text);
}

async function previewText(app: AppSession, text: string): Promise<void> {
  await enterText(app, text);
  await app.tap(
    app.page.getByRole('button', {name: app.t('importExport.input.preview')}),
  );
}

async function previewList(app: AppSession): Promise<void> {
  await previewText(app, LIST);
  await app.page.getByText(app.t('importExport.preview.mapCaption')).waitFor();
}

function applyImport({page, t, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('button', {name: t('importExport.preview.apply')}));
}

async function previewFile(
  app: AppSession,
  content: Buffer | string,
  expectedText: string,
): Promise<void> {
  await openImport(app);
  await app.pickFiles(
    app.page.getByRole('button', {
      name: app.t('importExport.input.spreadsheet'),
    }),
    [
      {
        name: 'travels',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      },
    ],
  );
  await app.page.getByText(expectedText).first().waitFor();
}

async function scrollDown({page}: AppSession, distance: number): Promise<void> {
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, distance);
}

export const scenarios: Scenario[] = [
  {name: 'input', prepare: openImport},
  {name: 'input-filled', prepare: app => enterText(app, LIST)},
  {
    name: 'progress',
    async prepare(app) {
      await previewFile(
        app,
        TRIPS_CSV,
        app.t('importExport.dateOrder.dayFirst'),
      );
      await app.setSwitches({isDatabasePaused: true});
      await app.tap(
        app.page.getByText(app.t('importExport.dateOrder.dayFirst')),
      );
    },
  },
  {name: 'preview', prepare: previewList},
  {
    name: 'preview-questions',
    async prepare(app) {
      await previewList(app);
      await scrollDown(app, 440);
    },
  },
  {
    name: 'preview-rows',
    options: {data: {countries: {JP: 'been', CL: 'lived', IS: 'want'}}},
    async prepare(app) {
      await previewFile(
        app,
        MARKS_CSV,
        app.t('importExport.preview.sections.questions'),
      );
      await scrollDown(app, 2000);
    },
  },
  {
    name: 'place-question',
    async prepare(app) {
      await previewList(app);
      await app.tap(app.page.getByRole('button', {name: 'Valencia'}));
      await app.page
        .getByText(app.t('importExport.question.leaveOut'))
        .first()
        .waitFor();
    },
  },
  {
    name: 'status-question',
    async prepare(app) {
      await previewFile(
        app,
        MARKS_CSV,
        app.t('importExport.preview.sections.questions'),
      );
      await app.tap(app.page.getByRole('button', {name: 'Layover'}));
      await app.page
        .getByText(app.t('importExport.question.leaveOut'))
        .waitFor();
    },
  },
  {
    name: 'date-order',
    prepare: app =>
      previewFile(app, TRIPS_CSV, app.t('importExport.dateOrder.dayFirst')),
  },
  {
    name: 'polarsteps',
    async prepare(app) {
      const photo = await createSolidImage({width: 40, height: 30});
      await previewFile(
        app,
        createPolarstepsArchive(Array(14).fill(photo)),
        'Portugal by train',
      );
    },
  },
  {
    name: 'nothing-new',
    options: {data: {countries: {IT: 'been', ES: 'lived'}}},
    prepare: app =>
      previewFile(
        app,
        'Italy\nSpain',
        app.t('importExport.preview.nothingNew'),
      ),
  },
  {
    name: 'saving',
    async prepare(app) {
      await previewList(app);
      await app.setSwitches({isDatabasePaused: true});
      await applyImport(app);
      await app.page.getByText(app.t('importExport.progress.saving')).waitFor();
    },
  },
  {
    name: 'save-failed',
    async prepare(app) {
      await previewList(app);
      await app.setSwitches({databaseFailure: 'write'});
      await applyImport(app);
      await app.page
        .getByText(app.t('importExport.errors.diskFull.message'))
        .waitFor();
    },
  },
  {
    name: 'result',
    async prepare(app) {
      await previewList(app);
      await applyImport(app);
      await app.page.getByText(app.t('importExport.result.title')).waitFor();
    },
  },
  {
    name: 'empty-file',
    prepare: app =>
      previewFile(app, '\n', app.t('importExport.errors.empty.title')),
  },
  {
    name: 'not-utf8',
    prepare: app =>
      previewFile(
        app,
        Buffer.from('Curaçao', 'latin1'),
        app.t('importExport.errors.notUtf8.title'),
      ),
  },
  {
    name: 'too-many-rows',
    prepare: app =>
      previewFile(
        app,
        'Peru\n'.repeat(50_001),
        app.t('importExport.errors.tooManyRows.title'),
      ),
  },
  {
    name: 'spreadsheet-file',
    prepare: app =>
      previewFile(
        app,
        createZipFile({'xl/workbook.xml': ''}),
        app.t('importExport.errors.spreadsheetFile.title'),
      ),
  },
  {
    name: 'export-empty',
    async prepare(app) {
      await openSettings(app);
      await app.tap(app.page.getByText(app.t('importExport.rows.trips')));
      await app.page.getByText(app.t('importExport.rows.noTrips')).waitFor();
    },
  },
];
