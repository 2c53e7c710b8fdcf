import type {Switches} from '../../dev/fakes/switches';
import {CITY_IDS} from '../../dev/profiles/demoProfile';
import {getPlaceRow, openCitiesTab} from '../harness/placeSteps';
import type {Scenario} from './scenario';

const SAINT_MAXIMIN_ID = 2978100;
const PETROPAVLOVSK_KAMCHATSKY_ID = 2122104;
const KINGSTOWN_ID = 3577887;

/** The map loads the marked cities as it opens, so `switches` are set during onboarding. */
function createPendingScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {
    name,
    options: {profile: 'demo', isOnboarded: false},
    prepare: async app => {
      await app.setSwitches(switches);
      await app.tap(
        app.page.getByRole('button', {name: app.t('onboarding.getStarted')}),
      );
      await openCitiesTab(app);
    },
  };
}

export const scenarios: Scenario[] = [
  {name: 'empty', prepare: openCitiesTab},
  {name: 'list', options: {profile: 'demo'}, prepare: openCitiesTab},
  {
    name: 'collapsed',
    options: {profile: 'demo'},
    prepare: async app => {
      await openCitiesTab(app);
      await app.tap(app.page.getByLabel(app.t('cities.collapseAll')));
    },
  },
  {
    name: 'unmarked-country',
    options: {
      data: {
        cities: {
          [CITY_IDS.kyoto]: 'want',
          [CITY_IDS.osaka]: ['been', 2019],
          [CITY_IDS.tokyo]: 'want',
        },
      },
    },
    prepare: async app => {
      await openCitiesTab(app);
      await app.tap(getPlaceRow(app, 'Kyoto'));
    },
  },
  {
    name: 'chooser',
    options: {data: {cities: {[CITY_IDS.kyoto]: ['been', 2019]}}},
    prepare: async app => {
      await openCitiesTab(app);
      await app.longPress(getPlaceRow(app, 'Kyoto'));
    },
  },
  {
    name: 'long-names',
    options: {
      data: {
        cities: {
          [SAINT_MAXIMIN_ID]: 'want',
          [PETROPAVLOVSK_KAMCHATSKY_ID]: ['lived', 2004],
          [KINGSTOWN_ID]: 'been',
        },
      },
    },
    prepare: openCitiesTab,
  },
  createPendingScenario('loading', {isDatabasePaused: true}),
  createPendingScenario('error', {databaseFailure: 'read'}),
];
