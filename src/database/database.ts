import * as v from 'valibot';
import { AppError } from '../ports/errors';
import type { SqlDriver, SqlValue } from '../ports/sqlDriver';
import { createTaskQueue } from '../ports/taskQueue';

// The SQL uses three hints that never change a result (https://www.sqlite.org/optoverview.html):
// CROSS JOIN fixes the join order, a unary + keeps a column's index out of the plan, and
// EXCEPT with ORDER BY 1 LIMIT -1 merges two indexes instead of searching one for each row.

export type SqlParameter = SqlValue | boolean;

export interface SqlExecutor {
  executeSql: (sql: string, parameters?: SqlParameter[]) => Promise<unknown[]>;
}

export interface Database extends SqlExecutor {
  /** Inside `task`, use only `transaction`: a call on the database itself deadlocks. */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

/** Queues statements and transactions, so that no statement runs inside another caller's transaction. */
export function createDatabase(sqlDriver: SqlDriver): Database {
  const enqueueTask = createTaskQueue();

  async function executeSql(sql: string, parameters: SqlParameter[] = []): Promise<unknown[]> {
    const sqlValues = parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    try {
      return await sqlDriver.executeSql(sql, sqlValues);
    } catch (error) {
      throw new AppError('databaseError', `${String(error)} in sql=${sql.trim()}`, { cause: error });
    }
  }

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await executeSql('BEGIN IMMEDIATE');
    try {
      const result = await task({ executeSql });
      await executeSql('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK rejects when SQLite has already rolled back, as after SQLITE_FULL.
      await executeSql('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    executeSql: (sql, parameters) => enqueueTask(() => executeSql(sql, parameters)),
    runTransaction: (task) => enqueueTask(() => runTransaction(task)),
  };
}

export const SqlBooleanSchema = v.pipe(
  v.picklist([0, 1]),
  v.transform((value) => value === 1),
);

/** A column that holds the result of `json_group_array` or a similar function. */
export function createJsonColumnSchema<Output>(schema: v.GenericSchema<unknown, Output>) {
  return v.pipe(v.string(), v.parseJson(), schema);
}

export async function selectRows<Row>(
  executor: SqlExecutor,
  rowSchema: v.GenericSchema<unknown, Row>,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Row[]> {
  const result = v.safeParse(v.array(rowSchema), await executor.executeSql(sql, parameters));
  if (!result.success) {
    throw new AppError('databaseDamaged', `${v.summarize(result.issues)} in sql=${sql.trim()}`);
  }
  return result.output;
}

/** For a statement that always returns one row, such as an aggregate. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  rowSchema: v.GenericSchema<unknown, Row>,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Row> {
  const [row] = await selectRows(executor, rowSchema, sql, parameters);
  if (row === undefined)
    throw new AppError('databaseDamaged', `expected 1 row, found 0 in sql=${sql.trim()}`);
  return row;
}

/** For a statement that returns one row with one column named `value`. */
export async function selectValue<Value>(
  executor: SqlExecutor,
  valueSchema: v.GenericSchema<unknown, Value>,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Value> {
  const row = await selectRow(executor, v.object({ value: valueSchema }), sql, parameters);
  return row.value;
}

/** For a statement that returns any number of rows with one column named `value`. */
export async function selectValues<Value>(
  executor: SqlExecutor,
  valueSchema: v.GenericSchema<unknown, Value>,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Value[]> {
  const rows = await selectRows(executor, v.object({ value: valueSchema }), sql, parameters);
  return rows.map((row) => row.value);
}
