import type {AppSession} from './openApp';

export function openSettings({page, t, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('button', {name: t('topBar.settings')}));
}

export function openLanguageSheet({page, tap}: AppSession): Promise<void> {
  return tap(page.getByTestId('language-row'));
}
