-- Up Migration

-- The engine's schemas hold the exact limits. A constraint here must accept all that they accept.
CREATE DOMAIN positive_integer AS integer CHECK (VALUE > 0);
CREATE DOMAIN positive_number AS double precision CHECK (VALUE > 0);
CREATE DOMAIN weekday AS smallint CHECK (VALUE BETWEEN 0 AND 6);
CREATE DOMAIN workout_level AS smallint CHECK (VALUE BETWEEN 0 AND 9);

CREATE TYPE triathlon_sport AS ENUM ('swim', 'bike', 'run');
CREATE TYPE session_sport AS ENUM ('swim', 'bike', 'run', 'strength', 'dryland', 'brick');
CREATE TYPE race_distance AS ENUM ('sprint', 'olympic', 'half', 'full', 'fitness', 'custom');
CREATE TYPE week_phase AS ENUM ('base', 'build', 'peak', 'taper', 'recovery');

CREATE TABLE profiles (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  sessions_per_week positive_integer NOT NULL,
  rest_day weekday NOT NULL,
  long_day weekday NOT NULL CHECK (long_day <> rest_day),
  current_weekly_hours positive_number,
  limiter triathlon_sport NOT NULL,
  equipment_pool boolean NOT NULL,
  equipment_open_water boolean NOT NULL,
  equipment_bike boolean NOT NULL,
  equipment_trainer boolean NOT NULL,
  equipment_gym boolean NOT NULL,
  run_threshold_sec_per_km positive_integer,
  ftp_w positive_integer,
  css_sec_per_100_m positive_integer,
  threshold_hr positive_integer,
  threshold_entries_swim_date date,
  threshold_entries_swim_entered_at timestamptz,
  threshold_entries_bike_date date,
  threshold_entries_bike_entered_at timestamptz,
  threshold_entries_run_date date,
  threshold_entries_run_entered_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE races (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  distance race_distance NOT NULL,
  custom_swim_m positive_integer,
  custom_bike_km positive_number,
  custom_run_km positive_number,
  date date CHECK (date IS NOT NULL OR distance = 'fitness'),
  updated_at timestamptz NOT NULL,
  CHECK (distance <> 'custom' OR num_nulls(custom_swim_m, custom_bike_km, custom_run_km) = 0)
);

CREATE TABLE plans (
  account_id uuid PRIMARY KEY REFERENCES races ON DELETE CASCADE,
  id text NOT NULL,
  race_id text NOT NULL,
  start_date date NOT NULL,
  version positive_integer NOT NULL,
  preparation_start_index positive_integer NOT NULL
);

CREATE TABLE schedule_periods (
  account_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
  position integer NOT NULL,
  start_date date NOT NULL,
  sessions_per_week positive_integer NOT NULL,
  rest_day weekday NOT NULL,
  long_day weekday NOT NULL,
  limiter triathlon_sport NOT NULL,
  equipment_pool boolean NOT NULL,
  equipment_open_water boolean NOT NULL,
  equipment_bike boolean NOT NULL,
  equipment_trainer boolean NOT NULL,
  equipment_gym boolean NOT NULL,
  PRIMARY KEY (account_id, position)
);

CREATE TABLE weeks (
  account_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
  index integer NOT NULL CHECK (index > 0),
  phase week_phase NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  planned_load double precision NOT NULL CHECK (planned_load >= 0),
  starting_hours positive_number,
  race_distance race_distance,
  race_swim_m positive_integer,
  race_bike_km positive_number,
  race_run_km positive_number,
  PRIMARY KEY (account_id, index),
  CHECK (num_nulls(race_distance, race_swim_m, race_bike_km, race_run_km) IN (0, 4))
);

CREATE TABLE sessions (
  account_id uuid NOT NULL,
  week_index integer NOT NULL,
  position integer NOT NULL,
  id text NOT NULL,
  date date NOT NULL,
  sport session_sport NOT NULL,
  is_long boolean NOT NULL,
  replaced_template_id text,
  template_id text NOT NULL,
  duration_min positive_integer NOT NULL,
  level workout_level NOT NULL,
  swim_pace_sec positive_integer,
  race_swim_m positive_integer,
  has_strength_block boolean,
  PRIMARY KEY (account_id, week_index, position),
  UNIQUE (id, account_id),
  FOREIGN KEY (account_id, week_index) REFERENCES weeks ON DELETE CASCADE
);
