import * as v from 'valibot';
import type { MediaType } from '../ports/photoLibrary';
import {
  createJsonColumnSchema,
  selectValue,
  SqlBooleanSchema,
  type Database,
  type SqlExecutor,
} from './database';

export interface AssetRow {
  id: string;
  /** Differs whenever the asset may have changed. */
  sourceVersion: string;
  mediaType: MediaType;
  creationDate: number | null;
  durationMs: number;
  estimatedByteSize: number;
  isByteSizeExact: boolean;
  hasMutableResources: boolean;
}

export type AssetVersion = [id: string, sourceVersion: string];

export async function clearScannedAssets(executor: SqlExecutor): Promise<void> {
  await executor.executeSql('DELETE FROM scanned_assets');
}

/** Records one page of a scan, and returns the ids of its assets that are new or changed. */
export async function addScannedAssets(
  executor: SqlExecutor,
  versions: AssetVersion[],
): Promise<Set<string>> {
  await executor.executeSql('INSERT INTO scanned_assets SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(versions),
  ]);
  const changedIds = await selectValue(
    executor,
    createJsonColumnSchema(v.array(v.string())),
    `SELECT json_group_array(scanned.id) AS value
     FROM scanned_assets scanned LEFT JOIN assets ON assets.id = scanned.id
     WHERE scanned.rowid > (SELECT max(rowid) FROM scanned_assets) - ?
       AND assets.source_version IS NOT scanned.source_version`,
    [versions.length],
  );
  return new Set(changedIds);
}

export async function deleteUnscannedAssets(executor: SqlExecutor): Promise<void> {
  // Every scanned asset is stored, so equal counts mean that none was removed.
  const removedCount = await selectValue(
    executor,
    v.number(),
    'SELECT (SELECT count(*) FROM assets) - (SELECT count(*) FROM scanned_assets) AS value',
  );
  if (removedCount === 0) return;
  await executor.executeSql('DELETE FROM assets WHERE id NOT IN (SELECT id FROM scanned_assets)');
}

/** Also adds the assets to All Photos. */
export function saveAssets(database: Database, assets: AssetRow[]): Promise<void> {
  const assetIdsJson = JSON.stringify(assets.map((asset) => asset.id));
  return database.runTransaction(async (transaction) => {
    await transaction.executeSql(
      `INSERT INTO assets
       SELECT value ->> 'id', value ->> 'sourceVersion', value ->> 'mediaType', value ->> 'creationDate',
         value ->> 'durationMs', value ->> 'estimatedByteSize', value ->> 'isByteSizeExact',
         value ->> 'hasMutableResources'
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET source_version = excluded.source_version, media_type = excluded.media_type,
         creation_date = excluded.creation_date, duration_ms = excluded.duration_ms,
         estimated_byte_size = excluded.estimated_byte_size, is_byte_size_exact = excluded.is_byte_size_exact,
         has_mutable_resources = excluded.has_mutable_resources`,
      [JSON.stringify(assets)],
    );
    await transaction.executeSql(
      `UPDATE album_assets SET creation_date = (SELECT creation_date FROM assets WHERE id = asset_id)
       WHERE asset_id IN (SELECT value FROM json_each(?))`,
      [assetIdsJson],
    );
    await transaction.executeSql(
      `INSERT OR IGNORE INTO album_assets (album_id, asset_id, creation_date)
       SELECT 'ALL', assets.id, assets.creation_date FROM json_each(?) CROSS JOIN assets ON assets.id = value`,
      [assetIdsJson],
    );
  });
}

export function hasAssets(executor: SqlExecutor): Promise<boolean> {
  return selectValue(executor, SqlBooleanSchema, 'SELECT EXISTS (SELECT 1 FROM assets) AS value');
}
