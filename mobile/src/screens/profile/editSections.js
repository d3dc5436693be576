// The forms of EditProfileScreen, by its `section` parameter.
import EquipmentFields from '../planForm/EquipmentFields.js';
import GoalFields from '../planForm/GoalFields.js';
import LimiterFields from '../planForm/LimiterFields.js';
import RaceDateFields from '../planForm/RaceDateFields.js';
import ScheduleFields from '../planForm/ScheduleFields.js';
import {
  abilitySchema,
  combineSchemas,
  createGoalSchema,
  createRaceDateSchema,
  createThresholdsSchema,
  equipmentSectionSchema,
  limiterSchema,
  maxHoursSchema,
  scheduleSchema,
  unitsSchema,
} from '../planForm/sectionSchemas.js';
import ThresholdFields from '../planForm/ThresholdFields.js';
import UnitSettingFields from './UnitSettingFields.js';
import VolumeFields from './VolumeFields.js';

/** `createSchema` takes `{ raceDateRange, units }`, and each of `components` also takes `control`. */
export const EDIT_SECTIONS = {
  race: {
    components: [GoalFields, RaceDateFields],
    createSchema: ({ raceDateRange, units }) =>
      combineSchemas(createGoalSchema(units), createRaceDateSchema(raceDateRange)),
  },
  volume: {
    components: [VolumeFields],
    createSchema: () => combineSchemas(abilitySchema, maxHoursSchema),
  },
  schedule: { components: [ScheduleFields], createSchema: () => scheduleSchema },
  equipment: { components: [EquipmentFields], createSchema: () => equipmentSectionSchema },
  limiter: { components: [LimiterFields], createSchema: () => limiterSchema },
  thresholds: {
    components: [ThresholdFields],
    createSchema: ({ units }) => createThresholdsSchema(units),
  },
  units: { components: [UnitSettingFields], createSchema: () => unitsSchema },
};
