import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';

export const STANDARD_RACE_LEGS = {
  sprint: { swimM: 750, bikeKm: 20, runKm: 5 },
  olympic: { swimM: 1500, bikeKm: 40, runKm: 10 },
  half: { swimM: 1900, bikeKm: 90, runKm: 21.1 },
  full: { swimM: 3800, bikeKm: 180, runKm: 42.2 },
};

/** Shortest first. */
export const RACE_GOALS = Object.keys(STANDARD_RACE_LEGS);

function getNearestGoalByLeg(raceLegs, legField) {
  return minBy(RACE_GOALS, (goal) =>
    Math.abs(STANDARD_RACE_LEGS[goal][legField] - raceLegs[legField]),
  );
}

/** Returns the standard distance whose bike leg is nearest that of raceLegs. */
export function getNearestGoal(raceLegs) {
  return getNearestGoalByLeg(raceLegs, 'bikeKm');
}

/**
 * Returns the standard distance whose effort suits one sport of a race with any legs. A run or
 * brick takes the longer of the goals nearest the run leg and the bike leg that precedes it.
 */
export function getPacingGoal(raceLegs, sport) {
  if (sport === 'swim') return getNearestGoalByLeg(raceLegs, 'swimM');
  const bikeGoal = getNearestGoal(raceLegs);
  if (sport === 'bike') return bikeGoal;
  const runGoal = getNearestGoalByLeg(raceLegs, 'runKm');
  return maxBy([bikeGoal, runGoal], (goal) => RACE_GOALS.indexOf(goal));
}
