-- Up Migration

ALTER TABLE weeks ADD COLUMN risen_hours double precision CHECK (risen_hours >= 0);
