// What the athlete should know about a race plan before relying on it.
import max from 'lodash/max.js';

import { getSubstitution } from '../workouts/substitution.js';
import { getGoal } from './outline/goal.js';
import { getLongDaySport } from './week/sessionMix.js';

function getLongestMin(sessions, sports) {
  const sportSessions = sessions.filter((session) => sports.includes(session.sport));
  return max(sportSessions.map((session) => session.durationMin)) ?? 0;
}

function listUntrainedSports(equipment) {
  return [
    ...(equipment.pool || equipment.openWater ? [] : ['swim']),
    ...(getLongDaySport(equipment) === 'bike' ? [] : ['bike']),
  ];
}

function listTooShortWarnings({ plan, race, profile: { equipment } }) {
  const goal = getGoal(race);
  const preparationWeeks = plan.weeks.slice(
    Math.min(plan.preparationStartIndex, plan.weeks.length) - 1,
  );
  const sessions = preparationWeeks.flatMap((week) => week.sessions);
  const longestRideMin = getLongestMin(sessions, ['bike', 'brick']);
  const longestRunMin = getLongestMin(sessions, ['run']);
  // More time would not lengthen a ride that the equipment limits.
  const maxRideMin =
    getLongDaySport(equipment) === 'bike' ? getSubstitution('bike', equipment).maxDurationMin : 0;
  const isTooShort =
    longestRideMin < Math.min(goal.requiredRideMin, maxRideMin) ||
    longestRunMin < goal.requiredRunMin;
  return isTooShort ? [{ type: 'tooShort', longestRideMin, longestRunMin }] : [];
}

/** Returns the warnings of a plan that ends with a race. Any other plan has none. */
export function getPlanWarnings(state) {
  if (!state.plan.weeks.at(-1).race) return [];
  const untrainedSports = listUntrainedSports(state.profile.equipment);
  return [
    ...listTooShortWarnings(state),
    ...untrainedSports.map((sport) => ({ type: 'untrainedLeg', sport })),
  ];
}
