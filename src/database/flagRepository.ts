import * as v from 'valibot';
import { createJsonColumnSchema, selectRow, selectValue, type Database, type SqlExecutor } from './database';

const ItemIdsSchema = createJsonColumnSchema(v.array(v.number()));

/**
 * Flags the items that left their album, and deletes the rows of those that have no file. The
 * copies of a deleted album require review, also when another album has adopted its directory.
 */
export function flagItemsOutsideAlbum(
  database: Database,
  directory: { id: number; albumId: string },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const removedIds = await selectValue(
      transaction,
      ItemIdsSchema,
      `SELECT json_group_array(id) AS value FROM exported_items
       WHERE album_directory_id = ?1 AND status NOT IN ('flagged', 'retained', 'deleted') AND asset_id IN (
         SELECT asset_id FROM exported_items WHERE album_directory_id = ?1
         EXCEPT SELECT asset_id FROM album_assets WHERE album_id = ?2 ORDER BY 1 LIMIT -1)`,
      [directory.id, directory.albumId],
    );
    if (removedIds.length > 0) await flagItems(transaction, removedIds);
    await transaction.executeSql(
      `UPDATE exported_items SET requires_review = 1
       WHERE status = 'flagged' AND NOT requires_review AND album_directory_id = (
         SELECT album_directories.id FROM album_directories JOIN albums ON albums.id = album_id
         WHERE album_directories.id = ? AND (is_adopted OR NOT is_present))`,
      [directory.id],
    );
    await transaction.executeSql('UPDATE album_directories SET is_adopted = 0 WHERE id = ? AND is_adopted', [
      directory.id,
    ]);
  });
}

async function flagItems(transaction: SqlExecutor, itemIds: number[]): Promise<void> {
  await transaction.executeSql(
    `DELETE FROM exported_items WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM exported_files WHERE item_id = exported_items.id AND state <> 'reserved')`,
    [JSON.stringify(itemIds)],
  );
  await transaction.executeSql(
    `UPDATE exported_items SET status = iif(is_retained, 'retained', 'flagged'), error_code = NULL
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
}

/** On every destination. The next sync checks their files before they count as backed up again. */
export async function unflagReturnedItems(executor: SqlExecutor): Promise<void> {
  await executor.executeSql(
    `UPDATE exported_items SET status = 'pending', error_code = NULL WHERE status = 'flagged' AND EXISTS (
       SELECT 1 FROM album_directories CROSS JOIN album_assets USING (album_id)
       WHERE album_directories.id = album_directory_id AND album_assets.asset_id = exported_items.asset_id)`,
  );
}

export function countFlaggedItems(executor: SqlExecutor): Promise<number> {
  return selectValue(executor, v.number(), 'SELECT count(*) AS value FROM flagged_items');
}

/** Includes selected albums whose items are not flagged yet, as in a run of one album. */
export function countAssetsOffPhone(executor: SqlExecutor): Promise<number> {
  return selectValue(
    executor,
    v.number(),
    `SELECT count(DISTINCT asset_id) AS value
     FROM active_album_directories directory
     CROSS JOIN albums ON albums.id = directory.album_id
     CROSS JOIN exported_items ON album_directory_id = directory.id
     WHERE NOT EXISTS (SELECT 1 FROM assets WHERE assets.id = asset_id)
       AND (status = 'flagged' OR (status = 'done' AND is_enabled))`,
  );
}

export async function requireReviewOfItemsOffPhone(executor: SqlExecutor): Promise<void> {
  await executor.executeSql(
    `UPDATE exported_items SET requires_review = 1
     WHERE id IN (SELECT id FROM flagged_items WHERE NOT is_on_phone AND NOT requires_review)`,
  );
}

/** Leaves out an item whose asset is in another selected album, unless this run has seen that copy. */
export function listCleanupItemIds(executor: SqlExecutor, albumDirectoryIds: number[]): Promise<number[]> {
  return selectValue(
    executor,
    ItemIdsSchema,
    `WITH run_albums AS (SELECT album_id FROM album_directories WHERE id IN (SELECT value FROM json_each(?)))
     SELECT json_group_array(id) AS value FROM flagged_items
     WHERE album_id IN run_albums AND NOT requires_review AND NOT EXISTS (
       SELECT 1 FROM album_items CROSS JOIN albums ON albums.id = album_items.album_id
       WHERE album_items.asset_id = flagged_items.asset_id AND is_enabled
         AND (album_items.status <> 'backedUp' OR albums.id NOT IN run_albums))`,
    [JSON.stringify(albumDirectoryIds)],
  );
}

export type FlaggedSelection =
  { scope: 'item'; itemId: number } | { scope: 'group'; groupId: number } | { scope: 'all' };

const SelectedItemsSchema = v.object({ itemIds: ItemIdsSchema, offPhoneItemCount: v.number() });

export function resolveFlaggedSelection(
  executor: SqlExecutor,
  selection: FlaggedSelection,
): Promise<v.InferOutput<typeof SelectedItemsSchema>> {
  return selectRow(
    executor,
    SelectedItemsSchema,
    `SELECT json_group_array(id) AS itemIds, count(*) FILTER (WHERE NOT is_on_phone) AS offPhoneItemCount
     FROM flagged_items WHERE id = coalesce(?, id) AND album_directory_id = coalesce(?, album_directory_id)`,
    [
      selection.scope === 'item' ? selection.itemId : null,
      selection.scope === 'group' ? selection.groupId : null,
    ],
  );
}

export async function keepFlaggedItems(executor: SqlExecutor, selection: FlaggedSelection): Promise<void> {
  const { itemIds } = await resolveFlaggedSelection(executor, selection);
  await executor.executeSql(
    `UPDATE exported_items SET status = 'retained', is_retained = 1, requires_review = 0, error_code = NULL
     WHERE status = 'flagged' AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
}
