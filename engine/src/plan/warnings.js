// The readiness of each leg of a race, and the warnings of a plan.
import max from 'lodash/max.js';

import { getSessionLongestM } from '../rules/continuousSwim.js';
import { floorToStep, MAX_DURATIONS_MIN } from '../rules/durations.js';
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { calculateSwimSec, DEFAULT_CSS_SEC } from '../workouts/builders/swimPacing.js';
import { getTemplate } from '../workouts/catalog.js';
import { MAX_EASY_ZONE } from '../workouts/load.js';
import { getSubstitution } from '../workouts/substitution.js';
import { getGoal } from './outline/goal.js';
import { findScheduleLimit, listScheduleWarnings } from './scheduleWarnings.js';

const LEG_SESSION_SPORTS = { swim: ['swim'], bike: ['bike', 'brick'], run: ['run'] };

// The share of the race's swim that an athlete who starts from a shorter one must reach without
// stopping.
const REQUIRED_CONTINUOUS_SHARE = 0.8;

/** Returns the durationMin that prepares sport's leg, and the longest that any plan gives it. */
function getLegDurations(sport, goal, { cssSecPer100m, equipment }) {
  if (sport === 'run') return { requiredMin: goal.requiredRunMin, maxMin: goal.maxRunMin };
  if (sport === 'swim') {
    const raceStep = { distanceM: goal.legs.swimM, targetZone: MAX_EASY_ZONE };
    const requiredMin = calculateSwimSec(raceStep, cssSecPer100m ?? DEFAULT_CSS_SEC) / 60;
    return { requiredMin, maxMin: MAX_DURATIONS_MIN.swim };
  }
  // An indoor ride at its maximum prepares any standard distance.
  const ride = getSubstitution('bike', equipment);
  const isCapped = ride.sport === 'bike' && goal.requiredRideMin <= goal.maxRideMin;
  const requiredMin = Math.min(goal.requiredRideMin, isCapped ? ride.maxDurationMin : Infinity);
  return { requiredMin, maxMin: goal.maxRideMin };
}

function canTrain(sport, equipment) {
  if (sport === 'swim') return equipment.pool || equipment.openWater;
  return getSubstitution(sport, equipment).sport === sport;
}

function getContinuousSwimM(session) {
  const prescription = session.prescription ?? session;
  return prescription.templateId ? getSessionLongestM(prescription) : 0;
}

/**
 * Returns the latest startingSwimM. Without one, it is 0 for a plan whose first week has a beginner's
 * swim, or has none of the swims that came later; otherwise undefined.
 */
function findStartingSwimM({ weeks }, swims) {
  const statedM = weeks.findLast((week) => week.startingSwimM !== undefined)?.startingSwimM;
  const firstSwims = weeks[0].sessions.filter(({ sport }) => sport === 'swim');
  const isForBeginner = ({ templateId }) => getTemplate(templateId, 'swim').audience === 'beginner';
  const isNewSwimmer = firstSwims.length > 0 ? firstSwims.some(isForBeginner) : swims.length > 0;
  return statedM ?? (isNewSwimmer ? 0 : undefined);
}

/** Returns `{ longestM, requiredM }` when swims do not take the starting distance to the race's. */
function findContinuousShortfall({ plan }, swims, { legs }) {
  const statedM = findStartingSwimM(plan, swims);
  if (statedM === undefined) return undefined;
  const longestM = max([statedM, ...swims.map(getContinuousSwimM)]);
  const isReached = longestM >= REQUIRED_CONTINUOUS_SHARE * legs.swimM;
  return isReached ? undefined : { longestM, requiredM: legs.swimM };
}

function getLeg(sport, state, sessions) {
  const goal = getGoal(state.race);
  const legSessions = sessions.filter((other) => LEG_SESSION_SPORTS[sport].includes(other.sport));
  const durations = getLegDurations(sport, goal, state.profile);
  const requiredMin = floorToStep(durations.requiredMin);
  const longestMin = max(legSessions.map((session) => session.durationMin)) ?? 0;
  const leg = { sport, longestMin, requiredMin };
  if (!canTrain(sport, state.profile.equipment)) {
    return { ...leg, warning: { type: 'untrainedLeg', sport } };
  }
  const shortfall =
    sport === 'swim' ? findContinuousShortfall(state, legSessions, goal) : undefined;
  if (longestMin >= requiredMin && !shortfall) return { ...leg, warning: null };
  const cause =
    requiredMin > durations.maxMin ? 'distance' : (findScheduleLimit(state, leg) ?? 'time');
  return { ...leg, warning: { type: 'tooShort', ...leg, ...shortfall, cause } };
}

/**
 * Returns `{ sport, longestMin, requiredMin, warning }` for each leg of the race that ends the
 * plan, or [] without one. weeks are baseline or adapted; those of the current preparation count.
 */
export function getLegReadiness(state, weeks) {
  const { plan } = state;
  if (!plan.weeks.at(-1).race) return [];
  const firstIndex = Math.min(plan.preparationStartIndex, plan.weeks.length);
  const sessions = weeks
    .filter(({ index }) => index >= firstIndex)
    .flatMap((week) => week.sessions);
  return TRIATHLON_SPORTS.map((sport) => getLeg(sport, state, sessions));
}

/**
 * Returns the warnings of the legs in weeks, then those of the baseline's schedule. A difference in
 * the starting hours is reported until its week ends before today.
 */
export function listPlanWarnings(state, weeks, today = state.plan.startDate) {
  const legWarnings = getLegReadiness(state, weeks).flatMap(({ warning }) => warning ?? []);
  return [...legWarnings, ...listScheduleWarnings(state, today)];
}
