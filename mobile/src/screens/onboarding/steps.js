// The steps of onboarding. Each `Fields` component takes `{ control, setValue, raceDateRange, units }`.
import EquipmentFields from '../planForm/EquipmentFields.js';
import LimiterFields from '../planForm/LimiterFields.js';
import RaceDateFields from '../planForm/RaceDateFields.js';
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
} from '../planForm/sectionSchemas.js';
import FinalStepFields from './FinalStepFields.js';
import GoalStepFields from './GoalStepFields.js';
import WeekStepFields from './WeekStepFields.js';

/** Returns the `{ title, Fields, schema }` of each step that a goal of this distance needs. */
export function listSteps(distance, raceDateRange, units) {
  const dateSchema = createRaceDateSchema(raceDateRange);
  return [
    { title: 'What’s your goal?', Fields: GoalStepFields, schema: createGoalSchema(units) },
    ...(distance === 'fitness'
      ? []
      : [{ title: 'When’s your race?', Fields: RaceDateFields, schema: dateSchema }]),
    {
      title: 'Your week',
      Fields: WeekStepFields,
      schema: combineSchemas(abilitySchema, scheduleSchema),
    },
    { title: 'Your equipment', Fields: EquipmentFields, schema: equipmentSectionSchema },
    { title: 'Your weakest sport', Fields: LimiterFields, schema: limiterSchema },
    {
      title: 'Your plan',
      Fields: FinalStepFields,
      schema: combineSchemas(maxHoursSchema, createThresholdsSchema(units)),
    },
  ];
}
