import * as z from 'zod';

import { DAYS_PER_WEEK } from '../dates.js';
import { createIntegerSchema, createNumberSchema, LIMITS, weekdaySchema } from './fields.js';

/** The calendar fields of a profile and of a schedule period. null is no limit. */
export const CALENDAR_SHAPE = {
  // Indexed by weekday.
  maxMinutesByWeekday: z
    .array(createIntegerSchema(LIMITS.maxDayMinutes).nullable())
    .length(DAYS_PER_WEEK)
    .nullable()
    .default(null),
  poolWeekdays: z.array(weekdaySchema).min(1).max(DAYS_PER_WEEK).nullable().default(null),
  maxWeeklyHours: createNumberSchema(LIMITS.maxWeeklyHours).nullable().default(null),
};
