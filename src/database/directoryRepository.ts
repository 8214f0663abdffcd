import * as v from 'valibot';
import {
  selectRow,
  selectRows,
  selectValue,
  selectValues,
  SqlBooleanSchema,
  type SqlExecutor,
} from './database';

const DirectorySchema = v.object({
  id: v.number(),
  albumDirectoryId: v.number(),
  albumId: v.string(),
  /** Empty for an album; `YYYY/MM` or `Undated` for All Photos. */
  subdirectory: v.string(),
  relativePath: v.string(),
  mayHavePartialFiles: SqlBooleanSchema,
  /** The SHA-256 of the list as it was written; empty when it has no line; null when it is stale. */
  checksumListHash: v.nullable(v.string()),
});

/** A directory on the drive that holds exported files. */
export type Directory = v.InferOutput<typeof DirectorySchema>;

const SELECT_DIRECTORIES = `SELECT id, album_directory_id AS albumDirectoryId, album_id AS albumId, subdirectory,
  relative_path AS relativePath, may_have_partial_files AS mayHavePartialFiles,
  checksum_list_hash AS checksumListHash FROM directory_paths`;

export function listActiveDirectories(executor: SqlExecutor): Promise<Directory[]> {
  return selectRows(
    executor,
    DirectorySchema,
    `${SELECT_DIRECTORIES} WHERE destination_id = (SELECT active_destination_id FROM settings)`,
  );
}

export function listDirectoriesOfAlbum(
  executor: SqlExecutor,
  albumDirectoryId: number,
): Promise<Directory[]> {
  return selectRows(executor, DirectorySchema, `${SELECT_DIRECTORIES} WHERE album_directory_id = ?`, [
    albumDirectoryId,
  ]);
}

export function getFilePath(
  executor: SqlExecutor,
  file: { directoryId: number; fileName: string },
): Promise<string> {
  return selectValue(
    executor,
    v.string(),
    `SELECT relative_path || '/' || ? AS value FROM directory_paths WHERE id = ?`,
    [file.fileName, file.directoryId],
  );
}

export async function insertDirectories(
  executor: SqlExecutor,
  albumDirectoryId: number,
  subdirectories: string[],
): Promise<void> {
  await executor.executeSql(
    'INSERT OR IGNORE INTO directories (album_directory_id, subdirectory) SELECT ?, value FROM json_each(?)',
    [albumDirectoryId, JSON.stringify(subdirectories)],
  );
}

export async function ensureDirectory(
  executor: SqlExecutor,
  albumDirectoryId: number,
  subdirectory: string,
): Promise<Directory> {
  await insertDirectories(executor, albumDirectoryId, [subdirectory]);
  return selectRow(
    executor,
    DirectorySchema,
    `${SELECT_DIRECTORIES} WHERE album_directory_id = ? AND subdirectory = ?`,
    [albumDirectoryId, subdirectory],
  );
}

/** The subdirectories that can hold a file that no existing asset's row tracks. */
export function listLinkableSubdirectories(
  executor: SqlExecutor,
  albumDirectoryId: number,
): Promise<string[]> {
  return selectValues(
    executor,
    v.string(),
    `SELECT subdirectory AS value FROM directories
     WHERE album_directory_id = ?1 AND (may_have_untracked_files OR id IN (
       SELECT directory_id FROM exported_items CROSS JOIN stored_files ON item_id = exported_items.id
       WHERE album_directory_id = ?1 AND asset_id IN (
         SELECT asset_id FROM exported_items WHERE album_directory_id = ?1
         EXCEPT SELECT id FROM assets ORDER BY 1 LIMIT -1)))`,
    [albumDirectoryId],
  );
}

/** A changed file count makes the checksum list stale, since the list names only files that exist. */
export async function saveListingSummary(
  executor: SqlExecutor,
  id: number,
  summary: { listedFileCount: number; mismatchedFileCount: number },
): Promise<void> {
  await executor.executeSql(
    `UPDATE directories SET listed_file_count = ?2,
       may_have_untracked_files = ?2 > (SELECT count(*) FROM stored_files WHERE directory_id = ?1) - ?3,
       checksum_list_hash = iif(listed_file_count IS ?2, checksum_list_hash, NULL)
     WHERE id = ?1`,
    [id, summary.listedFileCount, summary.mismatchedFileCount],
  );
}

export async function setPartialFileFlag(
  executor: SqlExecutor,
  id: number,
  flag: { mayHavePartialFiles: boolean },
): Promise<void> {
  await executor.executeSql('UPDATE directories SET may_have_partial_files = ? WHERE id = ?', [
    flag.mayHavePartialFiles,
    id,
  ]);
}

export async function setChecksumListHash(
  executor: SqlExecutor,
  id: number,
  hash: string | null,
): Promise<void> {
  await executor.executeSql('UPDATE directories SET checksum_list_hash = ? WHERE id = ?', [hash, id]);
}
