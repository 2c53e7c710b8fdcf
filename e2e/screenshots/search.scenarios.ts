import type {AppSession} from '../harness/openApp';
import {
  getPlaceRow,
  openCitiesTab,
  openSearch,
  searchFor,
} from '../harness/placeSteps';
import type {Scenario} from './scenario';

async function markResult(
  app: AppSession,
  query: string,
  name: string,
): Promise<void> {
  await app.page.getByRole('searchbox').fill(query);
  await app.tap(getPlaceRow(app, name).getByTestId('highlight'));
}

export const scenarios: Scenario[] = [
  {name: 'empty', prepare: openSearch},
  {
    name: 'results',
    options: {
      data: {
        trips: [
          {
            name: 'Spring in Paris',
            startDate: '2025-04-03',
            endDate: '2025-04-07',
            countryIso2s: ['FR'],
            cityIds: [2988507],
          },
        ],
        wishItems: [{title: 'Paraglide over Pokhara', countryIso2s: ['NP']}],
      },
    },
    prepare: app => searchFor(app, 'par'),
  },
  {
    name: 'country',
    options: {profile: 'demo'},
    prepare: app => searchFor(app, 'peru'),
  },
  {name: 'alternate-name', prepare: app => searchFor(app, 'wien')},
  {
    name: 'marked',
    prepare: async app => {
      await openSearch(app);
      await markResult(app, 'plymouth', 'Plymouth');
    },
  },
  {
    name: 'recent',
    prepare: async app => {
      await openSearch(app);
      await markResult(app, 'kyo', 'Kyoto');
      await markResult(app, 'hallstatt', 'Hallstatt');
      await markResult(app, 'par', 'Paris');
      await app.tap(app.page.getByLabel(app.t('common.clearText')));
    },
  },
  {name: 'no-results', prepare: app => searchFor(app, 'qqzx')},
  {
    name: 'loading',
    prepare: async app => {
      await app.setSwitches({isDatabasePaused: true});
      await searchFor(app, 'par');
    },
  },
  {
    name: 'error',
    prepare: async app => {
      await app.setSwitches({databaseFailure: 'read'});
      await searchFor(app, 'par');
    },
  },
  {
    name: 'cities-only',
    prepare: async app => {
      await openCitiesTab(app);
      await app.tap(app.page.getByLabel(app.t('search.searchCities')));
      await app.page.getByRole('searchbox').fill('saint et');
    },
  },
];
