import type {AppSession} from './openApp';

export function openSettings({page, t, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('button', {name: t('topBar.settings')}));
}

/** Resolves once the sheet has slid far enough to show its first option. */
export async function openLanguageSheet({
  page,
  tap,
}: AppSession): Promise<void> {
  await tap(page.getByTestId('language-row'));
  const option = page.getByRole('radio', {name: 'Bahasa Indonesia'});
  await page.waitForFunction(
    element => element.getBoundingClientRect().bottom < innerHeight,
    await option.evaluateHandle(element => element),
  );
}
