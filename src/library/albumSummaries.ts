import * as v from 'valibot';
import { selectRows, SqlBooleanSchema, type SqlExecutor } from '../database/database';
import type { AlbumSummary } from './types';

const AlbumSummaryRowSchema = v.object({
  id: v.string(),
  title: v.string(),
  isEnabled: SqlBooleanSchema,
  coverAssetId: v.nullable(v.string()),
  itemCount: v.number(),
  /** Items that are not backed up. */
  openCount: v.number(),
  failedCount: v.number(),
  cloudOnlyCount: v.number(),
  flaggedCount: v.number(),
  estimatedByteCount: v.number(),
  directoryName: v.nullable(v.string()),
  lastSyncedAt: v.nullable(v.number()),
});

/** `directoryName` is null until the album has a directory on the active destination. */
export type StoredAlbumSummary = Omit<AlbumSummary, 'directoryName'> & { directoryName: string | null };

export async function listAlbumSummaries(executor: SqlExecutor): Promise<StoredAlbumSummary[]> {
  const rows = await selectRows(
    executor,
    AlbumSummaryRowSchema,
    `SELECT albums.id, title, is_enabled AS isEnabled, directory_name AS directoryName,
       last_synced_at AS lastSyncedAt,
       (SELECT asset_id FROM album_assets WHERE album_id = albums.id ORDER BY creation_date DESC LIMIT 1)
         AS coverAssetId,
       (SELECT count(*) FROM flagged_items WHERE album_directory_id = directory.id) AS flaggedCount,
       (SELECT count(*) FROM album_assets WHERE album_id = albums.id) AS itemCount,
       (SELECT coalesce(sum(estimated_byte_size), 0) FROM album_assets WHERE album_id = albums.id)
         AS estimatedByteCount,
       (SELECT count(*) FROM album_assets WHERE album_id = albums.id AND NOT is_settled)
         - coalesce(backed_up_count, 0) AS openCount,
       coalesce(failed_count, 0) AS failedCount, coalesce(cloud_only_count, 0) AS cloudOnlyCount
     FROM albums
     LEFT JOIN active_album_directories directory ON directory.album_id = albums.id
     LEFT JOIN (
       SELECT album_id, sum(status = 'backedUp') AS backed_up_count, sum(status = 'failed') AS failed_count,
         sum(status = 'cloudOnly') AS cloud_only_count
       FROM unsettled_items
       WHERE album_id IN (SELECT album_id FROM active_album_directories) AND item_id NOTNULL
       GROUP BY album_id) counts ON counts.album_id = albums.id
     WHERE is_present ORDER BY sort_index`,
  );
  return rows.map(({ openCount, ...row }) => ({
    ...row,
    backedUpCount: row.itemCount - openCount,
    pendingCount: openCount - row.failedCount - row.cloudOnlyCount,
  }));
}
