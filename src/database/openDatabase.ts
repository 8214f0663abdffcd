import * as v from 'valibot';
import { AppError } from '../ports/errors';
import type { SqlDriver } from '../ports/sqlDriver';
import { createDatabase, selectValue, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { VIEWS } from './views';

export async function openDatabase(sqlDriver: SqlDriver): Promise<Database> {
  const database = createDatabase(sqlDriver);
  await database.executeSql('PRAGMA journal_mode = WAL');
  // A power loss can undo the last commits. The next sync links the files that they recorded.
  await database.executeSql('PRAGMA synchronous = NORMAL');
  await database.executeSql('PRAGMA foreign_keys = ON');
  // In KiB. The default of 2 MB is too small for the indexes of a large library.
  await database.executeSql('PRAGMA cache_size = -32000');
  // Android has no directory for SQLite's temporary files.
  await database.executeSql('PRAGMA temp_store = MEMORY');
  await applyMigrations(database);
  for (const statement of VIEWS) await database.executeSql(statement);
  return database;
}

async function applyMigrations(database: Database): Promise<void> {
  const schemaVersion = await selectValue(
    database,
    v.number(),
    'SELECT user_version AS value FROM pragma_user_version',
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError('newerFormat', `user_version=${schemaVersion}: expected at most ${MIGRATIONS.length}`);
  }

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.executeSql(statement);
      await transaction.executeSql(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
