import {getShapePosition, zoomIn} from '../harness/mapActions';
import type {AppSession, OpenAppOptions} from '../harness/openApp';
import type {Scenario} from './scenario';

function createOptions(
  regionCode: string,
  overrides?: OpenAppOptions,
): OpenAppOptions {
  return {profile: 'demo', switches: {regionCode}, ...overrides};
}

function tapButton({page, tap}: AppSession, name: string): Promise<void> {
  return tap(page.getByRole('button', {name}));
}

export const scenarios: Scenario[] = [
  {name: 'first-run'},
  {name: 'first-run-small-phone', options: {width: 320, height: 568}},
  {name: 'europe', options: createOptions('IT')},
  {name: 'many-cities', options: createOptions('IT', {profile: 'tenTimes'})},
  {name: 'dark', options: createOptions('IT', {theme: 'aurora', isPro: true})},
  {
    name: 'country-sheet',
    options: createOptions('DE'),
    prepare: async app => app.tap(await getShapePosition(app, 'DE')),
  },
  {
    name: 'year-chooser',
    options: createOptions('DE'),
    async prepare(app) {
      await app.tap(await getShapePosition(app, 'DE'));
      await tapButton(app, app.t('marks.firstVisited'));
    },
  },
  {
    name: 'save-failed',
    options: createOptions('DE', {profile: 'empty'}),
    async prepare(app) {
      await app.tap(await getShapePosition(app, 'DE'));
      await app.setSwitches({databaseFailure: 'write'});
      await app.tap(
        app.page.getByRole('button', {name: app.t('status.been'), exact: true}),
      );
    },
  },
  {
    name: 'regions',
    options: createOptions('JP'),
    prepare: app => zoomIn(app, 2),
  },
  {
    name: 'region-sheet',
    options: createOptions('US'),
    async prepare(app) {
      await zoomIn(app, 1);
      await app.tap(await getShapePosition(app, 'US-CO'));
    },
  },
  {
    name: 'small-countries',
    options: createOptions('DM'),
    prepare: app => zoomIn(app, 3),
  },
  {
    name: 'whole-world',
    options: createOptions('IT'),
    prepare: app => tapButton(app, app.t('map.showWorld')),
  },
  {
    name: 'want-filter',
    options: createOptions('IT'),
    prepare: app => tapButton(app, app.t('status.want')),
  },
  {
    name: 'disputed-off',
    options: createOptions('MR', {settings: {showDisputed: false}}),
  },
  {
    name: 'checklist-empty',
    prepare: app => tapButton(app, app.t('map.checklist.title')),
  },
  {
    name: 'checklist',
    options: createOptions('FR'),
    prepare: app => tapButton(app, app.t('map.checklist.title')),
  },
];
