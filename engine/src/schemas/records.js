// Schemas of the dated records that are applied over the baseline.
import * as z from 'zod';

import {
  ACTIVITY_SPORTS,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  dateSchema,
  EQUIPMENT_NAMES,
  idSchema,
  INJURY_SEVERITIES,
  instantSchema,
  LIMITS,
  MAX_NOTE_LENGTH,
  MAX_REQUEST_TEXT_LENGTH,
  SESSION_SPORTS,
  TIME_OFF_CAUSES,
  TRIATHLON_SPORTS,
  zoneSchema,
} from './fields.js';
import { exerciseSwapSchema, prescriptionSchema } from './prescription.js';

const MAX_ACTIVITY_DURATION_SEC = 7 * 24 * 3600;
const MAX_PROPOSAL_ACTION_COUNT = 100;
const MAX_TITLE_PREFIX_LENGTH = 40;
const MAX_REASON_LENGTH = 300;

export const MAX_SNAPSHOT_REASON_COUNT = 20;

const recordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.optional(),
});

const measurementFields = {
  distanceM: createNumberSchema(LIMITS.distanceM).optional(),
  avgHr: createIntegerSchema(LIMITS.avgHr).optional(),
  avgPowerW: createIntegerSchema(LIMITS.avgPowerW).optional(),
};

const swimTimeSchema = z.int().min(1).max(3600);

// The pool in which a swim was done. Absent means 'm'.
const loggedPoolUnitSchema = z.literal('yd').optional();

/** The result of a swim, bike or run threshold test. */
const testResultSchema = z.union([
  z.object({
    swim400Sec: swimTimeSchema,
    swim200Sec: swimTimeSchema,
    poolUnit: loggedPoolUnitSchema,
  }),
  z.object({ avgPowerW: createIntegerSchema(LIMITS.avgPowerW) }),
  z.object({ avgPaceSecPerKm: createNumberSchema(LIMITS.runThresholdSecPerKm) }),
]);

const reasonSchema = z.object({ code: idSchema, text: createTextSchema(MAX_REASON_LENGTH) });

const snapshotSchema = prescriptionSchema.extend({
  zone: zoneSchema,
  isLong: z.boolean(),
  poolUnit: loggedPoolUnitSchema,
  // Where an indoor ride took place, such as "Trainer".
  titlePrefix: createTextSchema(MAX_TITLE_PREFIX_LENGTH).optional(),
  // Why the session differed from the baseline.
  reasons: z.array(reasonSchema).max(MAX_SNAPSHOT_REASON_COUNT).optional(),
  // Bricks only: the run leg's threshold. The log's sportThreshold is the ride's.
  runThresholdSecPerKm: createNumberSchema(LIMITS.runThresholdSecPerKm).optional(),
});

export const logSchema = recordSchema.extend({
  // Null in an unplanned log.
  sessionId: idSchema.nullable(),
  date: dateSchema,
  sport: z.enum(SESSION_SPORTS),
  // With date and sport, the session as it was shown when it was logged.
  snapshot: snapshotSchema.optional(),
  // Null unless the athlete typed it. A linked activity then gives the duration; without one, a
  // manual log of a session has the snapshot's.
  actualDurationMin: createIntegerSchema(LIMITS.actualDurationMin).nullable(),
  ...measurementFields,
  feel: createIntegerSchema(LIMITS.feel).optional(),
  rough: z.boolean(),
  testResult: testResultSchema.optional(),
  // When the test result or the zone 4 rating was entered. Other edits leave it unchanged.
  calibratedAt: instantSchema.optional(),
  // The thresholds when the log was created, so that later changes leave its load as it was.
  // sportThreshold is the CSS, FTP or threshold pace, according to sport.
  sportThreshold: z.number().min(1).max(1000).optional(),
  thresholdHr: createIntegerSchema(LIMITS.thresholdHr).optional(),
  source: z.enum(['manual', 'health', 'strava']),
  // Only ever the id of a Strava activity.
  sourceActivityId: idSchema.startsWith('strava:').optional(),
});

const activityDurationSchema = z.int().min(1).max(MAX_ACTIVITY_DURATION_SEC);

