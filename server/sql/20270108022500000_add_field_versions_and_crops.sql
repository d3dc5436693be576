-- Up Migration

-- Instants by field name, read only as a whole.
ALTER TABLE profiles
  ADD COLUMN field_updated_ats jsonb CHECK (jsonb_typeof(field_updated_ats) = 'object');

ALTER TABLE activities ADD COLUMN is_cropped boolean;
