import {getCountryName} from '../../app/services/reference/countries';
import type {Switches} from '../../dev/fakes/switches';
import type {AppSession} from '../harness/openApp';
import {openFirstResult} from '../harness/placeSteps';
import {openTrip} from '../tripActions';
import type {Scenario} from './scenario';

const HIMEJI_CASTLE_ID = 661;
const ANCIENT_KYOTO_ID = 688;

const SITE_VISITS = {
  unescoVisits: [
    {siteId: HIMEJI_CASTLE_ID, visitedAt: '2024-11-03'},
    {siteId: ANCIENT_KYOTO_ID, visitedAt: null},
  ],
};

async function scrollDown(app: AppSession, distance: number): Promise<void> {
  await app.page.getByRole('button', {name: app.t('cities.add')}).waitFor();
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, distance);
}

function createAddCityScenario(name: string, countryName: string): Scenario {
  return {
    name,
    options: {profile: 'demo'},
    prepare: async app => {
      await openFirstResult(app, countryName);
      await app.tap(app.page.getByRole('button', {name: app.t('cities.add')}));
    },
  };
}

/** Opens Portugal from Spain after setting `switches`, since the search itself needs the database. */
function createPendingScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {
    name,
    prepare: async app => {
      await openFirstResult(app, 'Spain');
      const neighbour = app.page.getByRole('button', {
        name: getCountryName('PT', app.locale),
      });
      await neighbour.waitFor();
      await app.setSwitches(switches);
      await app.tap(neighbour);
      await app.page.mouse.move(160, 400);
      await app.page.mouse.wheel(0, 5000);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'been',
    options: {profile: 'demo'},
    prepare: app => openFirstResult(app, 'Spain'),
  },
  {name: 'unmarked', prepare: app => openFirstResult(app, 'China')},
  {name: 'microstate', prepare: app => openFirstResult(app, 'Monaco')},
  {
    name: 'long-name',
    options: {data: {countries: {GS: 'want'}}},
    prepare: app =>
      openFirstResult(app, 'South Georgia & South Sandwich Islands'),
  },
  {
    name: 'at-city',
    options: {profile: 'demo'},
    prepare: app => openFirstResult(app, 'Marseille'),
  },
  {
    name: 'sites',
    options: {data: SITE_VISITS},
    prepare: async app => {
      await openFirstResult(app, 'Japan');
      await scrollDown(app, 480);
    },
  },
  {
    name: 'site-date',
    options: {data: SITE_VISITS},
    prepare: async app => {
      await openFirstResult(app, 'Japan');
      await scrollDown(app, 480);
      await app.tap(
        app.page
          .getByRole('checkbox', {checked: true})
          .first()
          .locator('+ div button'),
      );
    },
  },
  {
    name: 'regions',
    options: {profile: 'demo'},
    prepare: async app => {
      await openFirstResult(app, 'Japan');
      await scrollDown(app, 5000);
    },
  },
  createAddCityScenario('add-city', 'Japan'),
  createAddCityScenario('no-cities', 'Bouvet Island'),
  createPendingScenario('loading', {isDatabasePaused: true}),
  createPendingScenario('error', {databaseFailure: 'read'}),
  {
    name: 'unknown-code',
    options: {
      data: {
        trips: [
          {
            name: 'Restored trip',
            startDate: '2025-03-01',
            endDate: '2025-03-10',
            countryIso2s: ['ZZ'],
          },
        ],
      },
    },
    prepare: async app => {
      await openTrip(app, 'Restored trip');
      await app.tap(app.page.getByRole('button', {name: 'ZZ', exact: true}));
    },
  },
];
