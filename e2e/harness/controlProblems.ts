import type {Page} from 'playwright-core';

import {MIN_TOUCH_SIZE} from '../../app/styles/tokens';

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join(',');

/** A layout position with a fraction can shorten a measured side by this much. */
const ROUNDING_TOLERANCE = 0.1;

interface Control {
  role: string;
  name: string;
  width: number;
  height: number;
}

/** Returns the rendered controls that a screen reader can reach, including those scrolled out of view. */
function getControls(page: Page): Promise<Control[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      )
      .map(element => ({
        role: element.getAttribute('role') ?? element.localName,
        name: element.getAttribute('aria-label') ?? element.textContent ?? '',
        width: element.getBoundingClientRect().width,
        height: element.getBoundingClientRect().height,
      })),
  );
}

/** Describes each control that has no accessible name or a side under `MIN_TOUCH_SIZE`. */
export async function findControlProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  for (const {role, name, width, height} of await getControls(page)) {
    const description = `${role} "${name}" (${width.toFixed(1)} × ${height.toFixed(1)})`;
    // An icon is a private-use character, which is neither a letter nor a number.
    if (!/[\p{Letter}\p{Number}]/u.test(name)) {
      problems.push(`${description} has no accessible name`);
    }
    if (Math.min(width, height) < MIN_TOUCH_SIZE - ROUNDING_TOLERANCE) {
      problems.push(`${description} is under ${MIN_TOUCH_SIZE} points`);
    }
  }
  return problems;
}
