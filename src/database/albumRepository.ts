import * as v from 'valibot';
import type { Album } from '../ports/photoLibrary';
import {
  selectRows,
  selectValue,
  selectValues,
  SqlBooleanSchema,
  type Database,
  type SqlExecutor,
} from './database';

const StoredAlbumSchema = v.object({ id: v.string(), title: v.string(), isEnabled: SqlBooleanSchema });

export type StoredAlbum = v.InferOutput<typeof StoredAlbumSchema>;

/** The albums that are on the phone, All Photos first. */
export function listPresentAlbums(executor: SqlExecutor): Promise<StoredAlbum[]> {
  return selectRows(
    executor,
    StoredAlbumSchema,
    'SELECT id, title, is_enabled AS isEnabled FROM albums WHERE is_present ORDER BY sort_index',
  );
}

/**
 * Keeps the rows of absent albums, because their copies and their selection outlive them. A new
 * album inherits the selection of an absent one with its title, as after a change of ids.
 */
export function replaceAlbums(database: Database, albums: Album[]): Promise<void> {
  const albumsJson = JSON.stringify(albums);
  return database.runTransaction(async (transaction) => {
    await transaction.executeSql(
      `UPDATE albums SET is_present = 0
       WHERE is_present AND id <> 'ALL' AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
      [albumsJson],
    );
    await transaction.executeSql(
      `INSERT INTO albums (id, title, sort_index, is_enabled, is_present)
       SELECT value ->> 'id', value ->> 'title', key,
         value ->> 'title' IN (SELECT title FROM albums WHERE is_enabled AND NOT is_present), 1
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET title = excluded.title, sort_index = excluded.sort_index, is_present = 1`,
      [albumsJson],
    );
    await transaction.executeSql(
      'DELETE FROM album_assets WHERE album_id IN (SELECT id FROM albums WHERE NOT is_present)',
    );
  });
}

/** Ignores ids that are not in `assets`. */
export async function replaceAlbumAssets(
  database: Database,
  albumId: string,
  assetIds: string[],
): Promise<void> {
  const parameters = [albumId, JSON.stringify(assetIds)];
  const isUnchanged = await selectValue(
    database,
    SqlBooleanSchema,
    `SELECT EXISTS (SELECT 1 FROM scanned_albums WHERE album_id = ?1 AND asset_ids_json = ?2)
       AND (SELECT count(*) FROM album_assets WHERE album_id = ?1) = ?3 AS value`,
    [...parameters, assetIds.length],
  );
  if (isUnchanged) return;

  await database.runTransaction(async (transaction) => {
    await transaction.executeSql(
      'DELETE FROM album_assets WHERE album_id = ?1 AND asset_id NOT IN (SELECT value FROM json_each(?2))',
      parameters,
    );
    await transaction.executeSql(
      `INSERT OR IGNORE INTO album_assets (album_id, asset_id, creation_date, estimated_byte_size)
       SELECT ?1, assets.id, creation_date, estimated_byte_size FROM json_each(?2) CROSS JOIN assets ON assets.id = value`,
      parameters,
    );
    await transaction.executeSql('INSERT OR REPLACE INTO scanned_albums VALUES (?1, ?2)', parameters);
  });
}

/** Only makes later queries faster: see the unsettled_items view. */
export async function settleBackedUpItems(executor: SqlExecutor): Promise<void> {
  await executor.executeSql(
    `UPDATE album_assets SET is_settled = 1 WHERE (album_id, asset_id) IN (
       SELECT album_id, asset_id FROM unsettled_items
       WHERE album_id IN (SELECT album_id FROM active_album_directories) AND item_id NOTNULL
         AND status = 'backedUp' AND NOT has_new_source_version)`,
  );
}

export function listNewestAssetIds(executor: SqlExecutor, albumId: string, limit: number): Promise<string[]> {
  return selectValues(
    executor,
    v.string(),
    'SELECT asset_id AS value FROM album_assets WHERE album_id = ? ORDER BY creation_date DESC LIMIT ?',
    [albumId, limit],
  );
}

export async function setAlbumSelection(
  executor: SqlExecutor,
  albumIds: string[],
  selection: { isEnabled: boolean },
): Promise<void> {
  await executor.executeSql('UPDATE albums SET is_enabled = ? WHERE id IN (SELECT value FROM json_each(?))', [
    selection.isEnabled,
    JSON.stringify(albumIds),
  ]);
}

export function countAlbumAssets(executor: SqlExecutor, albumIds: string[]): Promise<number> {
  return selectValue(
    executor,
    v.number(),
    'SELECT count(*) AS value FROM album_assets WHERE album_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(albumIds)],
  );
}
