/**
 * Each entry is one migration, a list of statements. `PRAGMA user_version` counts the applied
 * entries, so append new ones and never change one that has been released.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE workouts (
      id TEXT PRIMARY KEY NOT NULL,
      start_at_ms INTEGER NOT NULL,
      local_date TEXT NOT NULL,
      activity_type_id INTEGER NOT NULL,
      moving_s INTEGER NOT NULL,
      distance_m REAL,
      elev_gain_m REAL,
      calories INTEGER,
      has_track INTEGER NOT NULL,
      updated_at_ms INTEGER NOT NULL,
      revision INTEGER,
      mutation_id TEXT,
      field_errors TEXT,
      fields TEXT NOT NULL
    )`,
    'CREATE INDEX workouts_by_start ON workouts (start_at_ms, id)',
    'CREATE INDEX workouts_by_local_date ON workouts (local_date)',
    'CREATE INDEX unsynced_workouts ON workouts (start_at_ms) WHERE mutation_id IS NOT NULL',
    'CREATE TABLE tracks (workout_id TEXT PRIMARY KEY NOT NULL, track TEXT NOT NULL)',
    `CREATE TABLE tombstones (
      workout_id TEXT PRIMARY KEY NOT NULL,
      is_synced INTEGER NOT NULL,
      merged_into_id TEXT
    )`,
    `CREATE TABLE recordings (
      workout_id TEXT PRIMARY KEY NOT NULL,
      start_at_ms INTEGER NOT NULL,
      utc_offset_min INTEGER NOT NULL,
      altitude_source TEXT NOT NULL,
      options TEXT NOT NULL
    )`,
    `CREATE TABLE recorded_points (
      t INTEGER PRIMARY KEY NOT NULL,
      segment_index INTEGER NOT NULL,
      lat REAL,
      lng REAL,
      alt_m REAL,
      accuracy_m REAL,
      hr INTEGER,
      cadence INTEGER,
      stride_m REAL,
      is_auto_pause_enabled INTEGER NOT NULL
    )`,
    'CREATE TABLE key_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
  ['CREATE INDEX workouts_by_activity_type ON workouts (activity_type_id, start_at_ms, id)'],
  [
    `UPDATE key_values SET value = replace(
      replace(value, '"maker":', '"manufacturer":'), '"excludedMakers":', '"excludedManufacturers":'
    ) WHERE key = 'healthConnections'`,
  ],
  [
    'ALTER TABLE workouts ADD COLUMN pending_edits TEXT',
    'ALTER TABLE workouts ADD COLUMN server_state TEXT',
    // The next sync downloads every summary again, with its origins and edit times.
    `UPDATE key_values SET value = json_set(value, '$.revision', 0) WHERE key = 'syncCursor'`,
  ],
  [
    'ALTER TABLE workouts ADD COLUMN search_text TEXT',
    'CREATE INDEX workouts_without_search_text ON workouts (id) WHERE search_text IS NULL',
    // These hold every column that a search or a total reads, so neither loads a whole row.
    'DROP INDEX workouts_by_start',
    `CREATE INDEX workouts_by_start ON workouts
      (start_at_ms, id, search_text, activity_type_id, distance_m)`,
    'DROP INDEX workouts_by_local_date',
    `CREATE INDEX workouts_by_local_date ON workouts
      (local_date, activity_type_id, distance_m, moving_s, elev_gain_m, search_text)`,
  ],
  [
    `CREATE TABLE pending_photos (
      id TEXT PRIMARY KEY NOT NULL,
      workout_id TEXT,
      error_code TEXT,
      data TEXT NOT NULL
    )`,
  ],
];
