// The volume, long sessions and taper that each goal asks for.
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

import { clampNumber } from '../../clampNumber.js';
import { omitAbsentFields } from '../../records.js';
import { LIMITS, TRIATHLON_SPORTS } from '../../schemas/fields.js';
import {
  getNearestGoal,
  getPacingGoal,
  RACE_GOALS,
  STANDARD_RACE_LEGS,
} from '../../workouts/goals.js';

/** The share of swim, bike and run minutes that a week aims at. */
export const SPORT_SHARES = { swim: 0.2, bike: 0.48, run: 0.32 };

const LEG_FIELDS = { swim: 'swimM', bike: 'bikeKm', run: 'runKm' };

// Volume peaks at addedHours above the start, at most maxHours. A plan whose longest ride or run
// stays below the required minutes is too short for its distance. With isLongCourse, volume comes
// before intensity.
const GOAL_TARGETS = {
  defaultHours: { fitness: 3, sprint: 3, olympic: 4, half: 5, full: 7 },
  addedHours: { fitness: 2.5, sprint: 3, olympic: 3.5, half: 5.5, full: 7.5 },
  maxHours: { fitness: 12, sprint: 12, olympic: 14, half: 17, full: 20 },
  maxRideMin: { fitness: 120, sprint: 120, olympic: 150, half: 210, full: 330 },
  maxRunMin: { fitness: 75, sprint: 75, olympic: 90, half: 120, full: 165 },
  requiredRideMin: { fitness: 0, sprint: 45, olympic: 80, half: 150, full: 240 },
  requiredRunMin: { fitness: 0, sprint: 25, olympic: 50, half: 85, full: 120 },
  longSwimMin: { fitness: 30, sprint: 30, olympic: 45, half: 60, full: 90 },
  peakLongRideShare: { fitness: 0.26, sprint: 0.26, olympic: 0.29, half: 0.32, full: 0.38 },
  isLongCourse: { fitness: false, sprint: false, olympic: false, half: true, full: true },
  taperWeekCount: { fitness: 0, sprint: 1, olympic: 1, half: 2, full: 2 },
  postRaceWeekCount: { fitness: 0, sprint: 1, olympic: 1, half: 2, full: 3 },
};

const STANDARD_GOALS = mapValues(GOAL_TARGETS.defaultHours, (_, name) => ({
  name,
  legs: STANDARD_RACE_LEGS[name],
  ...mapValues(GOAL_TARGETS, (values) => values[name]),
}));

/**
 * Interpolates a target between the two standard distances around the length of sport's leg. Past
 * the full distance the target stays at that distance's, unless isExtrapolated.
 */
function interpolateTarget(targetName, legs, sport, { isExtrapolated = false } = {}) {
  const legLength = legs[LEG_FIELDS[sport]];
  const points = RACE_GOALS.map((distance) => ({
    legLength: STANDARD_RACE_LEGS[distance][LEG_FIELDS[sport]],
    value: GOAL_TARGETS[targetName][distance],
  }));
  const shorterCount = points.filter((point) => point.legLength < legLength).length;
  const [lower, upper] = points.slice(clampNumber(shorterCount, 1, points.length - 1) - 1);
  const fraction = (legLength - lower.legLength) / (upper.legLength - lower.legLength);
  return (
    lower.value +
    clampNumber(fraction, 0, isExtrapolated ? Infinity : 1) * (upper.value - lower.value)
  );
}

function interpolateHours(targetName, legs) {
  const hours = sumBy(
    TRIATHLON_SPORTS,
    (sport) => SPORT_SHARES[sport] * interpolateTarget(targetName, legs, sport),
  );
  return Math.round(hours * 2) / 2;
}

function getCustomGoal(legs) {
  const pacedSports = [...TRIATHLON_SPORTS, 'brick'];
  return {
    ...STANDARD_GOALS[getNearestGoal(legs)],
    legs,
    pacingGoals: Object.fromEntries(
      pacedSports.map((sport) => [sport, getPacingGoal(legs, sport)]),
    ),
    defaultHours: interpolateHours('defaultHours', legs),
    addedHours: interpolateHours('addedHours', legs),
    maxHours: interpolateHours('maxHours', legs),
    maxRideMin: interpolateTarget('maxRideMin', legs, 'bike'),
    maxRunMin: interpolateTarget('maxRunMin', legs, 'run'),
    requiredRideMin: interpolateTarget('requiredRideMin', legs, 'bike', { isExtrapolated: true }),
    requiredRunMin: interpolateTarget('requiredRunMin', legs, 'run', { isExtrapolated: true }),
    longSwimMin: interpolateTarget('longSwimMin', legs, 'swim'),
    peakLongRideShare: interpolateTarget('peakLongRideShare', legs, 'bike'),
  };
}

/** Returns the targets of a race, its `legs`, and the `name` of the nearest standard goal. */
export function getGoal({ distance, customSwimM, customBikeKm, customRunKm }) {
  if (distance !== 'custom') return STANDARD_GOALS[distance];
  return getCustomGoal({ swimM: customSwimM, bikeKm: customBikeKm, runKm: customRunKm });
}

/** Returns the weekly hours that a plan starts at when the athlete enters none. */
export function getDefaultWeeklyHours(race) {
  return getGoal(race).defaultHours;
}

export function getStartingHours({ profile, race }) {
  const hours = profile.currentWeeklyHours ?? getDefaultWeeklyHours(race);
  return Math.max(hours, LIMITS.startingHours.min);
}

/** Returns the WEEK_START_FIELDS that the profile states. */
export function getProfileStart({ profile, race }) {
  return omitAbsentFields({
    startingHours: getStartingHours({ profile, race }),
    startingSwimM: profile.longestSwimM,
    startingRideMin: profile.longestRideMin,
    startingRunMin: profile.longestRunMin,
  });
}
