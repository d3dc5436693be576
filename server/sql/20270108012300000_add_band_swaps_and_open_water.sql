-- Up Migration

-- Plans made before the question was asked assumed a band.
ALTER TABLE profiles ADD COLUMN equipment_band boolean NOT NULL DEFAULT true;
ALTER TABLE schedule_periods ADD COLUMN equipment_band boolean NOT NULL DEFAULT true;
ALTER TYPE equipment_name ADD VALUE 'band';

ALTER TYPE adjustment_type ADD VALUE 'openWaterPeriod';
ALTER TYPE adjustment_type ADD VALUE 'exerciseSwap';

ALTER TABLE adjustments
  ADD COLUMN movement_id text,
  ADD COLUMN replacement_movement_id text,
  ADD COLUMN max_variation_index smallint CHECK (max_variation_index >= 0),
  ADD CONSTRAINT adjustments_open_water_period_check CHECK (
    num_nulls(start_date, end_date) = 0 OR type::text <> 'openWaterPeriod'
  ),
  ADD CONSTRAINT adjustments_exercise_swap_check CHECK (
    num_nulls(date, movement_id, replacement_movement_id) = 0 OR type::text <> 'exerciseSwap'
  );
