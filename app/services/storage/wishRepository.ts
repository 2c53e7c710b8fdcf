import type {WishItem} from '../../domain/userData';
import type {WishCompletion} from '../../domain/wishes';
import type {SqlExecutor} from './sqlDatabase';

interface WishRow extends Omit<WishItem, 'countryIso2s' | 'done'> {
  countryIso2s: string;
  done: number;
}

/** Returns every item, newest first. */
export async function getWishItems(executor: SqlExecutor): Promise<WishItem[]> {
  const rows = await executor.query<WishRow>(
    `SELECT id, title, note, country_iso2s AS countryIso2s, done, done_at AS doneAt, created_at AS createdAt
     FROM wish_item ORDER BY created_at DESC, id`,
  );
  return rows.map(row => ({
    ...row,
    countryIso2s: JSON.parse(row.countryIso2s),
    done: row.done === 1,
  }));
}

/** Inserts `items`, replacing an earlier item with the same `id`. */
export function saveWishItems(
  executor: SqlExecutor,
  items: readonly WishItem[],
): Promise<void> {
  return executor.execute(
    `INSERT OR REPLACE INTO wish_item (id, title, note, country_iso2s, done, done_at, created_at)
     SELECT value ->> 'id', value ->> 'title', value ->> 'note', value -> 'countryIso2s',
            value ->> 'done', value ->> 'doneAt', value ->> 'createdAt'
     FROM json_each(?)`,
    [JSON.stringify(items)],
  );
}

export function updateWishCompletion(
  executor: SqlExecutor,
  id: string,
  {done, doneAt}: WishCompletion,
): Promise<void> {
  return executor.execute(
    'UPDATE wish_item SET done = ?, done_at = ? WHERE id = ?',
    [Number(done), doneAt, id],
  );
}

export function deleteWishItem(
  executor: SqlExecutor,
  id: string,
): Promise<void> {
  return executor.execute('DELETE FROM wish_item WHERE id = ?', [id]);
}
