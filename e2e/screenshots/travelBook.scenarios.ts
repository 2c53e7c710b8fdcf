import type {AppSession, OpenAppOptions} from '../harness/openApp';
import {openSettings} from '../harness/settingsSteps';
import type {Scenario} from './scenario';

const DEMO: OpenAppOptions = {profile: 'demo'};
const TRIP = {
  name: 'Alps',
  startDate: '2025-03-01',
  endDate: '2025-03-10',
  countryIso2s: ['CH'],
};

async function openBook(app: AppSession): Promise<void> {
  await openSettings(app);
  await app.tap(app.page.getByText(app.t('settings.exportPdf')));
}

async function selectScope(
  app: AppSession,
  kind: 'year' | 'trip',
): Promise<void> {
  await openBook(app);
  const name = app.t(`travelBook.scopes.${kind}`);
  await app.tap(app.page.getByRole('radio', {name}));
}

async function startExport(app: AppSession): Promise<void> {
  await openBook(app);
  const name = app.t('travelBook.create');
  await app.tap(app.page.getByRole('button', {name}));
}

async function openPreview(app: AppSession): Promise<void> {
  await startExport(app);
  await app.page.getByTestId('pdf-page').nth(1).waitFor({timeout: 60_000});
}

async function failExport(app: AppSession): Promise<void> {
  await startExport(app);
  await app.page.getByRole('button', {name: app.t('common.retry')}).waitFor();
}

export const scenarios: Scenario[] = [
  {name: 'empty', prepare: openBook},
  {
    name: 'loading',
    prepare: async app => {
      await app.setSwitches({isDatabasePaused: true});
      await openBook(app);
    },
  },
  {
    name: 'error',
    prepare: async app => {
      await app.setSwitches({databaseFailure: 'read'});
      await openBook(app);
    },
  },
  {name: 'options-all', options: DEMO, prepare: openBook},
  {
    name: 'options-year',
    options: DEMO,
    prepare: app => selectScope(app, 'year'),
  },
  {
    name: 'options-trip-pro',
    options: {...DEMO, isPro: true, theme: 'midnight'},
    prepare: app => selectScope(app, 'trip'),
  },
  {
    name: 'options-without-trips',
    options: {data: {countries: {FR: 'been', ES: 'lived'}}},
    prepare: openBook,
  },
  {
    name: 'trip-picker',
    options: DEMO,
    prepare: async app => {
      await selectScope(app, 'trip');
      await app.tap(app.page.getByRole('button', {name: /Autumn in Japan/}));
    },
  },
  {name: 'over-limit', options: {profile: 'tenTimes'}, prepare: openBook},
  {
    name: 'progress',
    options: DEMO,
    prepare: async app => {
      // An unanswered request holds the export in its last phase.
      await app.page.route('**/pdf', () => {});
      await startExport(app);
      await app.page.getByText(app.t('travelBook.progress.printing')).waitFor();
    },
  },
  {name: 'preview', options: DEMO, prepare: openPreview},
  {
    name: 'preview-missing-photos',
    options: {
      isPro: true,
      data: {trips: [{...TRIP, photoCount: 2}], omitsPhotoFiles: true},
    },
    prepare: openPreview,
  },
  {
    name: 'preview-failed',
    options: {data: {trips: [TRIP]}},
    prepare: async app => {
      await app.page.route('**/pdf', route => route.fulfill({body: 'broken'}));
      await startExport(app);
      const title = app.t('travelBook.errors.preview.title');
      await app.page.getByText(title).waitFor();
    },
  },
  {
    name: 'disk-full',
    options: {data: {trips: [TRIP]}, switches: {isDiskFull: true}},
    prepare: failExport,
  },
  {
    name: 'timeout',
    options: {data: {trips: [TRIP]}, switches: {isPdfGenerationFailing: true}},
    prepare: failExport,
  },
];
