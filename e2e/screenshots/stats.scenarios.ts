import type {Switches} from '../../dev/fakes/switches';
import type {AppSession} from '../harness/openApp';
import type {Scenario} from './scenario';

function openStats({page, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('tab').nth(3));
}

async function openReview(app: AppSession): Promise<void> {
  await openStats(app);
  const lastYear = new Date().getFullYear() - 1;
  const label = new RegExp(app.t('stats.openReview', {year: '\\d{4}'}));
  await app.tap(app.page.getByRole('button', {name: label}));
  await app.tap(
    app.page.getByRole('button', {name: String(lastYear), exact: true}),
  );
}

async function openVisitedSites(app: AppSession): Promise<void> {
  await openStats(app);
  await app.tap(app.page.getByRole('button', {name: app.t('stats.sites')}));
}

async function openShareCard(app: AppSession): Promise<void> {
  await openReview(app);
  await app.tap(
    app.page.getByRole('button', {name: app.t('stats.review.shareCard')}),
  );
}

function createPendingSitesScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {
    name,
    options: {profile: 'demo'},
    prepare: async app => {
      const tile = app.page.getByRole('button', {name: app.t('stats.sites')});
      await openStats(app);
      await tile.waitFor();
      await app.setSwitches(switches);
      await app.tap(tile);
    },
  };
}

export const scenarios: Scenario[] = [
  {name: 'empty', prepare: openStats},
  {
    name: 'empty-end',
    prepare: async app => {
      await openStats(app);
      await app.page
        .getByRole('button', {name: app.t('stats.firstTrip.action')})
        .scrollIntoViewIfNeeded();
    },
  },
  {name: 'filled', options: {profile: 'demo'}, prepare: openStats},
  {
    name: 'filled-end',
    options: {profile: 'demo'},
    prepare: async app => {
      await openStats(app);
      await app.page
        .getByRole('button', {name: app.t('stats.sites')})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'loading',
    prepare: async app => {
      await app.setSwitches({isDatabasePaused: true});
      await openStats(app);
    },
  },
  {
    name: 'error',
    prepare: async app => {
      await app.setSwitches({databaseFailure: 'read'});
      await openStats(app);
    },
  },
  {name: 'year-in-review', options: {profile: 'demo'}, prepare: openReview},
  {
    name: 'year-in-review-end',
    options: {profile: 'demo'},
    prepare: async app => {
      await openReview(app);
      await app.page
        .getByRole('heading', {name: app.t('stats.review.firstTime')})
        .evaluate(heading => heading.scrollIntoView({block: 'center'}));
    },
  },
  {
    name: 'share-card',
    options: {profile: 'demo', isPro: true, theme: 'midnight'},
    prepare: openShareCard,
  },
  {
    name: 'share-card-failed',
    options: {profile: 'demo', isPro: true},
    prepare: async app => {
      await openShareCard(app);
      // The preview captures a view through a canvas.
      await app.page.evaluate(() => {
        HTMLCanvasElement.prototype.getContext = () => null;
      });
      await app.tap(
        app.page.getByRole('button', {
          name: app.t('stats.review.share'),
          exact: true,
        }),
      );
      await app.page.getByText(app.t('stats.review.shareFailed')).waitFor();
    },
  },
  {name: 'sites-empty', prepare: openVisitedSites},
  {name: 'sites', options: {profile: 'demo'}, prepare: openVisitedSites},
  createPendingSitesScenario('sites-loading', {isDatabasePaused: true}),
  createPendingSitesScenario('sites-error', {databaseFailure: 'read'}),
];
