import {
  abilitySchema,
  combineSchemas,
  createGoalSchema,
  createThresholdsSchema,
  equipmentSectionSchema,
  limiterSchema,
  maxHoursSchema,
  scheduleSchema,
  unitsSchema,
} from '../planForm/sectionSchemas.js';

const earlierStepsSchema = combineSchemas(
  unitsSchema,
  abilitySchema,
  scheduleSchema,
  equipmentSectionSchema,
  limiterSchema,
);

/**
 * Returns the input of createTrainingState that decides the sessions: values of the earlier steps,
 * maxWeeklyHours, and the CSS when its text is valid.
 */
export function createPreviewInput(values) {
  const units = unitsSchema.parse(values);
  const cssSchema = createThresholdsSchema(units).shape.cssSecPer100m;
  return {
    race: { ...createGoalSchema(units).parse(values), date: values.date },
    profile: {
      ...earlierStepsSchema.parse(values),
      ...maxHoursSchema.parse(values),
      cssSecPer100m: cssSchema.safeParse(values.cssSecPer100m).data,
    },
  };
}

/** Returns the input of createTrainingState. Every step must have accepted values. */
export function createPlanInput(values) {
  const { race, profile } = createPreviewInput(values);
  return { race, profile: { ...profile, ...createThresholdsSchema(profile).parse(values) } };
}
