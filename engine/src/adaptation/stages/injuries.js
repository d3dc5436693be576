// Stage: reduces, replaces or removes the sessions of an injured sport.
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';

import { findWeek } from '../../schedule/lookup.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { INJURY_SEVERITIES, TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { createEasyPrescription, splitBrick } from '../../workouts/replacements.js';
import { getSubstitution } from '../../workouts/substitution.js';
import {
  addReason,
  easeDraftBySport,
  MAX_SWIM_DURATION_MIN,
  removeDraft,
  setPrescription,
  updatePrescription,
} from '../drafts.js';
import { includesDate, listInjuryPeriods } from '../periods.js';

const MILD_INJURY_FACTOR = 0.7;
const BRICK_SPORTS = ['bike', 'run'];

/** Returns the sport whose injuries affect sessions of `sport`. */
export function getInjurySport(sport) {
  return sport === 'dryland' ? 'swim' : sport;
}

/** Returns the worst severity on date of each injured sport. */
function getSeverities(injuries, date) {
  const severities = {};
  for (const severity of INJURY_SEVERITIES) {
    for (const injury of injuries) {
      if (injury.severity === severity && includesDate(injury, date)) {
        severities[injury.sport] = severity;
      }
    }
  }
  return severities;
}

export function preventsTraining(severity) {
  return severity === 'moderate' || severity === 'severe';
}

function describeInjuries(sports) {
  return `your ${sports.join(' and ')} ${sports.length > 1 ? 'niggles' : 'niggle'}`;
}

/** Gives the session another prescription, with a reason that shows any shortfall in minutes. */
function changeSession(draft, prescription, { change, sports, isLong = false }) {
  const plannedMin = draft.prescription.durationMin;
  const shortfallMin = plannedMin - prescription.durationMin;
  const shortfall =
    shortfallMin > 0 ? `, ${shortfallMin} min short of the planned ${plannedMin}` : '';
  const text = `${change} because of ${describeInjuries(sports)}${shortfall}`;
  return addReason({ ...setPrescription(draft, prescription), isLong }, 'injury', text);
}

/** Returns an easy ride, swim or dryland session in a sport with no injury, or null. */
function createReplacement(draft, durationMin, severities, plan) {
  const ride = getSubstitution('bike', draft.equipment);
  if (!severities.bike && ride.sport === 'bike') {
    return createEasyPrescription('bike', Math.min(durationMin, ride.maxDurationMin));
  }
  if (severities.swim) return null;
  const swim = getSubstitution('swim', draft.equipment);
  const swimMin = Math.min(durationMin, swim.maxDurationMin, MAX_SWIM_DURATION_MIN);
  const plannedSwim = findWeek(plan, draft.date).sessions.find(({ swimPaceSec }) => swimPaceSec);
  return createEasyPrescription(swim.sport, swimMin, { swimPaceSec: plannedSwim?.swimPaceSec });
}

/** `parts` lists `{ sport, durationMin }`: the session, or both legs of a brick. */
function replaceSession(draft, parts, severities, plan) {
  const sports = parts.map((part) => part.sport);
  const cause = describeInjuries(sports);
  const moderateParts = parts.filter((part) => severities[part.sport] === 'moderate');
  if (moderateParts.length === 0) {
    return removeDraft(draft, 'injury', `Removed because of ${cause}: please see a clinician`);
  }
  const replacedMin = sumBy(moderateParts, 'durationMin');
  const replacement = createReplacement(draft, replacedMin, severities, plan);
  if (!replacement) {
    return removeDraft(draft, 'injury', `Rest because of ${cause}: no other sport can replace it`);
  }
  const change = `Replaces ${getWorkout(draft.prescription).title}`;
  return changeSession(draft, replacement, { change, sports });
}

function avoidBrickLegs(draft, severities, plan) {
  const sports = BRICK_SPORTS.filter((sport) => preventsTraining(severities[sport]));
  if (sports.length === 0) return draft;
  const legs = splitBrick(draft.prescription);
  if (sports.length === BRICK_SPORTS.length) {
    const parts = sports.map((sport) => ({ sport, durationMin: legs[sport].durationMin }));
    return replaceSession(draft, parts, severities, plan);
  }
  if (sports.includes('bike'))
    return changeSession(draft, legs.run, { change: 'Run only', sports });

  const isRunReplaced = severities.run === 'moderate' && !severities.bike;
  const { durationMin } = isRunReplaced ? draft.prescription : legs.bike;
  const ride = { ...legs.bike, durationMin };
  return changeSession(draft, ride, { change: 'Ride only', sports, isLong: draft.isLong });
}

/** Takes every moderately or severely injured sport out of the session. */
function avoidInjuredSports(draft, severities, plan) {
  if (draft.sport === 'brick') return avoidBrickLegs(draft, severities, plan);
  const sport = getInjurySport(draft.sport);
  if (!preventsTraining(severities[sport])) return draft;
  const parts = [{ sport, durationMin: draft.prescription.durationMin }];
  return replaceSession(draft, parts, severities, plan);
}

function easeMildInjuries(draft, severities) {
  return easeDraftBySport(draft, (sessionSport) => {
    const sport = getInjurySport(sessionSport);
    if (severities[sport] !== 'mild') return undefined;
    const cause = describeInjuries([sport]);
    return { code: 'injury', cause, factor: MILD_INJURY_FACTOR, isEasyOnly: true };
  });
}

function dropExercises(draft, severities) {
  if (draft.sport !== 'strength' && !draft.prescription.hasStrengthBlock) return draft;
  const injuredSports = TRIATHLON_SPORTS.filter((sport) => severities[sport]);
  const reducedDraft = updatePrescription(draft, { injuredSports });
  const { steps } = getWorkout(reducedDraft.prescription);
  if (isEqual(steps, getWorkout(draft.prescription).steps)) return draft;
  const text = `Leaves out exercises that load ${describeInjuries(injuredSports)}`;
  return addReason(reducedDraft, 'exercisesDropped', text);
}

export function applyInjuries(drafts, state, range) {
  const injuries = listInjuryPeriods(state, range);
  if (injuries.length === 0) return drafts;
  return drafts.map((draft) => {
    if (!injuries.some((injury) => includesDate(injury, draft.date))) return draft;
    const severities = getSeverities(injuries, draft.date);
    const safeDraft = avoidInjuredSports(draft, severities, state.plan);
    if (safeDraft.status === 'removed') return safeDraft;
    return dropExercises(easeMildInjuries(safeDraft, severities), severities);
  });
}
