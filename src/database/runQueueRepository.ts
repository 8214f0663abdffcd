import * as v from 'valibot';
import type { DirectoryEntry } from '../ports/drive';
import type { ErrorCode } from '../ports/errors';
import { MEDIA_TYPES } from '../ports/photoLibrary';
import { selectRows, type SqlExecutor } from './database';

/**
 * `run_items` is both the run's queue and its cursor: an outcome commits with the item's row.
 * `retry` holds items that failed or were only in iCloud before, so that they never delay others.
 * `check` holds copies that are compared only with their recorded hash.
 */
export const STAGES = ['export', 'retry', 'check'] as const;
export type Stage = (typeof STAGES)[number];

export interface QueueKey {
  runId: number;
  albumDirectoryId: number;
}

export interface ItemResult {
  /** `notReady`: the library lists no original, as while the camera is processing it. */
  outcome: 'copied' | 'skipped' | 'failed' | 'cloudOnly' | 'notReady';
  readByteCount: number;
  copiedByteCount: number;
  wasRepaired: boolean;
  errorCode: ErrorCode | null;
  fileName: string | null;
  fileByteSize: number | null;
}

/** Before a Resume: everything that is not finished is planned again from the current library. */
export async function dequeueUnfinishedItems(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql(
    `DELETE FROM run_items WHERE run_id = ? AND outcome NOT IN ('copied', 'skipped')`,
    [runId],
  );
}

const INSERT_QUEUE_ITEMS =
  'INSERT INTO run_items (run_id, album_directory_id, asset_id, stage, estimated_byte_count)';

/** Newest first, except that downloads which failed before come last. */
export async function enqueueChangedItems(
  executor: SqlExecutor,
  key: QueueKey,
  albumId: string,
): Promise<void> {
  await executor.executeSql(
    `${INSERT_QUEUE_ITEMS}
     SELECT ?, ?, asset_id, iif(status IN ('failed', 'cloudOnly'), 'retry', 'export'),
       iif(status = 'backedUp', 0, estimated_byte_size)
     FROM unsettled_items WHERE album_id = ? AND (has_new_source_version OR status <> 'backedUp')
     ORDER BY error_code IS 'networkUnavailable', creation_date DESC, asset_id
     ON CONFLICT DO UPDATE SET outcome = 'pending'`,
    [key.runId, key.albumDirectoryId, albumId],
  );
}

export async function enqueueRemainingItems(
  executor: SqlExecutor,
  key: QueueKey,
  albumId: string,
): Promise<void> {
  await executor.executeSql(
    `${INSERT_QUEUE_ITEMS}
     SELECT ?, ?, asset_id, 'export', estimated_byte_size FROM album_items WHERE album_id = ?
     ORDER BY creation_date DESC ON CONFLICT DO NOTHING`,
    [key.runId, key.albumDirectoryId, albumId],
  );
}

/** Queues each item that has files and is not queued yet. */
export async function enqueueStoredItems(executor: SqlExecutor, key: QueueKey): Promise<void> {
  await executor.executeSql(
    `${INSERT_QUEUE_ITEMS}
     SELECT ?1, ?2, asset_id, 'check', sum(byte_size)
     FROM exported_items CROSS JOIN stored_files ON item_id = exported_items.id
     WHERE album_directory_id = ?2 GROUP BY asset_id ORDER BY creation_date DESC ON CONFLICT DO NOTHING`,
    [key.runId, key.albumDirectoryId],
  );
}

/** Queues those of the items that are still in their album, unless they failed in this run. */
export async function enqueueMismatchedItems(
  executor: SqlExecutor,
  key: QueueKey,
  itemIds: number[],
): Promise<void> {
  await executor.executeSql(
    `${INSERT_QUEUE_ITEMS}
     SELECT ?1, ?2, assets.id, 'retry', assets.estimated_byte_size
     FROM exported_items
     CROSS JOIN album_assets ON album_assets.asset_id = exported_items.asset_id
       AND album_assets.album_id = (SELECT album_id FROM album_directories WHERE id = ?2)
     CROSS JOIN assets ON assets.id = exported_items.asset_id
     WHERE exported_items.id IN (SELECT value FROM json_each(?3))
     ON CONFLICT DO UPDATE SET outcome = 'pending', stage = 'retry' WHERE outcome IN ('copied', 'skipped')`,
    [key.runId, key.albumDirectoryId, JSON.stringify(itemIds)],
  );
}

