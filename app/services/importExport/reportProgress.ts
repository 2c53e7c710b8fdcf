import type {ImportControl} from './ImportContext';

/**
 * Reports `fraction`, then lets the JavaScript thread render and handle touches.
 * Rejects if the step has been cancelled.
 */
export async function reportProgress(
  {signal, onProgress}: ImportControl,
  fraction: number,
): Promise<void> {
  onProgress(fraction);
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal.aborted) {
    throw new Error(`Import cancelled at fraction ${fraction}`);
  }
}
