import type {TFunction} from 'i18next';

/** Formats `byteCount` in decimal units, as both phones' storage settings do. */
export function formatByteCount(t: TFunction, byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) {
    return t('backup.size.kilobytes', {value: kilobytes});
  }
  const megabytes = Math.round(byteCount / 1e5) / 10;
  if (megabytes < 1000) {
    return t('backup.size.megabytes', {value: megabytes});
  }
  return t('backup.size.gigabytes', {value: Math.round(byteCount / 1e7) / 100});
}