/**
 * Queues a check of each copy outside its album that is listed with the wrong size, until it has
 * been reported once. An absent one is not reported: users delete such copies on a computer.
 */
export async function enqueueResizedCopies(
  executor: SqlExecutor,
  key: QueueKey,
  listing: { directoryId: number; entries: DirectoryEntry[] },
): Promise<void> {
  await executor.executeSql(
    `${INSERT_QUEUE_ITEMS}
     SELECT ?, album_directory_id, asset_id, 'check', byte_size
     FROM json_each(?) entry
     CROSS JOIN exported_files ON directory_id = ? AND state = 'done' AND file_name = entry.value ->> 'name'
     CROSS JOIN exported_items ON exported_items.id = item_id
     WHERE byte_size <> entry.value ->> 'byteSize' ON CONFLICT DO NOTHING`,
    [key.runId, JSON.stringify(listing.entries), listing.directoryId],
  );
}

export async function enqueueDownloads(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql(
    `UPDATE run_items SET outcome = 'pending' WHERE run_id = ? AND outcome = 'cloudOnly'`,
    [runId],
  );
}

/** Gives up the downloads that have not been tried. */
export async function dequeueDownloads(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql(
    `UPDATE run_items SET outcome = 'cloudOnly' WHERE run_id = ? AND outcome = 'pending'`,
    [runId],
  );
}

const QueueEntrySchema = v.object({
  id: v.number(),
  assetId: v.string(),
  estimatedByteCount: v.number(),
  /** Null when the asset is no longer on the phone. */
  sourceVersion: v.nullable(v.string()),
  mediaType: v.picklist(MEDIA_TYPES),
  creationDate: v.nullable(v.number()),
});

export type QueueEntry = v.InferOutput<typeof QueueEntrySchema>;

export function listQueueEntries(
  executor: SqlExecutor,
  key: QueueKey,
  page: { stage: Stage; afterId: number; limit: number },
): Promise<QueueEntry[]> {
  return selectRows(
    executor,
    QueueEntrySchema,
    `SELECT run_items.id, asset_id AS assetId, estimated_byte_count AS estimatedByteCount,
       source_version AS sourceVersion, coalesce(media_type, 'photo') AS mediaType, creation_date AS creationDate
     FROM run_items LEFT JOIN assets ON assets.id = asset_id
     WHERE run_id = ? AND album_directory_id = ? AND stage = ? AND outcome = 'pending' AND run_items.id > ?
     ORDER BY run_items.id LIMIT ?`,
    [key.runId, key.albumDirectoryId, page.stage, page.afterId, page.limit],
  );
}

export async function addCopiedBytes(
  executor: SqlExecutor,
  runId: number,
  item: { albumDirectoryId: number; assetId: string },
  byteCount: number,
): Promise<void> {
  await executor.executeSql(
    `UPDATE run_items SET copied_byte_count = copied_byte_count + ?
     WHERE run_id = ? AND album_directory_id = ? AND asset_id = ?`,
    [byteCount, runId, item.albumDirectoryId, item.assetId],
  );
}

/** An item that was written earlier in the run stays copied when a second look finds nothing to do. */
export async function saveItemResult(
  executor: SqlExecutor,
  entryId: number,
  result: ItemResult,
): Promise<void> {
  await executor.executeSql(
    `UPDATE run_items SET outcome = iif(?2 = 'skipped' AND copied_byte_count > 0, 'copied', ?2),
       read_byte_count = ?3, copied_byte_count = copied_byte_count + ?4, was_repaired = was_repaired OR ?5,
       error_code = ?6, file_name = ?7, file_byte_size = ?8
     WHERE id = ?1`,
    [
      entryId,
      result.outcome,
      result.readByteCount,
      result.copiedByteCount,
      result.wasRepaired,
      result.errorCode,
      result.fileName,
      result.fileByteSize,
    ],
  );
}

/** Records a file that only a checksum list knows, such as one from an earlier phone. */
export async function saveUntrackedFileResult(
  executor: SqlExecutor,
  runId: number,
  file: { relativePath: string; errorCode: ErrorCode | null },
): Promise<void> {
  await executor.executeSql(
    `INSERT INTO run_items (run_id, asset_id, stage, outcome, error_code, file_name)
     VALUES (?1, '', 'check', iif(?2 IS NULL, 'skipped', 'failed'), ?2, ?3)`,
    [runId, file.errorCode, file.relativePath],
  );
}

export async function deleteUntrackedFileResults(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql('DELETE FROM run_items WHERE run_id = ? AND album_directory_id IS NULL', [runId]);
}
