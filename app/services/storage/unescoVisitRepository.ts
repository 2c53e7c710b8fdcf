import type {UnescoVisit} from '../../domain/userData';
import type {SqlExecutor} from './sqlDatabase';

export function getUnescoVisits(executor: SqlExecutor): Promise<UnescoVisit[]> {
  return executor.query<UnescoVisit>(
    'SELECT site_id AS siteId, visited_at AS visitedAt FROM unesco_visit',
  );
}

/** Inserts `visits`, replacing an earlier visit to the same site. */
export function saveUnescoVisits(
  executor: SqlExecutor,
  visits: readonly UnescoVisit[],
): Promise<void> {
  return executor.execute(
    `INSERT OR REPLACE INTO unesco_visit (site_id, visited_at)
     SELECT value ->> 'siteId', value ->> 'visitedAt' FROM json_each(?)`,
    [JSON.stringify(visits)],
  );
}

export function deleteUnescoVisit(
  executor: SqlExecutor,
  siteId: number,
): Promise<void> {
  return executor.execute('DELETE FROM unesco_visit WHERE site_id = ?', [
    siteId,
  ]);
}
