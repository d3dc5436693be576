-- Up Migration

-- The server only stores and returns these two values, so each is one JSON document.
ALTER TABLE plans ADD COLUMN checkpoint jsonb;
ALTER TABLE weeks ADD COLUMN removed_sessions jsonb;

ALTER TABLE weeks ADD COLUMN restart_date date;
