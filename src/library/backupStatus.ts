import * as v from 'valibot';
import { listNewestAssetIds } from '../database/albumRepository';
import { selectRow, selectValues, type SqlExecutor } from '../database/database';
import { getLibraryScan } from '../database/libraryScanRepository';
import { ALL_PHOTOS_ID } from './allPhotos';
import type { BackupStatus } from './types';

const PREVIEW_ASSET_COUNT = 5;

const OPEN_ITEMS = `unsettled_items
  WHERE album_id IN (SELECT id FROM albums WHERE is_enabled) AND status <> 'backedUp'`;

const TotalsSchema = v.object({
  libraryAssetCount: v.number(),
  selectedAlbumCount: v.number(),
  selectedAssetCount: v.number(),
  flaggedItemCount: v.number(),
  flaggedOffPhoneItemCount: v.number(),
  damagedCopyCount: v.number(),
  backedUpByteCount: v.number(),
});

const OpenCountsSchema = v.object({
  failedAssetCount: v.number(),
  cloudOnlyAssetCount: v.number(),
  pendingAssetCount: v.number(),
});

export async function getBackupStatus(
  executor: SqlExecutor,
): Promise<Omit<BackupStatus, 'isIndexCurrent' | 'scanErrorCode'>> {
  const scan = await getLibraryScan(executor);
  const totals = await getTotals(executor);
  const openCounts = await getOpenCounts(executor);
  const openAssetCount =
    openCounts.failedAssetCount + openCounts.cloudOnlyAssetCount + openCounts.pendingAssetCount;
  return {
    hasScanned: scan.hasScanned,
    isScanComplete: scan.isComplete,
    ...totals,
    ...openCounts,
    backedUpAssetCount: totals.selectedAssetCount - openAssetCount,
    previewAssetIds:
      openAssetCount > 0
        ? await listNewestOpenAssetIds(executor)
        : await listNewestAssetIds(executor, ALL_PHOTOS_ID, PREVIEW_ASSET_COUNT),
  };
}

function getTotals(executor: SqlExecutor): Promise<v.InferOutput<typeof TotalsSchema>> {
  return selectRow(
    executor,
    TotalsSchema,
    `SELECT (SELECT count(*) FROM assets) AS libraryAssetCount,
       (SELECT count(*) FROM albums WHERE is_enabled AND is_present) AS selectedAlbumCount,
       iif((SELECT is_enabled FROM albums WHERE id = ?), (SELECT count(*) FROM assets),
         (SELECT count(DISTINCT asset_id) FROM album_assets
          WHERE album_id IN (SELECT id FROM albums WHERE is_enabled))) AS selectedAssetCount,
       (SELECT count(*) FROM flagged_items) AS flaggedItemCount,
       (SELECT count(*) FROM flagged_items WHERE NOT is_on_phone) AS flaggedOffPhoneItemCount,
       (SELECT count(*) FROM exported_items
        WHERE id IN (SELECT item_id FROM exported_files WHERE state = 'damaged')
          AND +album_directory_id IN (SELECT id FROM active_album_directories)
          AND (status IN ('flagged', 'retained') OR asset_id NOT IN (SELECT id FROM assets)))
         + (SELECT count(*) FROM damaged_untracked_files
            WHERE destination_id = (SELECT active_destination_id FROM settings)) AS damagedCopyCount,
       (SELECT coalesce(sum(byte_size), 0) FROM exported_files WHERE state = 'done' AND directory_id IN (
          SELECT id FROM directories WHERE album_directory_id IN (SELECT id FROM active_album_directories)))
         AS backedUpByteCount`,
    [ALL_PHOTOS_ID],
  );
}

/** An asset in several selected albums counts under its worst status. */
function getOpenCounts(executor: SqlExecutor): Promise<v.InferOutput<typeof OpenCountsSchema>> {
  return selectRow(
    executor,
    OpenCountsSchema,
    `SELECT count(*) FILTER (WHERE has_failed) AS failedAssetCount,
       count(*) FILTER (WHERE NOT has_failed AND is_cloud_only) AS cloudOnlyAssetCount,
       count(*) FILTER (WHERE NOT has_failed AND NOT is_cloud_only) AS pendingAssetCount
     FROM (SELECT max(status = 'failed') AS has_failed, max(status = 'cloudOnly') AS is_cloud_only
       FROM ${OPEN_ITEMS} GROUP BY +asset_id)`,
  );
}

function listNewestOpenAssetIds(executor: SqlExecutor): Promise<string[]> {
  return selectValues(
    executor,
    v.string(),
    `SELECT DISTINCT asset_id AS value FROM ${OPEN_ITEMS}
     ORDER BY creation_date DESC LIMIT ?`,
    [PREVIEW_ASSET_COUNT],
  );
}
