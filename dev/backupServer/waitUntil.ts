import {setTimeout as delay} from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(
  predicate: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`${predicate} was still false after ${TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
