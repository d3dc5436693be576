// The data under each type of key. Records and weeks were validated when they were made, and a full
// check of years of them would delay every launch, so only their required fields are checked here.
import { COLLECTION_NAMES, planSchema, profileSchema, raceSchema } from '@tercet/engine';
import * as z from 'zod';

function createListSchema(requiredFields) {
  const isValidItem = (item) => requiredFields.every((field) => item?.[field] !== undefined);
  return z.custom((items) => Array.isArray(items) && items.every(isValidItem));
}

const stringsSchema = z.array(z.string());

const recordsValueSchema = z.object({
  records: createListSchema(['id', 'updatedAt']),
  pendingIds: stringsSchema,
});

export const accountValueSchema = z.object({ id: z.string(), email: z.string() });

export const VALUE_SCHEMAS = {
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, recordsValueSchema])),
  weeks: createListSchema(['index', 'startDate', 'endDate', 'sessions']),
  plan: z.object({
    profile: profileSchema,
    race: raceSchema,
    plan: planSchema.omit({ weeks: true }),
    weeksKeys: stringsSchema.min(1),
    editedFields: stringsSchema,
    serverPlanVersion: z.int(),
    serverProfileUpdatedAt: z.string().nullable(),
  }),
  email: z.string(),
  settings: z.looseObject({ dismissedNoticeIds: stringsSchema }),
  sync: z.object({
    cursor: z.string().nullable(),
    lastSyncedAt: z.string().nullable(),
    needsRestore: z.boolean(),
  }),
};
