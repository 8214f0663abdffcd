import * as v from 'valibot';
import { selectRows, selectValue, selectValues, SqlBooleanSchema, type SqlExecutor } from './database';
import type { QueueKey } from './runQueueRepository';

const QueueSummarySchema = v.object({
  albumId: v.string(),
  title: v.string(),
  coverAssetId: v.nullable(v.string()),
  itemCount: v.number(),
  processedItemCount: v.number(),
  backedUpItemCount: v.number(),
  estimatedByteCount: v.number(),
  processedEstimatedByteCount: v.number(),
  readByteCount: v.number(),
  hasInexactSizes: SqlBooleanSchema,
});

export type QueueSummary = v.InferOutput<typeof QueueSummarySchema>;

/** One row per album that has queued items, in the order of the run. */
export function listQueueSummaries(executor: SqlExecutor, runId: number): Promise<QueueSummary[]> {
  return selectRows(
    executor,
    QueueSummarySchema,
    `SELECT albums.id AS albumId, albums.title,
       (SELECT asset_id FROM album_assets WHERE album_id = albums.id ORDER BY creation_date DESC LIMIT 1)
         AS coverAssetId,
       count(*) AS itemCount, count(*) FILTER (WHERE outcome <> 'pending') AS processedItemCount,
       count(*) FILTER (WHERE outcome IN ('copied', 'skipped')) AS backedUpItemCount,
       sum(estimated_byte_count) AS estimatedByteCount,
       sum(iif(outcome = 'pending', 0, estimated_byte_count)) AS processedEstimatedByteCount,
       sum(iif(outcome = 'pending', 0, read_byte_count)) AS readByteCount,
       max(stage <> 'check' AND assets.is_byte_size_exact IS 0) AS hasInexactSizes
     FROM run_items
     JOIN album_directories ON album_directories.id = album_directory_id
     JOIN albums ON albums.id = album_directories.album_id
     LEFT JOIN assets ON assets.id = run_items.asset_id
     WHERE run_id = ? GROUP BY album_directory_id ORDER BY albums.id = 'ALL', albums.sort_index`,
    [runId],
  );
}

/** What the queued items add to the drive, apart from the files that they already have there. */
export function sumRequiredBytes(
  executor: SqlExecutor,
  key: QueueKey,
  options: { includesCloudOnly: boolean },
): Promise<number> {
  return selectValue(
    executor,
    v.number(),
    `SELECT coalesce(sum(max(0, estimated_byte_count -
       (SELECT coalesce(sum(byte_size), 0) FROM stored_files WHERE item_id = items.id))), 0) AS value
     FROM run_items LEFT JOIN exported_items items USING (album_directory_id, asset_id)
     WHERE run_id = ? AND album_directory_id = ? AND outcome = 'pending' AND (items.status IS NOT 'cloudOnly' OR ?)
       AND items.error_code IS NOT 'fileTooLarge' AND stage <> 'check' AND items.status IS NOT 'done'`,
    [key.runId, key.albumDirectoryId, options.includesCloudOnly],
  );
}

/** Ordered by id, which is unrelated to age, so that old and new assets are represented alike. */
export function sampleQueuedAssetIds(executor: SqlExecutor, key: QueueKey, limit: number): Promise<string[]> {
  return selectValues(
    executor,
    v.string(),
    `SELECT asset_id AS value FROM run_items WHERE run_id = ? AND album_directory_id = ? AND outcome = 'pending'
     ORDER BY asset_id LIMIT ?`,
    [key.runId, key.albumDirectoryId, limit],
  );
}
