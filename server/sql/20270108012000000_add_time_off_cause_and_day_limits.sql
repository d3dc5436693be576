-- Up Migration

CREATE TYPE time_off_cause AS ENUM ('illness', 'break');
ALTER TYPE adjustment_type ADD VALUE 'dayLimit';

-- A new enum value cannot be used in the transaction that adds it, so its check compares text.
ALTER TABLE adjustments
  ADD COLUMN cause time_off_cause,
  ADD COLUMN max_minutes positive_integer,
  DROP CONSTRAINT adjustments_check,
  ADD CONSTRAINT adjustments_session_id_check CHECK (
    (session_id IS NOT NULL) =
      (type IN ('skip', 'easier', 'harder', 'shorter', 'openWater', 'move', 'trim'))
  ),
  ADD CONSTRAINT adjustments_day_limit_check CHECK (
    num_nulls(date, max_minutes) = 0 OR type::text <> 'dayLimit'
  );
