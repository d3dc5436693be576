-- Up Migration

ALTER TABLE activities
  ADD COLUMN is_generic boolean,
  ADD COLUMN is_manually_linked boolean,
  ADD COLUMN is_deleted_at_source boolean;

ALTER TYPE adjustment_type ADD VALUE 'roughDay';

-- A new enum value cannot be used in the transaction that adds it, so its check compares text.
ALTER TABLE adjustments
  ADD CONSTRAINT adjustments_rough_day_check CHECK (date IS NOT NULL OR type::text <> 'roughDay');
