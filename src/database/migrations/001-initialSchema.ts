// Dates are epoch milliseconds. docs/architecture.md describes each table.
export const INITIAL_SCHEMA = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    installation_id TEXT,
    active_destination_id TEXT REFERENCES destinations ON DELETE SET NULL,
    is_onboarding_complete INTEGER NOT NULL DEFAULT 0,
    is_auto_sync_enabled INTEGER NOT NULL DEFAULT 0,
    is_auto_cleanup_enabled INTEGER NOT NULL DEFAULT 0,
    should_export_live_photo_video INTEGER NOT NULL DEFAULT 1,
    should_export_edited_versions INTEGER NOT NULL DEFAULT 1,
    is_cloud_download_allowed INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE library_scan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    has_scanned INTEGER NOT NULL DEFAULT 0,
    is_complete INTEGER NOT NULL DEFAULT 0,
    change_token TEXT
  ) STRICT`,

  `CREATE TABLE albums (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    is_enabled INTEGER NOT NULL DEFAULT 0,
    is_present INTEGER NOT NULL DEFAULT 1
  ) STRICT`,

  `CREATE TABLE assets (
    id TEXT PRIMARY KEY,
    source_version TEXT NOT NULL,
    media_type TEXT NOT NULL,
    creation_date INTEGER,
    duration_ms INTEGER NOT NULL,
    estimated_byte_size INTEGER NOT NULL,
    is_byte_size_exact INTEGER NOT NULL,
    has_mutable_resources INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE album_assets (
    album_id TEXT NOT NULL REFERENCES albums ON DELETE CASCADE,
    asset_id TEXT NOT NULL REFERENCES assets ON DELETE CASCADE,
    PRIMARY KEY (album_id, asset_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE destinations (
    id TEXT PRIMARY KEY
  ) STRICT`,

  'INSERT INTO settings (id) VALUES (1)',
];
