-- Up Migration

-- Frozen copies of the profile's threshold fields, read only as a whole.
ALTER TABLE profiles
  ADD COLUMN past_thresholds jsonb CHECK (jsonb_typeof(past_thresholds) = 'array');
