export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs the single statement `sql` with positional `parameters` and returns its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the user's database, and creates the file if it is missing. */
  openUserDatabase(): Promise<SqlConnection>;
  /** Opens the bundled, read-only database of cities and World Heritage sites. */
  openReferenceDatabase(): Promise<SqlConnection>;
}
