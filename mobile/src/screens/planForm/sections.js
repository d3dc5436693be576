// The sections of the plan form. Onboarding shows one a step; Profile edits them later.
import without from 'lodash/without.js';
import * as z from 'zod';

import EquipmentFields from './EquipmentFields.js';
import GoalFields from './GoalFields.js';
import LimiterFields from './LimiterFields.js';
import RaceDateFields from './RaceDateFields.js';
import ScheduleFields from './ScheduleFields.js';
import {
  createRaceDateSchema,
  equipmentSectionSchema,
  goalSchema,
  limiterSchema,
  scheduleSchema,
  thresholdsSchema,
} from './sectionSchemas.js';
import ThresholdFields from './ThresholdFields.js';

/** Each `Fields` component takes `{ control, raceDateRange }`. */
export const SECTIONS = {
  goal: { Fields: GoalFields, createSchema: () => goalSchema },
  raceDate: { Fields: RaceDateFields, createSchema: createRaceDateSchema },
  schedule: { Fields: ScheduleFields, createSchema: () => scheduleSchema },
  equipment: { Fields: EquipmentFields, createSchema: () => equipmentSectionSchema },
  limiter: { Fields: LimiterFields, createSchema: () => limiterSchema },
  thresholds: { Fields: ThresholdFields, createSchema: () => thresholdsSchema },
};

export const RACE_SECTION_NAMES = ['goal', 'raceDate'];
export const PROFILE_SECTION_NAMES = ['schedule', 'equipment', 'limiter', 'thresholds'];

/** Returns the sections that a goal of this distance needs, in order. */
export function listSectionNames(distance) {
  const sectionNames = [...RACE_SECTION_NAMES, ...PROFILE_SECTION_NAMES];
  return distance === 'fitness' ? without(sectionNames, 'raceDate') : sectionNames;
}

/** Returns one schema for the named sections. dateOptions are those of createRaceDateSchema. */
export function createSectionsSchema(sectionNames, dateOptions) {
  return sectionNames
    .map((sectionName) => SECTIONS[sectionName].createSchema(dateOptions))
    .reduce((combinedSchema, schema) => z.intersection(combinedSchema, schema));
}
