import * as v from 'valibot';
import { selectValues, type SqlExecutor } from './database';

/** Untracked files that a drive check found damaged. Linking must not trust their checksum lines. */
export function listDamagedPathKeys(executor: SqlExecutor, destinationId: string): Promise<string[]> {
  return selectValues(
    executor,
    v.string(),
    'SELECT path_key AS value FROM damaged_untracked_files WHERE destination_id = ?',
    [destinationId],
  );
}

export async function insertDamagedFile(
  executor: SqlExecutor,
  destinationId: string,
  pathKey: string,
): Promise<void> {
  await executor.executeSql('INSERT OR IGNORE INTO damaged_untracked_files VALUES (?, ?)', [
    destinationId,
    pathKey,
  ]);
}

/** After a complete drive check: the others are intact again, tracked or gone. */
export async function deleteOtherDamagedFiles(
  executor: SqlExecutor,
  destinationId: string,
  pathKeys: string[],
): Promise<void> {
  await executor.executeSql(
    'DELETE FROM damaged_untracked_files WHERE destination_id = ? AND path_key NOT IN (SELECT value FROM json_each(?))',
    [destinationId, JSON.stringify(pathKeys)],
  );
}
