import {createReadStream} from 'node:fs';

import type {TFunction} from 'i18next';
import type {CDPSession, Locator, Page} from 'playwright-core';

import type {Locale} from '../../app/domain/locales';
import type {CalendarDate} from '../../app/domain/userData';
import {createI18n} from '../../app/i18n/createI18n';
import {
  startDevelopmentBackupServer,
  type DevelopmentBackupServer,
} from '../../dev/backupServer/startDevelopmentBackupServer';
import type {LaunchOptions} from '../../dev/browser/launchOptions';
import type {Switches} from '../../dev/fakes/switches';
import {buildCachedBundle} from '../../dev/previewServer/cachedBundle';
import {launchChromium} from '../../dev/previewServer/chromium';
import {startPreviewServer} from '../../dev/previewServer/startPreviewServer';
import {addCleanupTask} from '../../dev/testing/cleanupTasks';
import {watchPageProblems} from './pageProblems';
import {createTouch, type Touch} from './touch';

const ACTION_TIMEOUT_MS = 15000;
const LAUNCH_TIMEOUT_MS = 45000;

export interface OpenAppOptions extends LaunchOptions {
  theme?: string;
  locale?: Locale;
  isPro?: boolean;
  /** The default viewport is 390 × 844 points. */
  width?: number;
  height?: number;
  /** The default is 1. */
  pixelRatio?: number;
  fontScale?: number;
  colorScheme?: 'light' | 'dark';
}

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export interface AppSession extends Touch {
  page: Page;
  /** The locale that the app opened with. */
  locale: Locale;
  /** Translates into `locale`. */
  t: TFunction;
  cdpSession: CDPSession;
  backupServer: DevelopmentBackupServer;
  setSwitches(switches: Partial<Switches>): Promise<void>;
  /** Taps `button` and answers the photo or document picker that it opens. */
  pickFiles(button: Locator, files: string[] | PickedFile[]): Promise<void>;
  /** Confirms `date` in the open date picker. */
  pickDate(date: CalendarDate): Promise<void>;
  /** Reloads the app on the same storage. */
  restart(): Promise<void>;
}

function createLaunchQuery(options: OpenAppOptions): URLSearchParams {
  const {
    profile,
    data,
    isOnboarded,
    switches,
    theme,
    locale,
    isPro,
    fontScale,
  } = options;
  const settings = {themeId: theme, locale, isPro, ...options.settings};
  return new URLSearchParams({
    ...(fontScale && {fontScale: String(fontScale)}),
    launch: JSON.stringify({profile, data, isOnboarded, switches, settings}),
  });
}

/**
 * Opens the preview in a new Chromium with its own servers, and resolves when the app hides the launch
 * screen. The cleanup tasks close all of it, and throw if the page logged an error or left loopback.
 */
export async function openApp(
  options: OpenAppOptions = {},
): Promise<AppSession> {
  const {width = 390, height = 844, pixelRatio = 1, colorScheme} = options;
  const locale = options.settings?.locale ?? options.locale ?? 'en';
  const bundlePath = buildCachedBundle();
  const backupServer = await startDevelopmentBackupServer({});
  addCleanupTask(() => backupServer.stop());
  const previewServer = await startPreviewServer({
    backupServerUrl: backupServer.url,
    serveBundle(_request, response) {
      response.setHeader('content-type', 'text/javascript; charset=utf-8');
      createReadStream(bundlePath).pipe(response);
    },
  });
  addCleanupTask(() => previewServer.stop());
  const browser = await launchChromium();
  addCleanupTask(() => browser.close());

  const page = await browser.newPage({
    viewport: {width, height},
    deviceScaleFactor: pixelRatio,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    colorScheme,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = await watchPageProblems(page, backupServer.url);
  addCleanupTask(() => {
    if (problems.length > 0) {
      throw new Error(`The page reported problems:\n${problems.join('\n')}`);
    }
  });
  const cdpSession = await page.context().newCDPSession(page);
  const touch = createTouch(cdpSession);

  async function loadPage(url: string): Promise<void> {
    const uncaughtError = new Promise<never>((_resolve, reject) =>
      page.once('pageerror', reject),
    );
    const launch = page
      .goto(url, {timeout: LAUNCH_TIMEOUT_MS})
      .then(() =>
        page
          .locator('body[data-launched]')
          .waitFor({timeout: LAUNCH_TIMEOUT_MS}),
      );
    await Promise.race([launch, uncaughtError]);
  }

  await loadPage(`${previewServer.url}/app?${createLaunchQuery(options)}`);

  return {
    ...touch,
    page,
    locale,
    t: createI18n(locale).t,
    cdpSession,
    backupServer,
    restart: () => loadPage(page.url()),
    setSwitches: switches =>
      page.evaluate(values => {
        Object.assign(window.preview.services.switches, values);
      }, switches),
    async pickFiles(button, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        touch.tap(button),
      ]);
      await fileChooser.setFiles(files);
    },
    async pickDate(date) {
      await page.getByTestId('date-picker-input').fill(date);
      await touch.tap(page.getByTestId('date-picker-confirm'));
      await page.getByTestId('date-picker-input').waitFor({state: 'detached'});
    },
  };
}
