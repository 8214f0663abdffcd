// The single row is inserted on the first launch. `last_device_time` is the device clock's value;
// `trial_started_at` and `last_checked_at` are in monotonic time (device time + `clock_offset_ms`).
export const ENTITLEMENT_SCHEMA = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_device_time INTEGER NOT NULL,
    clock_offset_ms INTEGER NOT NULL DEFAULT 0,
    trial_started_at INTEGER NOT NULL,
    is_legacy INTEGER NOT NULL DEFAULT 0,
    product_id TEXT,
    expires_at INTEGER,
    last_checked_at INTEGER
  ) STRICT`,
];
