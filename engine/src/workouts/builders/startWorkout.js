// A builder starts a workout with its warm-up, and then appends to it as a step list.
import { MAX_EASY_ZONE } from '../load.js';
import { createSet } from './sets.js';

/** Returns the fields with which a template's workouts start. The zone is that of an easy one. */
export function createEmptyWorkout({ sport, purpose, title, description }, zone) {
  const isSwim = sport === 'swim';
  return {
    sport,
    title,
    description,
    zone: Math.min(zone, MAX_EASY_ZONE),
    steps: null,
    load: 0,
    hardSec: 0,
    hardMin: 0,
    longestStepM: 0,
    distanceM: isSwim ? 0 : undefined,
    poolUnit: isSwim ? 'm' : undefined,
    testSport: purpose === 'test' ? sport : undefined,
  };
}

/** Returns a workout of template with the steps and totals of stepList, which stays unchanged. */
export function startWorkout(template, stepList) {
  const workout = { ...template.emptyWorkout };
  workout.steps = stepList.steps.slice();
  workout.load = stepList.load;
  workout.hardSec = stepList.hardSec;
  if (stepList.distanceM) {
    workout.distanceM = stepList.distanceM;
    workout.longestStepM = stepList.longestStepM;
  }
  return workout;
}

export function createOneStepWorkout(template, step) {
  return startWorkout(template, createSet(step.label, [step]));
}
