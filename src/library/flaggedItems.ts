import * as v from 'valibot';
import { selectRows, SqlBooleanSchema, type SqlExecutor } from '../database/database';
import { ERROR_CODES } from '../ports/errors';
import { createMainFileSql, RELATIVE_PATH_SQL } from './mainFileSql';
import type { FlaggedGroup, FlaggedItem } from './types';

const FlaggedGroupSchema = v.object({
  id: v.number(),
  albumTitle: v.string(),
  itemCount: v.number(),
  offPhoneItemCount: v.number(),
});

const FlaggedItemSchema = v.object({
  id: v.number(),
  assetId: v.string(),
  fileName: v.string(),
  relativePath: v.string(),
  byteCount: v.number(),
  isOnPhone: SqlBooleanSchema,
  isDamaged: SqlBooleanSchema,
  requiresReview: SqlBooleanSchema,
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
});

export function listFlaggedGroups(executor: SqlExecutor): Promise<FlaggedGroup[]> {
  return selectRows(
    executor,
    FlaggedGroupSchema,
    `SELECT album_directory_id AS id, title AS albumTitle, count(*) AS itemCount,
       sum(NOT is_on_phone) AS offPhoneItemCount
     FROM flagged_items JOIN albums ON albums.id = album_id
     GROUP BY album_directory_id ORDER BY album_id = 'ALL', sort_index`,
  );
}

export function listFlaggedItems(
  executor: SqlExecutor,
  groupId: number,
  offset: number,
  limit: number,
): Promise<FlaggedItem[]> {
  return selectRows(
    executor,
    FlaggedItemSchema,
    `SELECT id, asset_id AS assetId, is_on_phone AS isOnPhone, requires_review AS requiresReview,
       error_code AS errorCode,
       EXISTS (SELECT 1 FROM exported_files WHERE item_id = page.id AND state = 'damaged') AS isDamaged,
       ${createMainFileSql('file_name', 'page.id')} AS fileName,
       ${createMainFileSql(RELATIVE_PATH_SQL, 'page.id')} AS relativePath,
       (SELECT coalesce(sum(byte_size), 0) FROM stored_files WHERE item_id = page.id) AS byteCount
     FROM (SELECT * FROM flagged_items WHERE album_directory_id = ?
       ORDER BY creation_date DESC, id LIMIT ? OFFSET ?) page`,
    [groupId, limit, offset],
  );
}
