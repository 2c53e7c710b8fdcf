import type {AppSession} from '../harness/openApp';
import type {Scenario} from './scenario';

const options = {isOnboarded: false};

function openLanguageSheet({page, tap}: AppSession): Promise<void> {
  return tap(page.getByTestId('language-row'));
}

export const scenarios: Scenario[] = [
  {name: 'welcome', options},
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
  {name: 'languages', options, prepare: openLanguageSheet},
  {
    name: 'direction-prompt',
    options,
    async prepare(app) {
      await openLanguageSheet(app);
      await app.tap(app.page.getByRole('radio', {name: 'العربية'}));
    },
  },
];
