/**
 * The only definition of "backed up": one row per asset in each album, on the active destination.
 * A new source_version matters only to mutable resources, because viewing a photo changes it too.
 */
function createItemView(viewName: string, membershipSql: string): string {
  return `CREATE TEMP VIEW IF NOT EXISTS ${viewName} AS
   SELECT album_assets.album_id, album_assets.asset_id, album_assets.creation_date,
     album_assets.estimated_byte_size, assets.media_type, assets.duration_ms,
     items.id AS item_id, items.error_code,
     items.source_version IS NOT assets.source_version AS has_new_source_version,
     CASE
       WHEN items.status IN ('failed', 'cloudOnly') THEN items.status
       WHEN items.status = 'done' AND items.media_type = assets.media_type
         AND (items.source_version = assets.source_version OR NOT assets.has_mutable_resources)
         AND NOT (items.omits_paired_video AND (SELECT should_export_live_photo_video FROM settings))
         AND NOT (items.omits_edits AND (SELECT should_export_edited_versions FROM settings))
         THEN 'backedUp'
       ELSE 'pending'
     END AS status
   FROM ${membershipSql} album_assets
   LEFT JOIN album_directories ON album_directories.album_id = album_assets.album_id
     AND album_directories.destination_id = (SELECT active_destination_id FROM settings)
   LEFT JOIN exported_items items
     ON items.album_directory_id = album_directories.id AND items.asset_id = album_assets.asset_id
   CROSS JOIN assets ON assets.id = album_assets.asset_id`;
}

/** Created on each launch and never stored, so these can change without a migration. */
export const VIEWS = [
  `CREATE TEMP VIEW IF NOT EXISTS active_album_directories AS
   SELECT * FROM album_directories WHERE destination_id = (SELECT active_destination_id FROM settings)`,

  createItemView('album_items', 'album_assets'),

  // A settled item is known to be backed up at its current version, so that counting and planning
  // cost time only for the others. An unsettled one can have any status.
  createItemView(
    'unsettled_items',
    '(SELECT * FROM album_assets INDEXED BY album_assets_unsettled WHERE NOT is_settled)',
  ),

  `CREATE TEMP VIEW IF NOT EXISTS flagged_items AS
   SELECT items.*, active_album_directories.album_id,
     EXISTS (SELECT 1 FROM assets WHERE assets.id = items.asset_id) AS is_on_phone
   FROM active_album_directories
   CROSS JOIN exported_items items ON items.album_directory_id = active_album_directories.id
   WHERE items.status = 'flagged'`,

  `CREATE TEMP VIEW IF NOT EXISTS directory_paths AS
   SELECT directories.*, album_directories.destination_id, album_directories.album_id,
     album_directories.directory_name,
     rtrim(album_directories.directory_name || '/' || directories.subdirectory, '/') AS relative_path
   FROM directories JOIN album_directories ON album_directories.id = directories.album_directory_id`,

  // Files that were completely written to the drive.
  `CREATE TEMP VIEW IF NOT EXISTS stored_files AS
   SELECT * FROM exported_files WHERE state IN ('done', 'damaged')`,
];
