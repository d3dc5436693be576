import {
  abilitySchema,
  combineSchemas,
  equipmentSectionSchema,
  goalSchema,
  limiterSchema,
  maxHoursSchema,
  scheduleSchema,
  thresholdsSchema,
} from '../planForm/sectionSchemas.js';

const earlierStepsSchema = combineSchemas(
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
  return {
    race: { ...goalSchema.parse(values), date: values.date },
    profile: {
      ...earlierStepsSchema.parse(values),
      ...maxHoursSchema.parse(values),
      cssSecPer100m: thresholdsSchema.shape.cssSecPer100m.safeParse(values.cssSecPer100m).data,
    },
  };
}

/** Returns the input of createTrainingState. Every step must have accepted values. */
export function createPlanInput(values) {
  const { race, profile } = createPreviewInput(values);
  return { race, profile: { ...profile, ...thresholdsSchema.parse(values) } };
}
