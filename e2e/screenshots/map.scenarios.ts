import type {AppSession, OpenAppOptions} from '../harness/openApp';
import type {Scenario} from './scenario';

const MAP_CENTER = {x: 195, y: 392};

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
  {name: 'europe', options: createOptions('IT')},
  {name: 'dark', options: createOptions('IT', {theme: 'aurora', isPro: true})},
  {
    name: 'country-sheet',
    options: createOptions('FR'),
    prepare: app => app.tap(MAP_CENTER),
  },
  {
    name: 'regions',
    options: createOptions('JP'),
    prepare: app => app.pinch(MAP_CENTER, 4.2),
  },
  {
    name: 'region-sheet',
    options: createOptions('US'),
    async prepare(app) {
      await app.pinch(MAP_CENTER, 2.4);
      await app.page.getByText('Kansas', {exact: true}).waitFor();
      await app.tap(MAP_CENTER);
    },
  },
  {
    name: 'small-countries',
    options: createOptions('DM'),
    prepare: app => app.pinch(MAP_CENTER, 6),
  },
  {
    name: 'whole-world',
    options: createOptions('IT'),
    prepare: app => tapButton(app, 'Show the whole world'),
  },
  {
    name: 'want-filter',
    options: createOptions('IT'),
    prepare: app => tapButton(app, 'Want'),
  },
  {
    name: 'disputed-off',
    options: createOptions('MR', {settings: {showDisputed: false}}),
  },
  {
    name: 'checklist',
    options: createOptions('FR'),
    prepare: app => tapButton(app, 'Country checklist'),
  },
];
