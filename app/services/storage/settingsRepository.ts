import {DEFAULT_LOCALE, isLocale, type Locale} from '../../domain/locales';
import type {Settings} from '../../domain/userData';
import type {SqlExecutor} from './sqlDatabase';

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean
    ? number
    : Settings[Key];
};

const COLUMN_NAMES: Record<keyof Settings, string> = {
  themeId: 'theme_id',
  showDisputed: 'show_disputed',
  locale: 'locale',
  isPro: 'is_pro',
  purchaseId: 'purchase_id',
  backupAccountEmailHidden: 'backup_account_email_hidden',
  lastBackupAt: 'last_backup_at',
  lastBackupChecksum: 'last_backup_checksum',
};

const SETTING_KEYS = Object.keys(COLUMN_NAMES) as (keyof Settings)[];

/** Inserts the default settings with `locale`, unless the row exists. */
export function initializeSettings(
  executor: SqlExecutor,
  locale: Locale,
): Promise<void> {
  return executor.execute(
    `INSERT OR IGNORE INTO settings (id, theme_id, show_disputed, locale, is_pro, backup_account_email_hidden)
     VALUES (1, 'coral', 1, ?, 0, 0)`,
    [locale],
  );
}

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const columns = SETTING_KEYS.map(key => `${COLUMN_NAMES[key]} AS ${key}`);
  const [row] = await executor.query<SettingsRow>(
    `SELECT ${columns.join(', ')} FROM settings`,
  );
  return {
    ...row,
    showDisputed: row.showDisputed === 1,
    locale: isLocale(row.locale) ? row.locale : DEFAULT_LOCALE,
    isPro: row.isPro === 1,
    backupAccountEmailHidden: row.backupAccountEmailHidden === 1,
  };
}

/** Writes the keys that `changes` has, which must be at least one. */
export function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const changedKeys = SETTING_KEYS.filter(key => changes[key] !== undefined);
  const assignments = changedKeys.map(key => `${COLUMN_NAMES[key]} = ?`);
  const values = changedKeys.map(key => changes[key] ?? null);
  return executor.execute(
    `UPDATE settings SET ${assignments.join(', ')}`,
    values.map(value => (typeof value === 'boolean' ? Number(value) : value)),
  );
}
