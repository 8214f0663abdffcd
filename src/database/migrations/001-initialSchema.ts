import { INITIAL_TRIGGERS } from './001-initialTriggers';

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
    is_enabled INTEGER NOT NULL,
    is_present INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE scanned_pages (
    page_index INTEGER PRIMARY KEY,
    assets_json TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE scanned_albums (
    album_id TEXT PRIMARY KEY REFERENCES albums,
    asset_ids_json TEXT NOT NULL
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
    album_id TEXT NOT NULL REFERENCES albums,
    asset_id TEXT NOT NULL REFERENCES assets ON DELETE CASCADE,
    creation_date INTEGER,
    estimated_byte_size INTEGER NOT NULL,
    is_settled INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (album_id, asset_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX album_assets_by_asset ON album_assets (asset_id)',
  'CREATE INDEX album_assets_by_date ON album_assets (album_id, creation_date DESC)',
  'CREATE INDEX album_assets_unsettled ON album_assets (album_id) WHERE NOT is_settled',

  `CREATE TABLE destinations (
    id TEXT PRIMARY KEY,
    bookmark TEXT NOT NULL,
    volume_name TEXT NOT NULL,
    volume_uuid TEXT,
    display_path TEXT NOT NULL,
    state TEXT NOT NULL,
    can_set_file_dates INTEGER NOT NULL,
    free_byte_count INTEGER,
    total_byte_count INTEGER,
    last_verified_at INTEGER NOT NULL,
    last_backup_at INTEGER
  ) STRICT`,

  `CREATE TABLE album_directories (
    id INTEGER PRIMARY KEY,
    destination_id TEXT NOT NULL REFERENCES destinations ON DELETE CASCADE,
    album_id TEXT NOT NULL REFERENCES albums,
    album_title TEXT NOT NULL,
    directory_name TEXT NOT NULL,
    previous_directory_name TEXT,
    is_adopted INTEGER NOT NULL DEFAULT 0,
    last_synced_at INTEGER,
    UNIQUE (destination_id, album_id)
  ) STRICT`,

  `CREATE TABLE directories (
    id INTEGER PRIMARY KEY,
    album_directory_id INTEGER NOT NULL REFERENCES album_directories ON DELETE CASCADE,
    subdirectory TEXT NOT NULL,
    listed_file_count INTEGER,
    may_have_untracked_files INTEGER NOT NULL DEFAULT 1,
    may_have_partial_files INTEGER NOT NULL DEFAULT 0,
    checksum_list_hash TEXT,
    UNIQUE (album_directory_id, subdirectory)
  ) STRICT`,

  `CREATE TABLE exported_items (
    id INTEGER PRIMARY KEY,
    album_directory_id INTEGER NOT NULL REFERENCES album_directories ON DELETE CASCADE,
    asset_id TEXT NOT NULL,
    status TEXT NOT NULL,
    error_code TEXT,
    source_version TEXT,
    media_type TEXT NOT NULL,
    creation_date INTEGER,
    omits_paired_video INTEGER NOT NULL,
    omits_edits INTEGER NOT NULL,
    requires_review INTEGER NOT NULL,
    is_retained INTEGER NOT NULL,
    UNIQUE (album_directory_id, asset_id)
  ) STRICT`,
  `CREATE INDEX exported_items_flagged ON exported_items (album_directory_id, creation_date DESC)
    WHERE status = 'flagged'`,

  `CREATE TABLE exported_files (
    item_id INTEGER NOT NULL REFERENCES exported_items ON DELETE CASCADE,
    kind TEXT NOT NULL,
    directory_id INTEGER NOT NULL REFERENCES directories ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    state TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    content_hash TEXT NOT NULL,
    source_version TEXT,
    exported_at INTEGER NOT NULL,
    PRIMARY KEY (item_id, kind)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX exported_files_by_directory ON exported_files (directory_id, state, file_name, byte_size)',
  `CREATE INDEX exported_files_unconfirmed ON exported_files (directory_id) WHERE state = 'unconfirmed'`,
  `CREATE INDEX exported_files_damaged ON exported_files (directory_id) WHERE state = 'damaged'`,

  `CREATE TABLE damaged_untracked_files (
    destination_id TEXT NOT NULL REFERENCES destinations ON DELETE CASCADE,
    path_key TEXT NOT NULL,
    PRIMARY KEY (destination_id, path_key)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE runs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    destination_id TEXT NOT NULL REFERENCES destinations ON DELETE CASCADE,
    kind TEXT NOT NULL,
    trigger TEXT NOT NULL,
    album_id TEXT REFERENCES albums,
    state TEXT NOT NULL,
    interruption_reason TEXT,
    error_code TEXT,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    is_scan_complete INTEGER NOT NULL DEFAULT 0,
    album_item_count INTEGER NOT NULL DEFAULT 0,
    copied_count INTEGER NOT NULL DEFAULT 0,
    skipped_count INTEGER NOT NULL DEFAULT 0,
    failed_count INTEGER NOT NULL DEFAULT 0,
    cloud_only_count INTEGER NOT NULL DEFAULT 0,
    pending_count INTEGER NOT NULL DEFAULT 0,
    repaired_count INTEGER NOT NULL DEFAULT 0,
    flagged_count INTEGER NOT NULL DEFAULT 0,
    deleted_count INTEGER NOT NULL DEFAULT 0,
    copied_byte_count INTEGER NOT NULL DEFAULT 0,
    cleanup_hold_reason TEXT,
    was_offline INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE run_items (
    id INTEGER PRIMARY KEY,
    run_id INTEGER NOT NULL REFERENCES runs ON DELETE CASCADE,
    album_directory_id INTEGER REFERENCES album_directories ON DELETE CASCADE,
    asset_id TEXT NOT NULL,
    stage TEXT NOT NULL,
    outcome TEXT NOT NULL DEFAULT 'pending',
    estimated_byte_count INTEGER NOT NULL DEFAULT 0,
    read_byte_count INTEGER NOT NULL DEFAULT 0,
    copied_byte_count INTEGER NOT NULL DEFAULT 0,
    was_repaired INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    file_name TEXT,
    file_byte_size INTEGER,
    UNIQUE (run_id, album_directory_id, asset_id)
  ) STRICT`,
  `CREATE INDEX run_items_queue ON run_items (run_id, album_directory_id, stage) WHERE outcome = 'pending'`,

  `CREATE TABLE replaced_files (
    run_id INTEGER NOT NULL REFERENCES runs ON DELETE CASCADE,
    relative_path TEXT NOT NULL,
    was_modified INTEGER NOT NULL
  ) STRICT`,

  ...INITIAL_TRIGGERS,

  'INSERT INTO settings (id) VALUES (1)',
  'INSERT INTO library_scan (id) VALUES (1)',
  `INSERT INTO albums VALUES ('ALL', 'All Photos', -1, 1, 1)`,
];
