// Builds the steps of a swim, which are prescribed by distance and timed from the swimmer's CSS.
import { appendFiller, appendMainSteps } from './mainSteps.js';
import { appendSet, createSet } from './sets.js';

const DEFAULT_CSS_SEC = 125;
const BEGINNER_CSS_SEC = 155;

/** Seconds per 100 m added to CSS, by zone. Each also lies within the race efforts of its zone. */
const PACE_OFFSETS_SEC = { 1: 20, 2: 10, 3: 5, 4: 0, 5: -5 };
const DRILL_TIME_FACTOR = 1.25;

const MAX_WARM_UP_SEC = 330;
const MAX_COOL_DOWN_SEC = 160;

const LEFTOVER_SET = {
  label: 'Any stroke',
  steps: [{ label: 'Any stroke', distanceM: 50, targetZone: 2, targetText: 'Relaxed' }],
};

/** Returns the seconds that a step's distance takes in its zone. */
export function calculateSwimSec({ distanceM, targetZone, isDrill }, cssSecPer100m) {
  const swimSec = (distanceM / 100) * (cssSecPer100m + PACE_OFFSETS_SEC[targetZone]);
  return Math.round(isDrill ? swimSec * DRILL_TIME_FACTOR : swimSec);
}

function createTimedSet({ label, steps }, cssSec) {
  const timedSteps = steps.map((step) =>
    step.distanceM ? { ...step, durationSec: calculateSwimSec(step, cssSec) } : step,
  );
  return createSet(label, timedSteps);
}

function createEasyStep(label, distanceM, cssSec) {
  const step = { label, durationSec: 0, targetZone: 1, distanceM };
  step.durationSec = calculateSwimSec(step, cssSec);
  return step;
}

// The steps that a swim has at any duration. Faster swimmers cover more distance in them.
function createFixedSteps(template, cssSec) {
  const easyPaceSec = cssSec + PACE_OFFSETS_SEC[1];
  const warmUpM =
    template.audience === 'beginner' ? 100 : Math.floor(MAX_WARM_UP_SEC / easyPaceSec) * 100;
  const warmUp = createEasyStep('Warm-up', warmUpM, cssSec);
  const coolDown = createEasyStep('Cool-down', easyPaceSec > MAX_COOL_DOWN_SEC ? 50 : 100, cssSec);
  const warmUpSteps = [warmUp];
  let fixedSec = warmUp.durationSec + coolDown.durationSec;
  if (template.warmUpSet) {
    const set = createTimedSet(template.warmUpSet, cssSec);
    appendSet(warmUpSteps, set, template.warmUpSet.repeatCount);
    fixedSec += set.durationSec * template.warmUpSet.repeatCount;
  }
  return { warmUpSteps, coolDown, fixedSec };
}

function createMainSets({ purpose, parts }, cssSec, raceSwimM) {
  if (purpose !== 'raceDistance' || !raceSwimM) {
    return parts.sets.map((set) => createTimedSet(set, cssSec));
  }
  const [{ label, steps }] = parts.sets;
  const distanceM = Math.ceil(raceSwimM / 50) * 50;
  return [createTimedSet({ label, steps: [{ ...steps[0], distanceM }] }, cssSec)];
}

function getCssSec(template, swimPaceSec) {
  return swimPaceSec ?? (template.audience === 'beginner' ? BEGINNER_CSS_SEC : DEFAULT_CSS_SEC);
}

/** Returns the seconds that hold the warm-up, one main repetition and the cool-down. */
export function calculateMinSwimSec(template, { swimPaceSec, raceSwimM }) {
  const cssSec = getCssSec(template, swimPaceSec);
  const [firstSet] = createMainSets(template, cssSec, raceSwimM);
  return createFixedSteps(template, cssSec).fixedSec + firstSet.durationSec;
}

/** Returns steps that last durationSec, or null when the template's main set does not fit. */
export function buildSwimSteps(template, options) {
  const { durationSec, level, extraHardMin } = options;
  const cssSec = getCssSec(template, options.swimPaceSec);
  const { warmUpSteps: steps, coolDown, fixedSec } = createFixedSteps(template, cssSec);
  const parts = {
    sets: createMainSets(template, cssSec, options.raceSwimM),
    leadSet: createTimedSet(template.parts.leadSet, cssSec),
    tempoSet: createTimedSet(template.parts.tempoSet, cssSec),
    filler: createTimedSet(template.parts.filler, cssSec),
  };
  const availableSec = durationSec - fixedSec;
  const mainOptions = { level, extraHardMin, durationSec, availableSec };
  const leftoverSec = appendMainSteps(steps, template, parts, mainOptions);
  if (leftoverSec === null) return null;

  // Zone 1 has no slowest pace, so the cool-down takes the time that is too short for 50 m.
  const leftoverSet = createTimedSet(LEFTOVER_SET, cssSec);
  coolDown.durationSec += leftoverSec - appendFiller(steps, leftoverSet, leftoverSec);
  steps.push(coolDown);
  return steps;
}
