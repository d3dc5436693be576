-- Up Migration

-- Records refer to sessions and to each other without foreign keys: a phone uploads them in any
-- order, and a log outlives a session that a replan removes.

CREATE TYPE log_source AS ENUM ('manual', 'health', 'strava');
CREATE TYPE injury_severity AS ENUM ('mild', 'moderate', 'severe');
CREATE TYPE equipment_name AS ENUM ('pool', 'openWater', 'bike', 'trainer', 'gym');
CREATE TYPE proposal_state AS ENUM ('pending', 'applied', 'cancelled', 'undone');
CREATE TYPE adjustment_type AS ENUM (
  'skip', 'easier', 'harder', 'shorter', 'openWater', 'move', 'trim', 'timeOff', 'equipmentOutage'
);

CREATE TABLE logs (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  session_id text,
  date date NOT NULL,
  sport session_sport NOT NULL,
  -- The session as it was shown. It is a frozen copy, read only as a whole.
  snapshot jsonb CHECK (jsonb_typeof(snapshot) = 'object'),
  actual_duration_min positive_integer,
  distance_m positive_integer,
  avg_hr positive_integer,
  avg_power_w positive_integer,
  feel smallint CHECK (feel BETWEEN 1 AND 5),
  rough boolean NOT NULL,
  test_result_swim_400_sec positive_integer,
  test_result_swim_200_sec positive_integer,
  test_result_avg_power_w positive_integer,
  test_result_avg_pace_sec_per_km positive_integer,
  calibrated_at timestamptz,
  sport_threshold positive_integer,
  threshold_hr positive_integer,
  -- An unplanned log of a health-store workout never leaves the phone.
  source log_source NOT NULL CHECK (source <> 'health' OR session_id IS NOT NULL),
  source_activity_id text,
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, change_number)
);

CREATE TABLE activities (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  -- A health-store activity never leaves the phone.
  source text NOT NULL CHECK (source = 'strava'),
  source_id text NOT NULL,
  sport session_sport NOT NULL,
  local_date date NOT NULL,
  start timestamptz,
  duration_sec positive_integer,
  moving_duration_sec positive_integer,
  distance_m positive_integer,
  avg_hr positive_integer,
  avg_power_w positive_integer,
  matched_session_id text,
  unplanned_log_id text,
  is_unlinked boolean,
  is_removed_by_disconnect boolean,
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, change_number),
  CHECK (deleted_at IS NOT NULL OR num_nulls(start, duration_sec) = 0)
);

CREATE TABLE injuries (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sport triathlon_sport NOT NULL,
  severity injury_severity NOT NULL,
  note text NOT NULL,
  start_date date NOT NULL,
  resolved_date date,
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, change_number)
);

CREATE TABLE adjustments (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  type adjustment_type NOT NULL,
  group_id text,
  session_id text CHECK ((session_id IS NULL) = (type IN ('timeOff', 'equipmentOutage'))),
  date date CHECK (date IS NOT NULL OR type <> 'move'),
  trim_min positive_integer CHECK (trim_min IS NOT NULL OR type <> 'trim'),
  start_date date,
  end_date date,
  equipment equipment_name CHECK (equipment IS NOT NULL OR type <> 'equipmentOutage'),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, change_number),
  CHECK (num_nulls(start_date, end_date) = 0 OR type NOT IN ('timeOff', 'equipmentOutage'))
);

CREATE TABLE proposals (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  change_number bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  request_text text NOT NULL,
  -- The differences as they were shown. Their values are of mixed types and are never queried.
  actions jsonb NOT NULL CHECK (jsonb_typeof(actions) = 'array'),
  state proposal_state NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, change_number)
);
