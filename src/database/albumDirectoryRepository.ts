import * as v from 'valibot';
import { selectRows, SqlBooleanSchema, type Database, type SqlExecutor } from './database';

const AlbumDirectorySchema = v.object({
  id: v.number(),
  albumId: v.string(),
  /** The title that `directoryName` was derived from. */
  albumTitle: v.string(),
  directoryName: v.string(),
  /** Set from just before a rename until a later run has seen its result on the drive. */
  previousDirectoryName: v.nullable(v.string()),
  isAlbumPresent: SqlBooleanSchema,
  isAlbumEnabled: SqlBooleanSchema,
});

export type AlbumDirectory = v.InferOutput<typeof AlbumDirectorySchema>;

/** Those of the active destination, in the order of a run: All Photos last. */
export function listAlbumDirectories(executor: SqlExecutor): Promise<AlbumDirectory[]> {
  return selectRows(
    executor,
    AlbumDirectorySchema,
    `SELECT directory.id, album_id AS albumId, album_title AS albumTitle, directory_name AS directoryName,
       previous_directory_name AS previousDirectoryName, is_present AS isAlbumPresent, is_enabled AS isAlbumEnabled
     FROM active_album_directories directory JOIN albums ON albums.id = album_id
     ORDER BY album_id = 'ALL', sort_index`,
  );
}

export async function insertAlbumDirectory(
  executor: SqlExecutor,
  directory: Pick<AlbumDirectory, 'albumId' | 'albumTitle' | 'directoryName'>,
): Promise<void> {
  await executor.executeSql(
    `INSERT INTO album_directories (destination_id, album_id, album_title, directory_name)
     SELECT active_destination_id, ?, ?, ? FROM settings`,
    [directory.albumId, directory.albumTitle, directory.directoryName],
  );
}

/** Gives the directory of an album that no longer exists, with its items, to another album. */
export async function adoptAlbumDirectory(executor: SqlExecutor, id: number, albumId: string): Promise<void> {
  await executor.executeSql('UPDATE album_directories SET album_id = ?, is_adopted = 1 WHERE id = ?', [
    albumId,
    id,
  ]);
}

export function saveAlbumDirectoryName(database: Database, directory: AlbumDirectory): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeSql(
      'UPDATE album_directories SET album_title = ?, directory_name = ?, previous_directory_name = ? WHERE id = ?',
      [directory.albumTitle, directory.directoryName, directory.previousDirectoryName, directory.id],
    );
    await transaction.executeSql(
      'UPDATE directories SET checksum_list_hash = NULL WHERE album_directory_id = ?',
      [directory.id],
    );
  });
}

export async function setLastSyncTime(executor: SqlExecutor, ids: number[], time: number): Promise<void> {
  await executor.executeSql(
    'UPDATE album_directories SET last_synced_at = ? WHERE id IN (SELECT value FROM json_each(?))',
    [time, JSON.stringify(ids)],
  );
}
