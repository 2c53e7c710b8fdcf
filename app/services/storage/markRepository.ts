import type {MarkKind, PlaceMark, PlaceReference} from '../../domain/userData';
import type {SqlExecutor} from './sqlDatabase';

const SELECT_MARKS = `
  SELECT id, kind, ref_id AS refId, status, first_visited_year AS firstVisitedYear, updated_at AS updatedAt
  FROM place_mark`;

export function getMarks(
  executor: SqlExecutor,
  kind: MarkKind,
): Promise<PlaceMark[]> {
  return executor.query<PlaceMark>(`${SELECT_MARKS} WHERE kind = ?`, [kind]);
}

export async function getMark(
  executor: SqlExecutor,
  {kind, refId}: PlaceReference,
): Promise<PlaceMark | null> {
  const [mark] = await executor.query<PlaceMark>(
    `${SELECT_MARKS} WHERE kind = ? AND ref_id = ?`,
    [kind, refId],
  );
  return mark ?? null;
}

/** Inserts `marks`. A place that already has a mark keeps its `id` and takes the other values. */
export function saveMarks(
  executor: SqlExecutor,
  marks: readonly PlaceMark[],
): Promise<void> {
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
  return executor.execute(
    `INSERT INTO place_mark (id, kind, ref_id, status, first_visited_year, updated_at)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'refId', value ->> 'status',
            value ->> 'firstVisitedYear', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (kind, ref_id) DO UPDATE SET
       status = excluded.status,
       first_visited_year = excluded.first_visited_year,
       updated_at = excluded.updated_at`,
    [JSON.stringify(marks)],
  );
}

export function deleteMarks(
  executor: SqlExecutor,
  references: readonly PlaceReference[],
): Promise<void> {
  return executor.execute(
    `DELETE FROM place_mark
     WHERE (kind, ref_id) IN (SELECT value ->> 'kind', value ->> 'refId' FROM json_each(?))`,
    [JSON.stringify(references)],
  );
}
