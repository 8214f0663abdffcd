import * as v from 'valibot';
import type { MediaType } from '../ports/photoLibrary';
import { selectValue, SqlBooleanSchema, type Database, type SqlExecutor } from './database';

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

/** One page of a scan, as the photo library listed it. */
export interface ScannedPage {
  pageIndex: number;
  assetsJson: string;
}

/** New photos are listed last, so most pages are as they were and cost no work per asset. */
export function isPageUnchanged(executor: SqlExecutor, page: ScannedPage): Promise<boolean> {
  return selectValue(
    executor,
    SqlBooleanSchema,
    'SELECT EXISTS (SELECT 1 FROM scanned_pages WHERE page_index = ? AND assets_json = ?) AS value',
    [page.pageIndex, page.assetsJson],
  );
}

export function savePage(database: Database, page: ScannedPage, assets: AssetRow[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeSql(
      `INSERT INTO assets
       SELECT value ->> 'id', value ->> 'sourceVersion', value ->> 'mediaType', value ->> 'creationDate',
         value ->> 'durationMs', value ->> 'estimatedByteSize', value ->> 'isByteSizeExact',
         value ->> 'hasMutableResources'
       FROM json_each(?)
       WHERE NOT EXISTS (
         SELECT 1 FROM assets WHERE assets.id = value ->> 'id' AND source_version = value ->> 'sourceVersion')
       ON CONFLICT DO UPDATE SET source_version = excluded.source_version, media_type = excluded.media_type,
         creation_date = excluded.creation_date, duration_ms = excluded.duration_ms,
         estimated_byte_size = excluded.estimated_byte_size, is_byte_size_exact = excluded.is_byte_size_exact,
         has_mutable_resources = excluded.has_mutable_resources`,
      [JSON.stringify(assets)],
    );
    await transaction.executeSql('INSERT OR REPLACE INTO scanned_pages VALUES (?, ?)', [
      page.pageIndex,
      page.assetsJson,
    ]);
  });
}

/** Call it after the last page of a scan. */
export function deleteUnscannedAssets(
  database: Database,
  scan: { pageCount: number; assetCount: number },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeSql('DELETE FROM scanned_pages WHERE page_index >= ?', [scan.pageCount]);
    // Every scanned asset is stored, so equal counts mean that none was removed.
    const storedCount = await selectValue(transaction, v.number(), 'SELECT count(*) AS value FROM assets');
    if (storedCount === scan.assetCount) return;
    await transaction.executeSql(
      `DELETE FROM assets WHERE id NOT IN (SELECT value ->> 'id' FROM scanned_pages, json_each(assets_json))`,
    );
  });
}

export function hasAssets(executor: SqlExecutor): Promise<boolean> {
  return selectValue(executor, SqlBooleanSchema, 'SELECT EXISTS (SELECT 1 FROM assets) AS value');
}
