import {mkdirSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import type {Page} from 'playwright-core';

import {isLocale} from '../../app/domain/locales';
import type {ThemeId} from '../../app/styles/theme';
import {THEMES} from '../../app/styles/themes';
import {runCleanupTasks} from '../../dev/testing/cleanupTasks';
import {findControlProblems} from '../harness/controlProblems';
import {findLayoutDifferences} from '../harness/layoutDifferences';
import {openApp, type OpenAppOptions} from '../harness/openApp';
import {writeContactSheet} from './contactSheet';
import type {Scenario} from './scenario';

const FILE_SUFFIX = '.scenarios.ts';
const OUTPUT_DIRECTORY = 'output/screenshots';
const MAX_CAPTURE_COUNT = 6;
const CAPTURE_INTERVAL_MS = 200;

const {positionals, values: flags} = parseArgs({
  allowPositionals: true,
  options: {
    theme: {type: 'string'},
    locale: {type: 'string'},
    width: {type: 'string'},
    'text-scale': {type: 'string'},
  },
});

/** A premium theme needs Pro, so a scenario with `isPro: false` gets the only free dark theme instead. */
function getThemeOverrides(theme: ThemeId, scenario: Scenario): OpenAppOptions {
  if (!THEMES[theme].isPro) {
    return {theme};
  }
  return scenario.options?.isPro === false
    ? {theme: 'dynamic', colorScheme: 'dark'}
    : {theme, isPro: true};
}

function getOverrides(scenario: Scenario): OpenAppOptions {
  const {theme, locale, width, 'text-scale': textScale} = flags;
  if (theme !== undefined && !(theme in THEMES)) {
    throw new RangeError(
      `--theme ${theme} is not one of ${Object.keys(THEMES).join(', ')}`,
    );
  }
  if (locale !== undefined && !isLocale(locale)) {
    throw new RangeError(`--locale ${locale} is not a supported locale`);
  }
  return {
    ...(theme && getThemeOverrides(theme as ThemeId, scenario)),
    // A screen that cannot read the settings uses the device's language.
    ...(locale && {
      locale,
      switches: {...scenario.options?.switches, languageTags: [locale]},
    }),
    ...(width && {width: Number(width)}),
    ...(textScale && {fontScale: Number(textScale)}),
  };
}

/** Captures until two images in a row are equal. A spinner never stops moving, so the count is limited. */
async function captureStableImage(
  page: Page,
  imagePath: string,
): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({path: imagePath});
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

function reportFailure(imagePath: string, error: Error): void {
  console.error(`FAILED ${imagePath}\n${error.message}`);
  process.exitCode = 1;
}

/** A scenario whose `prepare` fails is still captured, which shows where it stopped. */
async function captureScenario(
  scenario: Scenario,
  imagePath: string,
): Promise<void> {
  const app = await openApp({
    pixelRatio: 2,
    ...scenario.options,
    ...getOverrides(scenario),
  });
  await scenario.prepare?.(app).catch(error => reportFailure(imagePath, error));
  await captureStableImage(app.page, imagePath);
  const problems = [
    ...(await findControlProblems(app.page)),
    ...(await findLayoutDifferences(app.page)),
  ];
  if (problems.length > 0) {
    reportFailure(imagePath, new Error(problems.join('\n')));
  }
}

async function captureFeature(
  feature: string,
  filter: string,
): Promise<number> {
  const {scenarios}: {scenarios: Scenario[]} = require(
    `./${feature}${FILE_SUFFIX}`,
  );
  const variantName = [feature, ...Object.values(flags)].join('-');
  const featureDirectory = path.join(OUTPUT_DIRECTORY, variantName);
  const imagePaths: string[] = [];

  for (const scenario of scenarios) {
    if (`${feature}/${scenario.name}`.startsWith(filter)) {
      const imagePath = path.join(featureDirectory, `${scenario.name}.png`);
      await captureScenario(scenario, imagePath)
        .then(() => imagePaths.push(imagePath))
        .finally(runCleanupTasks)
        .catch(error => reportFailure(imagePath, error));
    }
  }
  if (imagePaths.length > 0) {
    await writeContactSheet(imagePaths, `${featureDirectory}.png`);
    console.log(`${featureDirectory}.png (${imagePaths.length} screenshots)`);
  }
  return imagePaths.length;
}

/** `filter` is a prefix of `<feature>/<scenario name>`. */
async function captureScreenshots(filter: string = ''): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  let imageCount = 0;
  for (const fileName of readdirSync(__dirname)) {
    if (fileName.endsWith(FILE_SUFFIX)) {
      imageCount += await captureFeature(
        path.basename(fileName, FILE_SUFFIX),
        filter,
      );
    }
  }
  if (imageCount === 0) {
    throw new Error(`No screenshot was captured for filter "${filter}"`);
  }
}

void captureScreenshots(positionals[0]);
