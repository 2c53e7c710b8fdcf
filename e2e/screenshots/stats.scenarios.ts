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

export const scenarios: Scenario[] = [
  {name: 'empty', prepare: openStats},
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
    name: 'share-card',
    options: {profile: 'demo', isPro: true, theme: 'midnight'},
    prepare: async app => {
      await openReview(app);
      await app.tap(
        app.page.getByRole('button', {name: app.t('stats.review.shareCard')}),
      );
    },
  },
  {name: 'sites-empty', prepare: openVisitedSites},
  {name: 'sites', options: {profile: 'demo'}, prepare: openVisitedSites},
];
