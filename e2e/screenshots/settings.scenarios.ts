import type {Switches} from '../../dev/fakes/switches';
import type {AppSession} from '../harness/openApp';
import {openSettings} from '../harness/settingsSteps';
import type {Scenario} from './scenario';

async function scrollToEnd(app: AppSession): Promise<void> {
  await openSettings(app);
  await app.page.getByTestId('about-row').scrollIntoViewIfNeeded();
}

async function openAbout(app: AppSession): Promise<void> {
  await openSettings(app);
  await app.tap(app.page.getByTestId('about-row'));
}

function createRestoreScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {
    name,
    async prepare(app) {
      await scrollToEnd(app);
      await app.setSwitches(switches);
      await app.tap(
        app.page.getByRole('button', {name: app.t('paywall.restore')}),
      );
    },
  };
}

export const scenarios: Scenario[] = [
  {name: 'top', prepare: openSettings},
  {
    name: 'middle',
    async prepare(app) {
      await openSettings(app);
      await app.page
        .getByRole('heading', {name: app.t('settings.mapAndLanguage')})
        .evaluate(element => element.scrollIntoView());
    },
  },
  {name: 'end', prepare: scrollToEnd},
  {
    name: 'pro-top',
    options: {isPro: true, theme: 'midnight'},
    prepare: openSettings,
  },
  {
    name: 'pro-end',
    options: {isPro: true, theme: 'midnight'},
    prepare: scrollToEnd,
  },
  {
    name: 'wallpaper-dark',
    options: {theme: 'dynamic', colorScheme: 'dark'},
    prepare: openSettings,
  },
  createRestoreScenario('restoring', {isBillingPaused: true}),
  createRestoreScenario('restore-offline', {isOffline: true}),
  {name: 'about', prepare: openAbout},
  {
    name: 'credits',
    async prepare(app) {
      await openAbout(app);
      await app.page.getByRole('link').last().scrollIntoViewIfNeeded();
    },
  },
];
