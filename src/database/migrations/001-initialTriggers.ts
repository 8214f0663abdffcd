// These keep derived columns in step with their sources. Each commits with the change that fires
// it, so no crash and no caller can leave one stale.
export const INITIAL_TRIGGERS = [
  `CREATE TRIGGER add_asset_to_all_photos AFTER INSERT ON assets BEGIN
    INSERT INTO album_assets (album_id, asset_id, creation_date, estimated_byte_size)
    VALUES ('ALL', new.id, new.creation_date, new.estimated_byte_size);
  END`,

  // album_assets.is_settled is cleared by a change to anything that the album_items view reads.
  `CREATE TRIGGER unsettle_changed_asset AFTER UPDATE ON assets BEGIN
    UPDATE album_assets
    SET is_settled = 0, creation_date = new.creation_date, estimated_byte_size = new.estimated_byte_size
    WHERE asset_id = new.id;
  END`,
  ...['UPDATE', 'DELETE'].map(
    (event) => `CREATE TRIGGER unsettle_item_on_${event.toLowerCase()} AFTER ${event} ON exported_items BEGIN
      UPDATE album_assets SET is_settled = 0
      WHERE album_id = (SELECT album_id FROM album_directories WHERE id = old.album_directory_id)
        AND asset_id = old.asset_id AND is_settled;
    END`,
  ),
  `CREATE TRIGGER unsettle_adopted_directory AFTER UPDATE OF album_id ON album_directories BEGIN
    UPDATE album_assets SET is_settled = 0 WHERE album_id = old.album_id AND is_settled;
  END`,
  `CREATE TRIGGER unsettle_deleted_directory AFTER DELETE ON album_directories BEGIN
    UPDATE album_assets SET is_settled = 0 WHERE album_id = old.album_id AND is_settled;
  END`,
  `CREATE TRIGGER unsettle_on_settings_change AFTER UPDATE ON settings
  WHEN new.active_destination_id IS NOT old.active_destination_id
    OR new.should_export_live_photo_video > old.should_export_live_photo_video
    OR new.should_export_edited_versions > old.should_export_edited_versions
  BEGIN
    UPDATE album_assets SET is_settled = 0 WHERE is_settled;
  END`,

  // A file row is replaced, never updated.
  `CREATE TRIGGER invalidate_checksum_list_on_insert AFTER INSERT ON exported_files BEGIN
    UPDATE directories SET checksum_list_hash = NULL WHERE id = new.directory_id AND checksum_list_hash NOTNULL;
  END`,
  `CREATE TRIGGER invalidate_checksum_list_on_delete AFTER DELETE ON exported_files BEGIN
    UPDATE directories SET checksum_list_hash = NULL WHERE id = old.directory_id AND checksum_list_hash NOTNULL;
  END`,
];
