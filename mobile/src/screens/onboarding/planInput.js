import mapValues from 'lodash/mapValues.js';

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
 * Returns the input of createTrainingState, without the thresholds whose text is not valid yet. The
 * earlier steps must have accepted values.
 */
export function createPlanInput(values) {
  const units = unitsSchema.parse(values);
  const thresholds = mapValues(
    createThresholdsSchema(units).shape,
    (schema, name) => schema.safeParse(values[name]).data,
  );
  return {
    race: { ...createGoalSchema(units).parse(values), date: values.date },
    profile: {
      ...earlierStepsSchema.parse(values),
      ...maxHoursSchema.parse(values),
      ...thresholds,
    },
  };
}
