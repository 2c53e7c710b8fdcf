import type {Switches} from '../../dev/fakes/switches';
import {CITY_IDS} from '../../dev/profiles/demoProfile';
import type {SeedData} from '../../dev/profiles/seedData';
import type {AppSession} from '../harness/openApp';
import {
  getButton,
  openTrip,
  openTripsTab,
  selectTimeline,
  tapButton,
} from '../tripActions';
import type {Scenario} from './scenario';

const NEXT_YEAR = new Date().getFullYear() + 1;
const DATE_RANGE = {startDate: '2025-07-04', endDate: '2025-07-19'};

const MAP_COVERS: SeedData = {
  trips: [
    {
      name: 'Adriatic summer',
      ...DATE_RANGE,
      countryIso2s: ['IT', 'HR'],
      cityIds: [CITY_IDS.venice, CITY_IDS.rome],
    },
    {
      name: 'Bangkok to Hanoi',
      startDate: `${NEXT_YEAR}-02-02`,
      endDate: `${NEXT_YEAR}-02-23`,
      countryIso2s: ['TH', 'VN'],
      cityIds: [CITY_IDS.bangkok, CITY_IDS.hanoi],
    },
    {name: 'A weekend away', startDate: '2024-05-04', endDate: '2024-05-05'},
  ],
};

const LONG_CONTENT: SeedData = {
  trips: [
    {
      name: 'Eleven months overland from the Atlantic to the Pacific with two bicycles',
      startDate: '2024-09-26',
      endDate: '2025-08-28',
      note: 'We left Lisbon with far too much luggage. '.repeat(12),
      countryIso2s: [
        'PT',
        'ES',
        'FR',
        'IT',
        'BA',
        'MK',
        'TR',
        'GE',
        'KZ',
        'CN',
        'KR',
        'JP',
      ],
      cityIds: [
        CITY_IDS.lisbon,
        CITY_IDS.barcelona,
        CITY_IDS.lyon,
        CITY_IDS.istanbul,
        CITY_IDS.seoul,
        CITY_IDS.tokyo,
      ],
      photoCount: 14,
    },
  ],
};

const MISSING_PHOTOS: SeedData = {
  trips: [
    {name: 'Iceland', ...DATE_RANGE, countryIso2s: ['IS'], photoCount: 3},
  ],
  omitsPhotoFiles: true,
};

async function openTimeline(app: AppSession): Promise<void> {
  await openTripsTab(app);
  await selectTimeline(app);
}

async function openViewer(
  app: AppSession,
  tripName: string,
  photoCount: number,
): Promise<void> {
  await openTrip(app, tripName);
  await tapButton(
    app,
    app.t('trips.photos.position', {position: 2, total: photoCount}),
  );
}

function createPendingDetailScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {
    name,
    options: {data: MISSING_PHOTOS},
    prepare: async app => {
      await openTripsTab(app);
      await getButton(app, 'Iceland').waitFor();
      await app.setSwitches(switches);
      await tapButton(app, 'Iceland');
    },
  };
}

export const scenarios: Scenario[] = [
  {name: 'list', options: {profile: 'demo'}, prepare: openTripsTab},
  {name: 'list-map-covers', options: {data: MAP_COVERS}, prepare: openTripsTab},
  {
    name: 'list-long-content',
    options: {data: LONG_CONTENT},
    prepare: openTripsTab,
  },
  {name: 'list-empty', prepare: openTripsTab},
  {
    name: 'list-loading',
    prepare: async app => {
      await app.setSwitches({isDatabasePaused: true});
      await openTripsTab(app);
    },
  },
  {
    name: 'list-error',
    prepare: async app => {
      await app.setSwitches({databaseFailure: 'read'});
      await openTripsTab(app);
    },
  },
  {name: 'timeline', options: {profile: 'demo'}, prepare: openTimeline},
  {
    name: 'timeline-first-visits',
    options: {
      data: {
        ...MAP_COVERS,
        countries: {HR: ['been', 2025]},
        regions: {'US-CA': ['been', 2025]},
        cities: {[CITY_IDS.venice]: ['been', 2025]},
      },
    },
    prepare: openTimeline,
  },
  {name: 'timeline-empty', prepare: openTimeline},
  {
    name: 'detail',
    options: {profile: 'demo'},
    prepare: app => openTrip(app, 'Autumn in Japan'),
  },
  {
    name: 'detail-scrolled',
    options: {profile: 'demo'},
    prepare: async app => {
      await openTrip(app, 'Autumn in Japan');
      await getButton(
        app,
        app.t('trips.delete.action'),
      ).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-upcoming',
    options: {data: MAP_COVERS},
    prepare: app => openTrip(app, 'Bangkok to Hanoi'),
  },
  {
    name: 'detail-without-places',
    options: {data: MAP_COVERS},
    prepare: app => openTrip(app, 'A weekend away'),
  },
  {
    name: 'detail-long-content',
    options: {data: LONG_CONTENT},
    prepare: app => openTrip(app, 'Eleven months'),
  },
  {
    name: 'detail-missing-photos',
    options: {data: MISSING_PHOTOS},
    prepare: app => openTrip(app, 'Iceland'),
  },
  createPendingDetailScenario('detail-loading', {isDatabasePaused: true}),
  createPendingDetailScenario('detail-error', {databaseFailure: 'read'}),
  {
    name: 'delete-confirmation',
    options: {data: MAP_COVERS},
    prepare: async app => {
      await openTrip(app, 'Adriatic summer');
      await tapButton(app, app.t('trips.delete.action'));
    },
  },
  {
    name: 'viewer',
    options: {profile: 'demo'},
    prepare: app => openViewer(app, 'Autumn in Japan', 6),
  },
  {
    name: 'viewer-missing-photo',
    options: {data: MISSING_PHOTOS},
    prepare: app => openViewer(app, 'Iceland', 3),
  },
];
