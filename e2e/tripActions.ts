import type {Locator} from 'playwright-core';

import type {DateRange} from '../app/domain/userData';
import {createSolidImage} from '../dev/testing/nodeImages';
import type {AppSession, PickedFile} from './harness/openApp';

/** Returns the button whose accessible name contains `name`. */
export function getButton({page}: AppSession, name: string): Locator {
  return page.getByRole('button', {name});
}

export function tapButton(app: AppSession, name: string): Promise<void> {
  return app.tap(getButton(app, name));
}

export function openTripsTab({page, t, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('tab', {name: t('tabs.trips')}));
}

export function selectTimeline({page, t, tap}: AppSession): Promise<void> {
  return tap(page.getByRole('radio', {name: t('trips.timeline.title')}));
}

export async function openTrip(app: AppSession, name: string): Promise<void> {
  await openTripsTab(app);
  await tapButton(app, name);
  await app.page.getByRole('heading', {name}).waitFor();
}

export async function openTripEditor(
  app: AppSession,
  name: string,
): Promise<void> {
  await openTrip(app, name);
  await tapButton(app, app.t('trips.editTrip'));
}

/** Taps the Trips tab's floating button, or the button of its empty state. */
export function tapAddTrip(app: AppSession): Promise<void> {
  return app.tap(
    getButton(app, app.t('trips.newTrip')).or(
      getButton(app, app.t('trips.empty.add')),
    ),
  );
}

/** Opens the editor from the Trips tab, and enters `name` and `dateRange`. */
export async function fillNewTrip(
  app: AppSession,
  name: string,
  dateRange: DateRange,
): Promise<void> {
  const {page, t} = app;
  await tapAddTrip(app);
  await page.getByRole('textbox', {name: t('trips.editor.name')}).fill(name);
  await tapButton(app, t('trips.editor.startDate'));
  await app.pickDate(dateRange.startDate);
  await tapButton(app, t('trips.editor.endDate'));
  await app.pickDate(dateRange.endDate);
}

export async function searchCities(
  app: AppSession,
  query: string,
): Promise<void> {
  await tapButton(app, app.t('trips.editor.addCities'));
  const searchField = app.page.getByRole('searchbox');
  // The tap waits for the sheet to open. Focusing a field that is still off screen scrolls the page.
  await app.tap(searchField);
  await searchField.fill(query);
}

export function pickPhotos(
  app: AppSession,
  files: PickedFile[],
): Promise<void> {
  return app.pickFiles(getButton(app, app.t('trips.photos.add')), files);
}

export async function createPhotoFile(
  width: number = 64,
  height: number = 48,
): Promise<PickedFile> {
  const buffer = Buffer.from(await createSolidImage({width, height}));
  return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
}
