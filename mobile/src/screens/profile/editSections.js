// The forms of EditProfileScreen, by its `section` parameter.
import EquipmentFields from '../planForm/EquipmentFields.js';
import GoalFields from '../planForm/GoalFields.js';
import LimiterFields from '../planForm/LimiterFields.js';
import RaceDateFields from '../planForm/RaceDateFields.js';
import ScheduleFields from '../planForm/ScheduleFields.js';
import {
  abilitySchema,
  combineSchemas,
  createRaceDateSchema,
  equipmentSectionSchema,
  goalSchema,
  limiterSchema,
  maxHoursSchema,
  scheduleSchema,
  thresholdsSchema,
} from '../planForm/sectionSchemas.js';
import ThresholdFields from '../planForm/ThresholdFields.js';
import VolumeFields from './VolumeFields.js';

/** Each of `components` takes `{ control, raceDateRange }`; `createSchema` takes raceDateRange. */
export const EDIT_SECTIONS = {
  race: {
    components: [GoalFields, RaceDateFields],
    createSchema: (raceDateRange) =>
      combineSchemas(goalSchema, createRaceDateSchema(raceDateRange)),
  },
  volume: {
    components: [VolumeFields],
    createSchema: () => combineSchemas(abilitySchema, maxHoursSchema),
  },
  schedule: { components: [ScheduleFields], createSchema: () => scheduleSchema },
  equipment: { components: [EquipmentFields], createSchema: () => equipmentSectionSchema },
  limiter: { components: [LimiterFields], createSchema: () => limiterSchema },
  thresholds: { components: [ThresholdFields], createSchema: () => thresholdsSchema },
};
