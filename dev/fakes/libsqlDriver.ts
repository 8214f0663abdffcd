import { setImmediate } from 'node:timers/promises';
import Libsql from 'libsql';
import type { SqlDriver, SqlValue } from '../../src/ports/sqlDriver';

/** libsql binds every number as REAL, whereas op-sqlite binds a 32-bit integer as INTEGER. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  const isInt32 =
    typeof value === 'number' && Number.isInteger(value) && value >= -(2 ** 31) && value < 2 ** 31;
  return isInt32 ? BigInt(value) : value;
}

export class LibsqlDriver implements SqlDriver {
  private connection: Libsql.Database | null = null;

  constructor(readonly databasePath: string) {}

  get isInTransaction(): boolean {
    return this.connection?.inTransaction === true;
  }

  async executeSql(sql: string, parameters: SqlValue[]): Promise<unknown[]> {
    this.connection ??= new Libsql(this.databasePath);
    const rows = executeStatement(this.connection.prepare(sql), parameters);
    // op-sqlite answers from another thread, so timers and events run between two statements.
    await setImmediate();
    return rows;
  }

  /** Discards an open transaction, as process death does. The next statement opens the file again. */
  close(): void {
    // libsql keeps the connection, and its locks, until its statements are garbage collected.
    if (this.isInTransaction) this.connection?.exec('ROLLBACK');
    this.connection?.close();
    this.connection = null;
  }
}

function executeStatement(statement: Libsql.Statement, parameters: SqlValue[]): unknown[] {
  const values = parameters.map(convertParameter);
  if (statement.columns().length > 0) return statement.all(values);
  statement.run(values);
  return [];
}
