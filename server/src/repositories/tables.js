// The fields that each table stores. A new field of an engine schema needs an entry here and a
// migration that adds its column.
import { EQUIPMENT_NAMES, TRIATHLON_SPORTS } from '@tercet/engine';

import { defineTable } from './defineTable.js';

function nestFields(parentField, fields) {
  return fields.map((field) => `${parentField}.${field}`);
}

const SCHEDULE_FIELDS = [
  'sessionsPerWeek',
  'restDay',
  'longDay',
  'limiter',
  ...nestFields('equipment', EQUIPMENT_NAMES),
];
const RECORD_FIELDS = ['id', 'updatedAt', 'deletedAt'];
const MEASUREMENT_FIELDS = ['distanceM', 'avgHr', 'avgPowerW'];
const THRESHOLD_ENTRY_FIELDS = TRIATHLON_SPORTS.flatMap((sport) =>
  nestFields(`thresholdEntries.${sport}`, ['date', 'enteredAt']),
);

export const PROFILE_TABLE = defineTable('profiles', {
  fields: ['id', ...SCHEDULE_FIELDS, ...THRESHOLD_ENTRY_FIELDS, 'createdAt', 'updatedAt'],
  nullableFields: [
    'currentWeeklyHours',
    'runThresholdSecPerKm',
    'ftpW',
    'cssSecPer100m',
    'thresholdHr',
  ],
});

export const RACE_TABLE = defineTable('races', {
  fields: ['id', 'distance', 'updatedAt'],
  nullableFields: ['customSwimM', 'customBikeKm', 'customRunKm', 'date'],
});

export const PLAN_TABLE = defineTable('plans', {
  fields: ['id', 'raceId', 'startDate', 'version', 'preparationStartIndex'],
});

export const SCHEDULE_PERIOD_TABLE = defineTable('schedule_periods', {
  fields: ['position', 'startDate', ...SCHEDULE_FIELDS],
});

export const WEEK_TABLE = defineTable('weeks', {
  fields: [
    'index',
    'phase',
    'startDate',
    'endDate',
    'plannedLoad',
    'startingHours',
    ...nestFields('race', ['distance', 'swimM', 'bikeKm', 'runKm']),
  ],
});

export const SESSION_TABLE = defineTable('sessions', {
  fields: [
    'weekIndex',
    'position',
    'id',
    'date',
    'sport',
    'isLong',
    'replacedTemplateId',
    'templateId',
    'durationMin',
    'level',
    'swimPaceSec',
    'raceSwimM',
    'hasStrengthBlock',
  ],
});

/** The table of each record collection, by collection name. */
export const RECORD_TABLES = {
  logs: defineTable('logs', {
    fields: [
      ...RECORD_FIELDS,
      'date',
      'sport',
      'snapshot',
      ...MEASUREMENT_FIELDS,
      'feel',
      'rough',
      ...nestFields('testResult', ['swim400Sec', 'swim200Sec', 'avgPowerW', 'avgPaceSecPerKm']),
      'calibratedAt',
      'sportThreshold',
      'thresholdHr',
      'source',
      'sourceActivityId',
    ],
    nullableFields: ['sessionId', 'actualDurationMin'],
  }),
  activities: defineTable('activities', {
    fields: [
      ...RECORD_FIELDS,
      'source',
      'sourceId',
      'sport',
      'localDate',
      'start',
      'durationSec',
      'movingDurationSec',
      ...MEASUREMENT_FIELDS,
      'matchedSessionId',
      'unplannedLogId',
      'isUnlinked',
      'isRemovedByDisconnect',
    ],
  }),
  injuries: defineTable('injuries', {
    fields: [...RECORD_FIELDS, 'sport', 'severity', 'note', 'startDate', 'resolvedDate'],
  }),
  adjustments: defineTable('adjustments', {
    fields: [
      ...RECORD_FIELDS,
      'type',
      'groupId',
      'sessionId',
      'date',
      'startDate',
      'endDate',
      'equipment',
      'trimMin',
      'cause',
      'maxMinutes',
      'createdAt',
    ],
  }),
  proposals: defineTable('proposals', {
    fields: [...RECORD_FIELDS, 'requestText', 'actions', 'state', 'date', 'createdAt'],
  }),
};
