import type {Locator} from 'playwright-core';

import type {AppSession} from './openApp';

export function openCitiesTab({page, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('tab').nth(1));
}

export async function openSearch({page, tap, t}: AppSession): Promise<void> {
  await tap(page.getByRole('button', {name: t('topBar.search')}));
  await page.getByRole('searchbox').waitFor();
}

export async function searchFor(app: AppSession, query: string): Promise<void> {
  await openSearch(app);
  await app.page.getByRole('searchbox').fill(query);
}

/** Returns the first place row whose accessible name starts with `name`. */
export function getPlaceRow({page}: AppSession, name: string): Locator {
  return page.getByRole('button', {name: new RegExp(`^${name}[,،、]`)}).first();
}

/** Opens Country detail at the first search result for `query`. English names match in every language. */
export async function openFirstResult(
  app: AppSession,
  query: string,
): Promise<void> {
  await searchFor(app, query);
  const row = app.page
    .getByRole('button')
    .filter({has: app.page.getByTestId('highlight')})
    .first();
  await app.tap(row.locator('+ button'));
}
