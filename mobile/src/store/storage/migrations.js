// Upgrades a replica that an earlier release stored. Each migration is a pure function, and its
// result is committed by the next manifest write, so an interrupted launch runs it again.
import { addMilliseconds } from '@tercet/engine';
import union from 'lodash/union.js';

// The fields that format 2 adds, with the values that format 1 implied.
const NO_CALENDAR = { maxMinutesByWeekday: null, poolWeekdays: null, maxWeeklyHours: null };
const FORMAT_2_PROFILE_FIELDS = {
  ...NO_CALENDAR,
  longestSwimM: null,
  longestRideMin: null,
  longestRunMin: null,
  distanceUnit: 'km',
  poolUnit: 'm',
};
const FORMAT_2_SCHEDULE_PERIOD_FIELDS = NO_CALENDAR;

function addBand(schedule) {
  return { ...schedule, equipment: { ...schedule.equipment, band: true } };
}

/** A replan of format 1 changed no profile field. An unsent one becomes an edit of the hours. */
function convertUnsentReplan(replica) {
  const { profile, plan } = replica.training;
  const replannedWeek = plan.weeks.findLast(({ startingHours }) => startingHours);
  const weeks = plan.weeks.map((week) =>
    week === replannedWeek ? { ...week, risenHours: 0 } : week,
  );
  const profileChanges = {
    currentWeeklyHours: replannedWeek.startingHours,
    updatedAt: addMilliseconds(profile.updatedAt, 1),
  };
  return {
    ...replica,
    training: {
      ...replica.training,
      profile: { ...profile, ...profileChanges },
      plan: { ...plan, weeks },
    },
    editedFields: union(replica.editedFields, ['profile.currentWeeklyHours']),
  };
}

function migrateToFormat2(replica) {
  const { profile, plan } = replica.training;
  if (!plan) return replica;
  const schedulePeriods = plan.schedulePeriods.map((period) => ({
    ...FORMAT_2_SCHEDULE_PERIOD_FIELDS,
    ...addBand(period),
  }));
  const training = {
    ...replica.training,
    profile: { ...FORMAT_2_PROFILE_FIELDS, ...addBand(profile) },
    plan: { ...plan, schedulePeriods },
  };
  // Format 1 also listed commands, as `plan.<commandName>`.
  const editedFields = replica.editedFields.map((field) =>
    field.startsWith('plan.') ? 'plan.statedHours' : field,
  );
  const migratedReplica = { ...replica, training, editedFields };
  const hasUnsentReplan = replica.editedFields.includes('plan.acceptReplan');
  return hasUnsentReplan ? convertUnsentReplan(migratedReplica) : migratedReplica;
}

// The migration at index N reads formatVersion N + 1. Never edit one that has been released.
const MIGRATIONS = [migrateToFormat2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns replica, which was stored in formatVersion, in FORMAT_VERSION. */
export function migrateReplica(replica, formatVersion) {
  return MIGRATIONS.slice(formatVersion - 1).reduce((result, migrate) => migrate(result), replica);
}
