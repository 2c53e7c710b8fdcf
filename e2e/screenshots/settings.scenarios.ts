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

export const scenarios: Scenario[] = [
  {name: 'top', prepare: openSettings},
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
  {name: 'about', prepare: openAbout},
  {
    name: 'credits',
    async prepare(app) {
      await openAbout(app);
      await app.page.getByRole('link').last().scrollIntoViewIfNeeded();
    },
  },
];
