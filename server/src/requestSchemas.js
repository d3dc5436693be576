// Schemas of request bodies and query strings, built on the engine's entity schemas.
import { randomUUID } from 'node:crypto';

import {
  emailSchema,
  idSchema,
  instantSchema,
  isLocalOnlyRecord,
  planSchema,
  profileSchema,
  raceSchema,
  RECORD_SCHEMAS,
  signInCodeSchema,
} from '@tercet/engine';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';

import { HttpError } from './errors.js';

const MAX_BATCH_SIZE = 200;
const MAX_PAGE_SIZE = 1000;
const MAX_OAUTH_PARAMETER_LENGTH = 500;
const INSTANT_FIELD_PATTERN = /At$|^start$/;

/** Returns input as parsed by schema, or throws a 400 that names the first invalid field. */
export function parseRequest(schema, input, parentPath = []) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = [...parentPath, ...issue.path].join('.') || 'body';
  throw new HttpError(400, 'invalidInput', `${field} is invalid (${issue.message})`, { field });
}

function convertToUtc(instant) {
  return new Date(instant).toISOString();
}

function normalizeInstants(entity) {
  return cloneDeepWith(entity, (value, field) =>
    INSTANT_FIELD_PATTERN.test(field) ? convertToUtc(value) : undefined,
  );
}

// Instants are stored in UTC, where they compare as strings. The second pass refuses an instant
// that its offset moves out of the supported years.
function withUtcInstants(entitySchema) {
  return entitySchema.transform(normalizeInstants).pipe(entitySchema);
}

/**
 * Returns value with each array cut after its first invalid item. zod collects every issue, which
 * takes gigabytes for a large body of nothing but invalid items.
 */
function truncateInvalidArrays(schema, value) {
  if (schema.validate(value)) return value;
  if (schema instanceof z.ZodOptional) return truncateInvalidArrays(schema.unwrap(), value);
  if (schema instanceof z.ZodObject && isPlainObject(value)) {
    return mapValues(schema.shape, (fieldSchema, field) =>
      truncateInvalidArrays(fieldSchema, value[field]),
    );
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const invalidIndex = value.findIndex((item) => !schema.element.validate(item));
    if (invalidIndex !== -1) return value.slice(0, invalidIndex + 1);
  }
  return value;
}

function checkPlanKeys(plan, refinement) {
  const sessionIds = new Set();
  plan.weeks.forEach((week, weekOffset) => {
    const addIssue = (path, message) =>
      refinement.addIssue({ code: 'custom', path: ['weeks', weekOffset, ...path], message });

    if (week.index !== weekOffset + 1) addIssue(['index'], `expected ${weekOffset + 1}`);
    week.sessions.forEach(({ id }, sessionIndex) => {
      if (sessionIds.has(id)) addIssue(['sessions', sessionIndex, 'id'], `duplicate id ${id}`);
      sessionIds.add(id);
    });
  });
}

const integerParameterSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const oauthParameterSchema = z.string().max(MAX_OAUTH_PARAMETER_LENGTH);

export const codeRequestBodySchema = z.object({ email: emailSchema });

export const verificationBodySchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const revisionQuerySchema = z.object({
  revisionId: idSchema.default(() => randomUUID()),
  replacesRevisionId: idSchema.optional(),
  isRestore: z.stringbool().optional(),
});

export const profileBodySchema = withUtcInstants(profileSchema);

export const planBodySchema = z.object({
  race: withUtcInstants(raceSchema),
  plan: z.preprocess(
    (plan) => truncateInvalidArrays(planSchema, plan),
    planSchema.superRefine(checkPlanKeys),
  ),
  profile: profileBodySchema.optional(),
});

const batchBodySchema = z.object({ records: z.array(z.unknown()).min(1).max(MAX_BATCH_SIZE) });

const SYNCED_RECORD_SCHEMAS = mapValues(RECORD_SCHEMAS, (recordSchema, collectionName) =>
  withUtcInstants(recordSchema).refine((record) => !isLocalOnlyRecord(collectionName, record), {
    path: ['source'],
    error: 'a health-store record must not leave the phone',
  }),
);

/** Returns the records of a batch, or throws a 400 at the first invalid one. */
export function parseBatch(collectionName, body) {
  const { records } = parseRequest(batchBodySchema, body);
  const schema = SYNCED_RECORD_SCHEMAS[collectionName];
  return records.map((record, index) => parseRequest(schema, record, ['records', index]));
}

export const changesQuerySchema = z.object({
  revisionId: idSchema.optional(),
  cursor: integerParameterSchema.default(0),
  limit: integerParameterSchema.pipe(z.int().min(1).max(MAX_PAGE_SIZE)).default(MAX_PAGE_SIZE),
});

export const stravaConnectionBodySchema = z.object({
  code: oauthParameterSchema,
  scope: oauthParameterSchema,
  state: oauthParameterSchema,
});

export const stravaCallbackQuerySchema = stravaConnectionBodySchema
  .extend({ error: oauthParameterSchema })
  .partial();

export const stravaActivitiesQuerySchema = z.object({ since: instantSchema });
