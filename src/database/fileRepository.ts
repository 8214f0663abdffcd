import * as v from 'valibot';
import type { DirectoryEntry } from '../ports/drive';
import { forEachInSlices } from '../ports/forEachInSlices';
import { createJsonColumnSchema, selectRow, selectRows, selectValue, type SqlExecutor } from './database';

const NamesSchema = createJsonColumnSchema(v.array(v.string()));
const RecordedNamesSchema = v.object({ storedNames: NamesSchema, reservedNames: NamesSchema });

export function listRecordedFileNames(
  executor: SqlExecutor,
  directoryId: number,
): Promise<v.InferOutput<typeof RecordedNamesSchema>> {
  return selectRow(
    executor,
    RecordedNamesSchema,
    `SELECT json_group_array(file_name) FILTER (WHERE state IN ('done', 'damaged')) AS storedNames,
       json_group_array(file_name) FILTER (WHERE state IN ('reserved', 'unconfirmed')) AS reservedNames
     FROM exported_files WHERE directory_id = ?`,
    [directoryId],
  );
}

const OrphanFileSchema = v.object({
  itemId: v.number(),
  fileName: v.string(),
  byteSize: v.number(),
  /** Null when the file is known to be damaged. */
  contentHash: v.nullable(v.string()),
});

/** A stored file whose asset id is not in the library. */
export type OrphanFile = v.InferOutput<typeof OrphanFileSchema>;

export function listOrphanFiles(executor: SqlExecutor, directoryId: number): Promise<OrphanFile[]> {
  return selectRows(
    executor,
    OrphanFileSchema,
    `SELECT item_id AS itemId, file_name AS fileName, byte_size AS byteSize,
       iif(state = 'done', content_hash, NULL) AS contentHash
     FROM stored_files CROSS JOIN exported_items ON exported_items.id = item_id
     WHERE directory_id = ? AND NOT EXISTS (SELECT 1 FROM assets WHERE assets.id = asset_id)`,
    [directoryId],
  );
}

/**
 * Returns the item id of each stored file that the listing lacks with exactly that name and size.
 * SQLite does the comparison, so that an unchanged directory costs JavaScript no row.
 */
export async function listItemIdsOfMismatchedFiles(
  executor: SqlExecutor,
  directoryId: number,
  entries: DirectoryEntry[],
): Promise<number[]> {
  const listedFiles: string[] = [];
  await forEachInSlices(entries, ({ name, byteSize }) => listedFiles.push(`${name}/${byteSize}`));
  return selectValue(
    executor,
    createJsonColumnSchema(v.array(v.number())),
    `SELECT json_group_array(item_id) AS value FROM stored_files
     WHERE directory_id = ? AND file_name || '/' || byte_size NOT IN (SELECT value FROM json_each(?))`,
    [directoryId, JSON.stringify(listedFiles)],
  );
}

/** The directory's stored files as a checksum list. */
export function getStoredChecksumText(
  executor: SqlExecutor,
  directory: { id: number; relativePath: string },
): Promise<string> {
  return selectValue(
    executor,
    v.string(),
    `SELECT coalesce(group_concat(content_hash || '  ' || ? || '/' || file_name || char(10), '' ORDER BY file_name), '')
       AS value
     FROM stored_files WHERE directory_id = ?`,
    [directory.relativePath, directory.id],
  );
}
