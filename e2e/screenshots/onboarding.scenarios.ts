import {openLanguageSheet} from '../harness/settingsSteps';
import type {Scenario} from './scenario';

const options = {isOnboarded: false, isPro: false};

export const scenarios: Scenario[] = [
  {name: 'welcome', options},
  {name: 'welcome-small-phone', options: {...options, width: 320, height: 568}},
  {
    name: 'wallpaper',
    options,
    prepare: ({page, tap}) => tap(page.getByRole('radio').nth(1)),
  },
  {
    name: 'pro-preview',
    options,
    prepare: ({page, tap}) => tap(page.getByRole('radio').nth(5)),
  },
  {
    name: 'save-failed',
    options,
    async prepare({page, tap, setSwitches}) {
      await setSwitches({databaseFailure: 'write'});
      await tap(page.getByRole('radio').nth(3));
    },
  },
  {name: 'languages', options, prepare: openLanguageSheet},
  {
    name: 'direction-prompt',
    options,
    async prepare(app) {
      await openLanguageSheet(app);
      const name = app.locale === 'ar' ? 'English' : 'العربية';
      await app.tap(app.page.getByRole('radio', {name}));
    },
  },
];
