export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement with positional parameters. The first call opens the database. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}
