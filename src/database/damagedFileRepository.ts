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

export async function saveUntrackedFileState(
  executor: SqlExecutor,
  destinationId: string,
  file: { pathKey: string; isDamaged: boolean },
): Promise<void> {
  await executor.executeSql(
    file.isDamaged
      ? 'INSERT OR IGNORE INTO damaged_untracked_files VALUES (?, ?)'
      : 'DELETE FROM damaged_untracked_files WHERE destination_id = ? AND path_key = ?',
    [destinationId, file.pathKey],
  );
}
