const HTTPS_ORIGIN_PATTERN = /^(https:\/\/[a-z0-9.-]+(?::\d+)?)\/?$/i;

/** Returns `value` without a trailing slash. Throws unless it is an HTTPS origin. */
export function parseBackupServerUrl(value: string | undefined): string {
  const match = HTTPS_ORIGIN_PATTERN.exec(value ?? '');
  if (match === null) {
    throw new Error(
      `EXPO_PUBLIC_BACKUP_SERVER_URL must be an HTTPS origin such as https://backup.example.com, but is ${JSON.stringify(value)}`,
    );
  }
  return match[1];
}

/** Returns the origin that Babel inlined when the bundle was built. */
export function getBackupServerUrl(): string {
  return parseBackupServerUrl(process.env.EXPO_PUBLIC_BACKUP_SERVER_URL);
}
