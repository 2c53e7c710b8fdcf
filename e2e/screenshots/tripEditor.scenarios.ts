import type {AppSession} from '../harness/openApp';
import {
  createPhotoFile,
  fillNewTrip,
  getButton,
  openTripEditor,
  openTripsTab,
  pickPhotos,
  searchCities,
  tapAddTrip,
  tapButton,
} from '../tripActions';
import type {Scenario} from './scenario';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function openNewTrip(app: AppSession): Promise<void> {
  await openTripsTab(app);
  await tapAddTrip(app);
}

function scrollToNote({page, t}: AppSession): Promise<void> {
  return page
    .getByRole('textbox', {name: t('trips.note')})
    .scrollIntoViewIfNeeded();
}

export const scenarios: Scenario[] = [
  {name: 'new', prepare: openNewTrip},
  {
    name: 'existing',
    options: {profile: 'demo'},
    prepare: app => openTripEditor(app, 'Andes overland'),
  },
  {
    name: 'invalid',
    prepare: async app => {
      await openTripsTab(app);
      await fillNewTrip(app, 'A very long name '.repeat(5), {
        startDate: '2025-03-10',
        endDate: '2025-03-01',
      });
    },
  },
  {
    name: 'save-failed',
    prepare: async app => {
      await openTripsTab(app);
      await fillNewTrip(app, 'Alps', {
        startDate: '2025-03-01',
        endDate: '2025-03-10',
      });
      await app.setSwitches({databaseFailure: 'write'});
      await tapButton(app, app.t('trips.editor.save'));
      await app.page.getByText(app.t('common.saveFailed')).waitFor();
    },
  },
  {
    name: 'upcoming',
    prepare: async app => {
      await openTripsTab(app);
      await fillNewTrip(app, 'Cherry blossom', {
        startDate: `${NEXT_YEAR}-03-28`,
        endDate: `${NEXT_YEAR}-04-09`,
      });
      await searchCities(app, 'kyoto');
      await app.tap(app.page.getByRole('checkbox').first());
      await tapButton(app, app.t('common.done'));
      await app.page.getByRole('searchbox').waitFor({state: 'detached'});
      await getButton(app, app.t('trips.photos.add')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'city-suggestions',
    options: {profile: 'demo'},
    prepare: async app => {
      await openTripEditor(app, 'Andes overland');
      await searchCities(app, '');
    },
  },
  {
    name: 'city-results',
    prepare: async app => {
      await openNewTrip(app);
      await searchCities(app, 'wien');
    },
  },
  {
    name: 'city-no-results',
    prepare: async app => {
      await openNewTrip(app);
      await searchCities(app, 'zzzz');
    },
  },
  {
    name: 'city-empty',
    prepare: async app => {
      await openNewTrip(app);
      await searchCities(app, '');
    },
  },
  {
    name: 'city-loading',
    prepare: async app => {
      await openNewTrip(app);
      await app.setSwitches({isDatabasePaused: true});
      await searchCities(app, 'wien');
    },
  },
  {
    name: 'city-error',
    prepare: async app => {
      await openNewTrip(app);
      await app.setSwitches({databaseFailure: 'read'});
      await searchCities(app, 'wien');
    },
  },
  {
    name: 'photo-limit',
    options: {profile: 'demo'},
    prepare: async app => {
      await openTripEditor(app, 'Autumn in Japan');
      const unreadableFile = {
        name: 'broken.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('not an image'),
      };
      await pickPhotos(app, [
        unreadableFile,
        ...Array(5).fill(await createPhotoFile()),
      ]);
      await app.page.getByRole('alert').waitFor();
      await scrollToNote(app);
    },
  },
  {
    name: 'photo-progress',
    options: {isPro: true},
    prepare: async app => {
      await openNewTrip(app);
      await pickPhotos(app, Array(60).fill(await createPhotoFile(4000, 3000)));
      await getButton(
        app,
        app.t('trips.photos.remove', {position: 2}),
      ).waitFor();
    },
  },
  {
    name: 'photo-permission',
    options: {switches: {isPhotoPermissionDenied: true}},
    prepare: async app => {
      await openNewTrip(app);
      await tapButton(app, app.t('trips.photos.add'));
    },
  },
];
