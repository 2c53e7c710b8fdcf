import {setTimeout as delay} from 'node:timers/promises';

import type {CDPSession, Locator} from 'playwright-core';

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 16;

export interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the centre of an element. */
export type TouchTarget = Point | Locator;

export interface Touch {
  tap(target: TouchTarget): Promise<void>;
  longPress(target: TouchTarget): Promise<void>;
  /** Drags one finger from `target` by `offset`. */
  pan(target: TouchTarget, offset: Point): Promise<void>;
  /** Changes the distance between two fingers around `target` by the factor `scale`. */
  pinch(target: TouchTarget, scale: number): Promise<void>;
}

async function resolvePoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  // A trial tap waits until the element is visible, stable, enabled and not covered.
  await target.tap({trial: true});
  return target.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

/** Sends touches through Chromium's input pipeline, so gesture recognizers and scrolling compete as on a device. */
export function createTouch(session: CDPSession): Touch {
  async function sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[] = [],
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({...point, id}));
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  /** `getPoints` returns the fingers' positions for a `progress` from 0 to 1. */
  async function moveFingers(
    getPoints: (progress: number) => Point[],
  ): Promise<void> {
    await sendTouch('touchStart', getPoints(0));
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await sendTouch('touchMove', getPoints(step / MOVE_STEP_COUNT));
    }
    await sendTouch('touchEnd');
  }

  return {
    async tap(target) {
      const point = await resolvePoint(target);
      // Sent together, so that a busy machine does not turn the tap into a long press.
      await Promise.all([
        sendTouch('touchStart', [point]),
        sendTouch('touchEnd'),
      ]);
    },
    async longPress(target) {
      await sendTouch('touchStart', [await resolvePoint(target)]);
      await delay(LONG_PRESS_DURATION_MS);
      await sendTouch('touchEnd');
    },
    async pan(target, offset) {
      const {x, y} = await resolvePoint(target);
      await moveFingers(progress => [
        {x: x + offset.x * progress, y: y + offset.y * progress},
      ]);
    },
    async pinch(target, scale) {
      const {x, y} = await resolvePoint(target);
      const startRadius = 140 / Math.max(scale, 1);
      await moveFingers(progress => {
        const radius = startRadius * (1 + (scale - 1) * progress);
        return [
          {x: x - radius, y},
          {x: x + radius, y},
        ];
      });
    },
  };
}
