-- Up Migration

CREATE DOMAIN non_negative_integer AS integer CHECK (VALUE >= 0);

-- The arrays have built-in element types, because pg parses no array of a domain or an enum.
ALTER TABLE profiles
  ALTER COLUMN current_weekly_hours TYPE double precision,
  ADD CHECK (current_weekly_hours >= 0),
  ADD COLUMN longest_swim_m non_negative_integer,
  ADD COLUMN longest_ride_min non_negative_integer,
  ADD COLUMN longest_run_min non_negative_integer,
  ADD COLUMN max_minutes_by_weekday smallint[] CHECK (cardinality(max_minutes_by_weekday) = 7),
  ADD COLUMN pool_weekdays smallint[] CHECK (pool_weekdays <@ '{0,1,2,3,4,5,6}'),
  ADD COLUMN max_weekly_hours positive_number;

ALTER TABLE schedule_periods
  ADD COLUMN max_minutes_by_weekday smallint[] CHECK (cardinality(max_minutes_by_weekday) = 7),
  ADD COLUMN pool_weekdays smallint[] CHECK (pool_weekdays <@ '{0,1,2,3,4,5,6}'),
  ADD COLUMN max_weekly_hours positive_number;

ALTER TABLE weeks
  ADD COLUMN starting_swim_m non_negative_integer,
  ADD COLUMN starting_ride_min non_negative_integer,
  ADD COLUMN starting_run_min non_negative_integer,
  ADD COLUMN regain_hours positive_number,
  ADD COLUMN race_beginner_sports text[] CHECK (race_beginner_sports <@ '{swim,bike,run}');

ALTER TABLE sessions ADD COLUMN continuous_swim_m positive_integer;
