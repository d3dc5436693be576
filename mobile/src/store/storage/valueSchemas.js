// Checks the structure of stored data, but no range or enumeration: a newer app may have synced
// values that this one does not know, and a full check of years of records would delay the launch.
import * as z from 'zod';

function hasFields(entity, fields) {
  return fields.every((field) => entity?.[field] !== undefined);
}

function createEntitySchema(requiredFields) {
  return z.custom((entity) => hasFields(entity, requiredFields));
}

function createListSchema(requiredFields) {
  return z.custom(
    (items) => Array.isArray(items) && items.every((item) => hasFields(item, requiredFields)),
  );
}

const stringsSchema = z.array(z.string());

export const accountValueSchema = z.object({ id: z.string(), email: z.string() });

export const emailValueSchema = z.string();

export const recordsSchema = createListSchema(['id', 'updatedAt']);

/** The part of a manifest that is read before the migrations, and so is the same in each format. */
export const manifestSchema = z.looseObject({
  chunkKeys: stringsSchema,
  pendingIds: z.record(z.string(), stringsSchema),
  training: z.looseObject({}),
});

/** A replica after its migrations. */
export const replicaSchema = z.object({
  training: z.union([
    z.object({ profile: z.null(), race: z.null(), plan: z.null() }),
    z.object({
      profile: createEntitySchema(['id', 'restDay', 'longDay', 'equipment', 'updatedAt']),
      race: createEntitySchema(['id', 'distance', 'date']),
      plan: z.object({
        startDate: z.string(),
        version: z.int(),
        schedulePeriods: createListSchema(['startDate']),
        weeks: createListSchema(['index', 'startDate', 'endDate', 'sessions']).refine(
          (weeks) => weeks.length > 0,
        ),
      }),
    }),
  ]),
  settings: z.object({ dismissedNoticeIds: stringsSchema }),
  editedFields: stringsSchema,
  serverPlanVersion: z.int(),
  serverProfileUpdatedAt: z.string().nullable(),
  cursor: z.string().nullable(),
  lastSyncedAt: z.string().nullable(),
  needsRestore: z.boolean(),
});
