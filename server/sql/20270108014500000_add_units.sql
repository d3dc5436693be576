-- Up Migration

CREATE TYPE distance_unit AS ENUM ('km', 'mi');
CREATE TYPE pool_unit AS ENUM ('m', 'yd');

-- Values stay metric. They gain a fraction, so that miles and yards read back as they were typed.
ALTER TABLE profiles
  ADD COLUMN distance_unit distance_unit NOT NULL DEFAULT 'km',
  ADD COLUMN pool_unit pool_unit NOT NULL DEFAULT 'm',
  ALTER COLUMN run_threshold_sec_per_km TYPE positive_number,
  ALTER COLUMN css_sec_per_100_m TYPE positive_number;

ALTER TABLE races ALTER COLUMN custom_swim_m TYPE positive_number;
ALTER TABLE weeks ALTER COLUMN race_swim_m TYPE positive_number;
ALTER TABLE sessions ALTER COLUMN race_swim_m TYPE positive_number;
ALTER TABLE activities ALTER COLUMN distance_m TYPE positive_number;

ALTER TABLE logs
  ADD COLUMN test_result_pool_unit pool_unit,
  ALTER COLUMN distance_m TYPE positive_number,
  ALTER COLUMN test_result_avg_pace_sec_per_km TYPE positive_number,
  ALTER COLUMN sport_threshold TYPE positive_number;
