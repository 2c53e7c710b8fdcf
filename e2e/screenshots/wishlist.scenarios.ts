import type {AppSession} from '../harness/openApp';
import type {Scenario} from './scenario';

function openWishlist({page, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('tab').nth(4));
}

async function openEditor(app: AppSession): Promise<void> {
  await openWishlist(app);
  await app.tap(app.page.getByRole('button', {name: app.t('wishlist.add')}));
}

function createFilterScenario(filter: 'open' | 'done'): Scenario {
  return {
    name: `empty-${filter}`,
    options: {
      data: {wishItems: [{title: 'Night train', done: filter === 'open'}]},
    },
    prepare: async app => {
      await openWishlist(app);
      await app.tap(
        app.page.getByRole('radio', {
          name: app.t(`wishlist.filters.${filter}`),
        }),
      );
    },
  };
}

export const scenarios: Scenario[] = [
  {name: 'empty', prepare: openWishlist},
  {name: 'list', options: {profile: 'demo'}, prepare: openWishlist},
  {
    name: 'list-long-content',
    options: {
      data: {
        wishItems: [
          {
            title:
              'Cycle the whole Danube from the Black Forest to the Black Sea, and swim in it once in every country',
            note: 'Start in May, before the campsites fill up. '.repeat(6),
            countryIso2s: ['DE', 'AT', 'BA', 'HU', 'RS', 'RO', 'BG'],
          },
        ],
      },
    },
    prepare: openWishlist,
  },
  createFilterScenario('open'),
  createFilterScenario('done'),
  {
    name: 'checked',
    options: {profile: 'demo'},
    prepare: async app => {
      await openWishlist(app);
      await app.tap(app.page.getByRole('checkbox').first());
    },
  },
  {
    name: 'loading',
    prepare: async app => {
      await app.setSwitches({isDatabasePaused: true});
      await openWishlist(app);
    },
  },
  {
    name: 'error',
    prepare: async app => {
      await app.setSwitches({databaseFailure: 'read'});
      await openWishlist(app);
    },
  },
  {name: 'editor-new', prepare: openEditor},
  {
    name: 'editor-existing',
    options: {
      data: {
        wishItems: [
          {
            title: 'Walk the Inca Trail',
            note: 'Book six months ahead.',
            countryIso2s: ['PE', 'BO'],
          },
        ],
      },
    },
    prepare: async app => {
      await openWishlist(app);
      await app.tap(app.page.getByText('Walk the Inca Trail'));
    },
  },
  {
    name: 'editor-invalid',
    prepare: async app => {
      await openEditor(app);
      await app.page
        .getByRole('textbox')
        .first()
        .fill('Night train '.repeat(11));
    },
  },
  {
    name: 'editor-save-failed',
    prepare: async app => {
      await openEditor(app);
      await app.page.getByRole('textbox').first().fill('Night train');
      await app.setSwitches({databaseFailure: 'write'});
      await app.tap(app.page.getByRole('button', {name: app.t('common.save')}));
      await app.page.getByText(app.t('common.saveFailed')).waitFor();
    },
  },
  {
    name: 'country-picker',
    prepare: async app => {
      await openEditor(app);
      await app.tap(
        app.page.getByRole('button', {name: app.t('countryPicker.add')}),
      );
      await app.tap(app.page.getByRole('checkbox').nth(2));
    },
  },
  {
    name: 'discard-dialog',
    prepare: async app => {
      await openEditor(app);
      await app.page.getByRole('textbox').first().fill('Night train');
      await app.tap(
        app.page.getByRole('button', {name: app.t('common.close')}),
      );
    },
  },
];
