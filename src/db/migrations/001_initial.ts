// Times are milliseconds since the Unix epoch.
export const INITIAL_SCHEMA = `
CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  start_date TEXT NOT NULL,
  day_count INTEGER NOT NULL CHECK (day_count BETWEEN 1 AND 60),
  repeat_days TEXT NOT NULL CHECK (json_valid(repeat_days)),
  -- The vehicle that the trip's sample points were computed for.
  vehicle TEXT NOT NULL CHECK (vehicle IN ('car', 'rv', 'motorcycle')),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  last_forecast_at INTEGER
) STRICT;

CREATE TABLE trip_days (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  day_index INTEGER NOT NULL,
  depart_time TEXT NOT NULL,
  UNIQUE (trip_id, day_index)
) STRICT;

CREATE TABLE stops (
  id TEXT PRIMARY KEY,
  day_id TEXT NOT NULL REFERENCES trip_days ON DELETE CASCADE,
  stop_order INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('start', 'rest', 'end')),
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  time_zone TEXT NOT NULL,
  dwell_minutes INTEGER NOT NULL CHECK (dwell_minutes BETWEEN 0 AND 600),
  UNIQUE (day_id, stop_order)
) STRICT;

CREATE TABLE departure_overrides (
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  override_order INTEGER NOT NULL,
  stop_id TEXT NOT NULL REFERENCES stops ON DELETE CASCADE,
  date TEXT NOT NULL,
  departs_at INTEGER NOT NULL,
  PRIMARY KEY (trip_id, override_order)
) STRICT;

CREATE TABLE segments (
  id TEXT PRIMARY KEY,
  day_id TEXT NOT NULL REFERENCES trip_days ON DELETE CASCADE,
  from_stop_id TEXT NOT NULL UNIQUE REFERENCES stops ON DELETE CASCADE,
  to_stop_id TEXT NOT NULL UNIQUE REFERENCES stops ON DELETE CASCADE,
  polyline TEXT NOT NULL,
  distance_meters INTEGER NOT NULL,
  duration_seconds INTEGER NOT NULL,
  landmarks TEXT NOT NULL,
  routed_at INTEGER NOT NULL
) STRICT;

CREATE INDEX segments_day_id ON segments (day_id);

CREATE TABLE sample_points (
  segment_id TEXT NOT NULL REFERENCES segments ON DELETE CASCADE,
  point_index INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  eta_offset_seconds INTEGER NOT NULL,
  landmark_index INTEGER,
  forecast_hour INTEGER NOT NULL,
  payload TEXT NOT NULL,
  fetched_at INTEGER,
  PRIMARY KEY (segment_id, point_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE forecast_cache (
  location_key TEXT NOT NULL,
  forecast_hour INTEGER NOT NULL,
  payload TEXT NOT NULL,
  fetched_at INTEGER NOT NULL,
  PRIMARY KEY (location_key, forecast_hour)
) STRICT, WITHOUT ROWID;
`;
