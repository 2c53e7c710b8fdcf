const POLL_INTERVAL_MS = 20;

/** Resolves once `isPaused` returns false. */
export async function waitWhile(isPaused: () => boolean): Promise<void> {
  while (isPaused()) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
