import * as v from 'valibot';
import { ERROR_CODES } from '../ports/errors';
import { MEDIA_TYPES, RESOURCE_KINDS, type ResourceKind } from '../ports/photoLibrary';
import {
  createJsonColumnSchema,
  selectRows,
  selectValue,
  SqlBooleanSchema,
  type SqlExecutor,
} from './database';

const ExportedFileSchema = v.object({
  kind: v.picklist(RESOURCE_KINDS),
  directoryId: v.number(),
  subdirectory: v.string(),
  fileName: v.string(),
  /**
   * `reserved`: only the name is taken. `unconfirmed`: recorded just before the rename.
   * `done`: complete and flushed. `damaged`: was done, but is missing or differs from its hash.
   */
  state: v.picklist(['reserved', 'unconfirmed', 'done', 'damaged']),
  byteSize: v.number(),
  contentHash: v.string(),
  /** The asset's version when the source last had `contentHash`; null when that is unknown. */
  sourceVersion: v.nullable(v.string()),
  exportedAt: v.number(),
});

const ExportedItemSchema = v.object({
  albumDirectoryId: v.number(),
  assetId: v.string(),
  status: v.picklist(['pending', 'done', 'failed', 'cloudOnly', 'flagged', 'retained', 'deleted']),
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
  /** The asset's version when the item was last done. */
  sourceVersion: v.nullable(v.string()),
  mediaType: v.picklist(MEDIA_TYPES),
  creationDate: v.nullable(v.number()),
  /** The asset has such files, but a setting turned their export off. */
  omitsPairedVideo: SqlBooleanSchema,
  omitsEdits: SqlBooleanSchema,
  /** Automatic cleanup never deletes this item. */
  requiresReview: SqlBooleanSchema,
  /** The user chose Keep, so this item is never flagged again. */
  isRetained: SqlBooleanSchema,
  files: createJsonColumnSchema(v.array(ExportedFileSchema)),
});

export type ExportedFile = v.InferOutput<typeof ExportedFileSchema>;

/** One asset in one album directory. */
export type ExportedItem = v.InferOutput<typeof ExportedItemSchema>;

const SELECT_ITEMS = `SELECT album_directory_id AS albumDirectoryId, asset_id AS assetId, status,
  error_code AS errorCode, source_version AS sourceVersion, creation_date AS creationDate,
  omits_paired_video AS omitsPairedVideo, omits_edits AS omitsEdits, requires_review AS requiresReview,
  is_retained AS isRetained, media_type AS mediaType,
  (SELECT json_group_array(json_object('kind', kind, 'directoryId', directory_id, 'subdirectory', subdirectory,
     'fileName', file_name, 'state', state, 'byteSize', byte_size, 'contentHash', content_hash,
     'sourceVersion', exported_files.source_version, 'exportedAt', exported_at))
   FROM exported_files CROSS JOIN directories ON directories.id = directory_id
   WHERE item_id = exported_items.id) AS files
  FROM exported_items`;

export function listItemsOfAssets(
  executor: SqlExecutor,
  albumDirectoryId: number,
  assetIds: string[],
): Promise<ExportedItem[]> {
  return selectRows(
    executor,
    ExportedItemSchema,
    `${SELECT_ITEMS} WHERE album_directory_id = ? AND asset_id IN (SELECT value FROM json_each(?))`,
    [albumDirectoryId, JSON.stringify(assetIds)],
  );
}

export function listItemsByIds(executor: SqlExecutor, itemIds: number[]): Promise<ExportedItem[]> {
  return selectRows(
    executor,
    ExportedItemSchema,
    `${SELECT_ITEMS} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
}

export function listItemsWithUnconfirmedFiles(executor: SqlExecutor): Promise<ExportedItem[]> {
  return selectRows(
    executor,
    ExportedItemSchema,
    `${SELECT_ITEMS} WHERE id IN (SELECT item_id FROM exported_files WHERE state = 'unconfirmed')
       AND +album_directory_id IN (SELECT id FROM active_album_directories)`,
  );
}

/** Saves the item's own row, and returns its id. A review requirement and a Keep are never undone. */
export function saveItemRow(executor: SqlExecutor, item: ExportedItem): Promise<number> {
  return selectValue(
    executor,
    v.number(),
    `INSERT INTO exported_items (album_directory_id, asset_id, status, error_code, source_version, creation_date,
       omits_paired_video, omits_edits, requires_review, is_retained, media_type)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       status = iif(excluded.status = 'flagged' AND is_retained, 'retained', excluded.status),
       error_code = excluded.error_code, source_version = excluded.source_version,
       creation_date = excluded.creation_date, media_type = excluded.media_type,
       omits_paired_video = excluded.omits_paired_video, omits_edits = excluded.omits_edits,
       requires_review = requires_review OR excluded.requires_review,
       is_retained = is_retained OR excluded.is_retained
     RETURNING id AS value`,
    [
      item.albumDirectoryId,
      item.assetId,
      item.status,
      item.errorCode,
      item.sourceVersion,
      item.creationDate,
      item.omitsPairedVideo,
      item.omitsEdits,
      item.requiresReview,
      item.isRetained,
      item.mediaType,
    ],
  );
}

export async function saveItemWithFiles(transaction: SqlExecutor, item: ExportedItem): Promise<void> {
  const itemId = await saveItemRow(transaction, item);
  await transaction.executeSql('DELETE FROM exported_files WHERE item_id = ?', [itemId]);
  await transaction.executeSql(
    `INSERT INTO exported_files
     SELECT ?, value ->> 'kind', value ->> 'directoryId', value ->> 'fileName', value ->> 'state',
       value ->> 'byteSize', value ->> 'contentHash', value ->> 'sourceVersion', value ->> 'exportedAt'
     FROM json_each(?)`,
    [itemId, JSON.stringify(item.files)],
  );
}

/** Removes files from an item because another item takes them over. Deletes the item if none is left. */
export async function releaseFiles(
  transaction: SqlExecutor,
  itemId: number,
  kinds: ResourceKind[],
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM exported_files WHERE item_id = ? AND kind IN (SELECT value FROM json_each(?))',
    [itemId, JSON.stringify(kinds)],
  );
  await transaction.executeSql(
    `UPDATE exported_items SET status = 'pending' WHERE id = ? AND status = 'done'`,
    [itemId],
  );
  await transaction.executeSql(
    'DELETE FROM exported_items WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM stored_files WHERE item_id = ?1)',
    [itemId],
  );
}

/** Frees the item's asset id for another photo. Its files may be the only copy, so they require review. */
export async function detachItem(executor: SqlExecutor, item: ExportedItem): Promise<void> {
  await executor.executeSql(
    `UPDATE exported_items SET asset_id = asset_id || '#detached-' || id, requires_review = 1,
       status = iif(is_retained, 'retained', 'flagged')
     WHERE album_directory_id = ? AND asset_id = ?`,
    [item.albumDirectoryId, item.assetId],
  );
}

export async function markItemsPending(executor: SqlExecutor, itemIds: number[]): Promise<void> {
  await executor.executeSql(
    `UPDATE exported_items SET status = 'pending' WHERE status = 'done' AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
}