/** An erased activity keeps no start, duration or measurement. */
export const activitySchema = recordSchema
  .extend({
    source: z.enum(['health', 'strava']),
    sourceId: idSchema,
    sport: z.enum(ACTIVITY_SPORTS),
    localDate: dateSchema,
    start: instantSchema.optional(),
    durationSec: activityDurationSchema.optional(),
    movingDurationSec: activityDurationSchema.optional(),
    ...measurementFields,
    // A generic or interval workout. Its sport is strength, and it counts only when it is matched.
    isGeneric: z.literal(true).optional(),
    // Its source has shortened it since an earlier read, so it replaces its longer duplicates.
    isCropped: z.literal(true).optional(),
    matchedSessionId: idSchema.optional(),
    // Set instead of matchedSessionId when the activity belongs to an unplanned log.
    unplannedLogId: idSchema.optional(),
    // The athlete removed a match, so the activity is not matched again.
    isUnlinked: z.literal(true).optional(),
    // The athlete chose the session, so a closer activity does not take it.
    isManuallyLinked: z.literal(true).optional(),
    // The causes of an erasure. The athlete did not set deletedAt, so a later read can restore it.
    isRemovedByDisconnect: z.literal(true).optional(),
    isDeletedAtSource: z.literal(true).optional(),
  })
  .refine((activity) => activity.deletedAt || (activity.start && activity.durationSec), {
    path: ['start'],
    error: 'start and durationSec are required unless deletedAt is set',
  });

export const injurySchema = recordSchema.extend({
  sport: z.enum(TRIATHLON_SPORTS),
  severity: z.enum(INJURY_SEVERITIES),
  note: createTextSchema(MAX_NOTE_LENGTH),
  startDate: dateSchema,
  resolvedDate: dateSchema.optional(),
});

const baseAdjustmentSchema = recordSchema.extend({
  createdAt: instantSchema,
  // Adjustments that are undone together: a swap's moves, a proposal's changes or a trip's outages.
  groupId: idSchema.optional(),
});
const sessionAdjustmentSchema = baseAdjustmentSchema.extend({ sessionId: idSchema });
const periodAdjustmentSchema = baseAdjustmentSchema.extend({
  startDate: dateSchema,
  endDate: dateSchema,
});

const adjustmentSchema = z.discriminatedUnion('type', [
  sessionAdjustmentSchema.extend({
    type: z.enum(['skip', 'easier', 'harder', 'openWater']),
  }),
  sessionAdjustmentSchema.extend({
    type: z.literal('shorter'),
    // Absent means 75% of the duration.
    maxMinutes: createIntegerSchema(LIMITS.dayLimitMin).optional(),
  }),
  sessionAdjustmentSchema.extend({ type: z.literal('move'), date: dateSchema }),
  // Easy minutes removed to offset the load of the `harder` adjustment in the same group.
  sessionAdjustmentSchema.extend({ type: z.literal('trim'), trimMin: z.int().min(1).max(600) }),
  // Applies to whichever sessions fall on date.
  baseAdjustmentSchema.extend({
    type: z.literal('dayLimit'),
    date: dateSchema,
    maxMinutes: createIntegerSchema(LIMITS.dayLimitMin),
  }),
  // Syncs `rough` of a log that is local-only.
  baseAdjustmentSchema.extend({ type: z.literal('roughDay'), date: dateSchema }),
  periodAdjustmentSchema.extend({
    type: z.literal('timeOff'),
    // Absent means 'break'.
    cause: z.enum(TIME_OFF_CAUSES).optional(),
  }),
  periodAdjustmentSchema.extend({
    type: z.literal('equipmentOutage'),
    equipment: z.enum(EQUIPMENT_NAMES),
  }),
  // Dryland sessions in the period are open-water swims.
  periodAdjustmentSchema.extend({ type: z.literal('openWaterPeriod') }),
  // Applies to sessions from date on, until a later swap of the same movementId.
  baseAdjustmentSchema.extend({
    type: z.literal('exerciseSwap'),
    date: dateSchema,
    ...exerciseSwapSchema.shape,
  }),
]);

const actionValueSchema = z.union([z.number(), createTextSchema(MAX_NOTE_LENGTH), z.null()]);
const proposalActionSchema = z.object({
  sessionId: idSchema,
  field: z.enum(['date', 'sport', 'title', 'durationMin', 'zone', 'hardMin', 'status']),
  from: actionValueSchema,
  to: actionValueSchema,
});

export const proposalSchema = recordSchema.extend({
  requestText: createTextSchema(MAX_REQUEST_TEXT_LENGTH),
  actions: z.array(proposalActionSchema).max(MAX_PROPOSAL_ACTION_COUNT),
  state: z.enum(['pending', 'applied', 'cancelled', 'undone']),
  // The local date of the request. A pending proposal expires when this date ends.
  date: dateSchema,
  createdAt: instantSchema,
});

/** The schema of each collection, by collection name. */
export const RECORD_SCHEMAS = {
  logs: logSchema,
  activities: activitySchema,
  injuries: injurySchema,
  adjustments: adjustmentSchema,
  proposals: proposalSchema,
};
