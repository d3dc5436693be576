// The steps of onboarding. Each `Fields` component takes `{ control, raceDateRange }`.
import EquipmentFields from '../planForm/EquipmentFields.js';
import GoalFields from '../planForm/GoalFields.js';
import LimiterFields from '../planForm/LimiterFields.js';
import RaceDateFields from '../planForm/RaceDateFields.js';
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
import FinalStepFields from './FinalStepFields.js';
import WeekStepFields from './WeekStepFields.js';

/** Returns the `{ title, Fields, schema }` of each step that a goal of this distance needs. */
export function listSteps(distance, raceDateRange) {
  const dateSchema = createRaceDateSchema(raceDateRange);
  return [
    { title: 'What’s your goal?', Fields: GoalFields, schema: goalSchema },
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
      schema: combineSchemas(maxHoursSchema, thresholdsSchema),
    },
  ];
}
