import * as v from 'valibot';
import { countAlbumAssets } from '../database/albumRepository';
import { selectRows, SqlBooleanSchema, type SqlExecutor } from '../database/database';
import { ERROR_CODES } from '../ports/errors';
import { MEDIA_TYPES, RESOURCE_KINDS } from '../ports/photoLibrary';
import { createMainFileSql, RELATIVE_PATH_SQL } from './mainFileSql';
import { ITEM_STATUSES, type AlbumItem, type AlbumItemQuery, type ItemDetail, type ItemFile } from './types';

const AlbumItemSchema = v.object({
  assetId: v.string(),
  status: v.picklist(ITEM_STATUSES),
  mediaType: v.picklist(MEDIA_TYPES),
  durationMs: v.number(),
  creationDate: v.nullable(v.number()),
  isOnPhone: SqlBooleanSchema,
  relativePath: v.nullable(v.string()),
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
  itemId: v.nullable(v.number()),
});

const ItemFileSchema = v.object({
  kind: v.picklist(RESOURCE_KINDS),
  relativePath: v.string(),
  byteSize: v.number(),
  exportedAt: v.number(),
  isDamaged: SqlBooleanSchema,
});

const SELECT_ALBUM_ITEMS = `SELECT asset_id AS assetId, status, media_type AS mediaType, duration_ms AS durationMs,
  creation_date AS creationDate, 1 AS isOnPhone, error_code AS errorCode, item_id AS itemId,
  ${createMainFileSql(RELATIVE_PATH_SQL, 'album_items.item_id')} AS relativePath
  FROM album_items WHERE album_id = ?`;

const SELECT_FLAGGED_ITEMS = `SELECT asset_id AS assetId, status, flagged_items.media_type AS mediaType,
  coalesce(duration_ms, 0) AS durationMs, flagged_items.creation_date AS creationDate, is_on_phone AS isOnPhone,
  error_code AS errorCode, flagged_items.id AS itemId,
  ${createMainFileSql(RELATIVE_PATH_SQL, 'flagged_items.id')} AS relativePath
  FROM flagged_items LEFT JOIN assets ON assets.id = asset_id WHERE album_id = ?`;

export async function listAlbumItems(executor: SqlExecutor, query: AlbumItemQuery): Promise<AlbumItem[]> {
  const { albumId, filter, offset, limit } = query;
  if (filter === 'flagged') return listFlaggedCopies(executor, query);

  // The page's ids are found first, so that skipping `offset` rows reads only an index.
  const [source, parameters] =
    filter === 'all'
      ? ['album_assets WHERE album_id = ?', [albumId]]
      : ['unsettled_items WHERE album_id = ? AND status = ?', [albumId, filter]];
  const items = await selectRows(
    executor,
    AlbumItemSchema,
    `${SELECT_ALBUM_ITEMS} AND asset_id IN (SELECT asset_id FROM ${source} 
       ORDER BY creation_date DESC, asset_id LIMIT ? OFFSET ?)
     ORDER BY +creation_date DESC, asset_id`,
    [albumId, ...parameters, limit, offset],
  );
  if (filter !== 'all' || items.length === limit) return items;

  const itemCount = await countAlbumAssets(executor, [albumId]);
  const flaggedQuery = { ...query, offset: Math.max(0, offset - itemCount), limit: limit - items.length };
  return [...items, ...(await listFlaggedCopies(executor, flaggedQuery))];
}

function listFlaggedCopies(executor: SqlExecutor, query: AlbumItemQuery): Promise<AlbumItem[]> {
  return selectRows(
    executor,
    AlbumItemSchema,
    `${SELECT_FLAGGED_ITEMS} ORDER BY flagged_items.creation_date DESC, flagged_items.id LIMIT ? OFFSET ?`,
    [query.albumId, query.limit, query.offset],
  );
}

export async function getItemDetail(
  executor: SqlExecutor,
  albumId: string,
  assetId: string,
): Promise<ItemDetail | null> {
  const [item] = await selectRows(
    executor,
    AlbumItemSchema,
    `${SELECT_ALBUM_ITEMS} AND asset_id = ? UNION ALL ${SELECT_FLAGGED_ITEMS} AND asset_id = ?`,
    [albumId, assetId, albumId, assetId],
  );
  return item === undefined ? null : { ...item, files: await listItemFiles(executor, item.itemId) };
}

async function listItemFiles(executor: SqlExecutor, itemId: number | null): Promise<ItemFile[]> {
  const files = await selectRows(
    executor,
    ItemFileSchema,
    `SELECT kind, ${RELATIVE_PATH_SQL} AS relativePath, byte_size AS byteSize, exported_at AS exportedAt,
       state = 'damaged' AS isDamaged
     FROM stored_files CROSS JOIN directory_paths ON directory_paths.id = directory_id WHERE item_id = ?`,
    [itemId],
  );
  return files.sort(
    (first, second) => RESOURCE_KINDS.indexOf(first.kind) - RESOURCE_KINDS.indexOf(second.kind),
  );
}
