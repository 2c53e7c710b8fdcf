import type {ParseKeys} from 'i18next';
import type {Locator} from 'playwright-core';

import {RIGHT_TO_LEFT_MARK} from '../../app/domain/locales';
import {TEST_EMAIL} from '../../dev/testing/backupDevice';
import type {AppSession} from './openApp';
import {openSettings} from './settingsSteps';

/** Returns the last visible element whose text or label is the translation of `key`. */
export function getByKey({page, t}: AppSession, key: ParseKeys): Locator {
  // `AppText` starts a right-to-left caption with a direction mark.
  const markedText = RIGHT_TO_LEFT_MARK + t(key);
  return page
    .getByText(t(key), {exact: true})
    .or(page.getByText(markedText, {exact: true}))
    .or(page.getByLabel(t(key), {exact: true}))
    .filter({visible: true})
    .last();
}

export function tapByKey(app: AppSession, key: ParseKeys): Promise<void> {
  return app.tap(getByKey(app, key));
}

/** Starts on the email screen and ends on the code screen. */
export async function submitEmail(app: AppSession): Promise<void> {
  await getByKey(app, 'backup.email.label').fill(TEST_EMAIL);
  await tapByKey(app, 'backup.email.send');
  await getByKey(app, 'backup.code.heading').waitFor();
}

export function enterMailedCode(app: AppSession): Promise<void> {
  return getByKey(app, 'backup.code.label').fill(
    app.backupServer.getLatestCode(TEST_EMAIL),
  );
}

/** Starts on a tab as a Pro user and ends in Settings. */
export async function openSettingsAndSignIn(app: AppSession): Promise<void> {
  await openSettings(app);
  await tapByKey(app, 'backup.account.signIn');
  await submitEmail(app);
  await enterMailedCode(app);
  await getByKey(app, 'backup.account.signedIn').waitFor();
}
