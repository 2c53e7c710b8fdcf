import type {Locator} from 'playwright-core';

import type {AppSession} from './openApp';
import type {Point} from './touch';

/** Returns the first path that draws `id`, a country's code or a region's id, in the detail layer. */
export function getMapShape({page}: AppSession, id: string): Locator {
  return page
    .getByTestId('map-detail-layer')
    .getByTestId(`map-shape-${id}`)
    .first();
}

/** The map's drawing takes no touches, so a tap aims at a position and not at an element. */
export function getCenter(locator: Locator): Promise<Point> {
  return locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

/** Returns the centre of the shape's bounding box, which is inside only a compact shape. */
export function getShapePosition(app: AppSession, id: string): Promise<Point> {
  return getCenter(getMapShape(app, id));
}

export function getLabelPosition(
  {page}: AppSession,
  label: string,
): Promise<Point> {
  return getCenter(
    page.getByTestId('map-screen').getByText(label, {exact: true}),
  );
}

/** Runs `move` and resolves when the map has come to rest and been drawn again. */
export async function waitForRedraw(
  {page}: AppSession,
  move: () => Promise<void>,
): Promise<void> {
  const layer = await page.getByTestId('map-detail-layer').elementHandle();
  const markup = await layer?.innerHTML();
  await move();
  await page.waitForFunction(
    ([element, previous]) => element?.innerHTML !== previous,
    [layer, markup] as const,
  );
}

/** Doubles the zoom `stepCount` times. */
export async function zoomIn(
  app: AppSession,
  stepCount: number,
): Promise<void> {
  const button = app.page.getByRole('button', {name: app.t('map.zoomIn')});
  for (let step = 0; step < stepCount; step++) {
    await waitForRedraw(app, () => app.tap(button));
  }
}
