// The templates that an athlete's ability decides: run-walk, swim lessons and non-stop swims.
import { getSessionLongestM } from '../../rules/continuousSwim.js';
import { getStrengthBlockMin } from '../../workouts/builders/durations.js';
import { getTemplate, listTemplates } from '../../workouts/catalog.js';
import { getRunWalkTemplateId } from '../../workouts/templates/runWalkLadder.js';
import { getWorkout } from '../../workouts/workoutCache.js';

// Every swim template outside the lessons has a step of at least this distance.
const MIN_ORDINARY_STEP_M = 100;

const UNBROKEN_TEMPLATE_IDS = { run: 'run-walk-unbroken', brick: 'brick-easy' };

// By purpose: the templates to try, in order, for a swim with too long a step.
const SHORTER_STEP_TEMPLATE_IDS = {
  openWater: ['swim-open-water-sighting', 'swim-open-water-first'],
  other: ['swim-aerobic-ladder', 'swim-short-repeats'],
};

/** Returns the templateId of a non-stop swim for an athlete with swimAbility. */
export function getContinuousTemplateId(purpose, { isBeginner, longestM }) {
  const suffix = isBeginner ? '-short' : '';
  if (purpose === 'openWater') return `swim-open-water-non-stop${suffix}`;
  return longestM < MIN_ORDINARY_STEP_M ? 'swim-non-stop-first' : `swim-non-stop${suffix}`;
}

function findSwimTemplateId({ purpose, continuousSwimM }, swimAbility) {
  if (continuousSwimM) return getContinuousTemplateId(purpose, swimAbility);
  if (swimAbility.longestM >= MIN_ORDINARY_STEP_M) return undefined;
  return listTemplates('swim', 'learnToSwim').at(swimAbility.lessonIndex ?? -1).id;
}

/**
 * A run with no room for an interval and a walk is shorter than that interval, so it is unbroken.
 */
function getRunWalkOrEasyTemplateId(slot, intervalMin) {
  const sport = slot.isBrick ? 'brick' : 'run';
  const templateId = getRunWalkTemplateId(sport, intervalMin);
  const runMin = slot.durationMin - getStrengthBlockMin(slot, sport);
  const { steps } = getWorkout({ templateId, durationMin: runMin, level: 1 });
  return steps.some((step) => step.repeatCount) ? templateId : UNBROKEN_TEMPLATE_IDS[sport];
}

/**
 * Returns the templateId that abilities give slot, or undefined when any of its purpose will do.
 */
export function findLadderTemplateId(slot, abilities) {
  if (slot.sport === 'swim') return findSwimTemplateId(slot, abilities.swim);
  const intervalMin = (slot.sport === 'run' || slot.isBrick) && abilities.run.intervalMin;
  return intervalMin ? getRunWalkOrEasyTemplateId(slot, intervalMin) : undefined;
}

/**
 * Returns a swim session, with another template when one of its steps passes maxContinuousM, or
 * passes both longestM and the race's swim.
 */
export function limitSwimSteps(session, { abilities, goal }) {
  const { longestM, maxContinuousM } = abilities.swim;
  if (maxContinuousM === Infinity || session.continuousSwimM || session.raceSwimM) return session;
  const limitM = Math.min(maxContinuousM, Math.max(longestM, goal.legs?.swimM ?? Infinity));
  const isWithinLimit = (swim) => getSessionLongestM(swim) <= limitM;
  if (isWithinLimit(session)) return session;
  const { purpose } = getTemplate(session.templateId);
  const templateIds = SHORTER_STEP_TEMPLATE_IDS[purpose] ?? SHORTER_STEP_TEMPLATE_IDS.other;
  const swims = templateIds.map((templateId) => ({ ...session, templateId }));
  return swims.find(isWithinLimit) ?? swims.at(-1);
}
