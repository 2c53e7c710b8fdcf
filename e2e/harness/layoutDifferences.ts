import {buildSync} from 'esbuild';
import type {Page} from 'playwright-core';

/** Describes the views that Yoga, the layout engine of a phone, lays out differently from Chromium. */
export function findLayoutDifferences(page: Page): Promise<string[]> {
  const {outputFiles} = buildSync({
    entryPoints: [require.resolve('./yoga/compareLayouts')],
    bundle: true,
    write: false,
    globalName: 'yogaComparison',
    // The Yoga loader reads `import.meta.url` but does not need it.
    logOverride: {'empty-import-meta': 'silent'},
  });
  return page.evaluate(
    `${outputFiles[0].text} yogaComparison.compareLayouts()`,
  );
}
