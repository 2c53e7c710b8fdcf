import type {ConsoleMessage, Page} from 'playwright-core';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

/** Warnings about react-native-web itself, which a phone does not print. */
const WEB_ONLY_WARNING =
  /`useNativeDriver` is not supported|Blocked aria-hidden on an element/;

function isExternalUrl({protocol, hostname}: URL): boolean {
  return protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname);
}

/** Returns an array that collects uncaught errors, console errors and warnings, and blocked external requests. */
export async function watchPageProblems(
  page: Page,
  backupServerUrl: string,
): Promise<string[]> {
  const problems: string[] = [];

  function isProblem(message: ConsoleMessage): boolean {
    // Chromium logs every 4xx and 5xx response, including those that the app handles.
    const isBackupResponse = message.location().url.startsWith(backupServerUrl);
    return (
      ['error', 'warning'].includes(message.type()) &&
      !isBackupResponse &&
      !WEB_ONLY_WARNING.test(message.text())
    );
  }

  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (isProblem(message)) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  await page.route(isExternalUrl, route => {
    problems.push(`Request outside loopback: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
