// Swims are written as distances. This module times them for one swimmer's CSS.
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { createMainBlock } from './mainBlock.js';
import { createEffortStep, createSet } from './sets.js';

export const DEFAULT_CSS_SEC = 120;
const BEGINNER_CSS_SEC = 150;

/** Seconds per 100 m added to CSS, by zone. Each also lies within the race efforts of its zone. */
const PACE_OFFSETS_SEC = { 1: 20, 2: 10, 3: 5, 4: 0, 5: -6 };
const DRILL_TIME_FACTOR = 1.25;

const MAX_WARM_UP_SEC = 400;
const MAX_COOL_DOWN_SEC = 160;

export const DISTANCE_INCREMENT_M = 50;

/** Returns the seconds that a step's distance takes in its zone. */
export function calculateSwimSec({ distanceM, targetZone, isDrill }, cssSec) {
  const swimSec = (distanceM / 100) * (cssSec + PACE_OFFSETS_SEC[targetZone]);
  return Math.round(isDrill ? swimSec * DRILL_TIME_FACTOR : swimSec);
}

function createSwimStep(effort, distanceM, cssSec) {
  const step = createEffortStep(effort, 0, distanceM);
  step.durationSec = calculateSwimSec(step, cssSec);
  return step;
}

function paceSteps(steps, cssSec) {
  return steps.map((step) => {
    if (step.steps) return { ...step, steps: paceSteps(step.steps, cssSec) };
    return step.distanceM ? createSwimStep(step, step.distanceM, cssSec) : step;
  });
}

function paceSet(set, cssSec) {
  return set && createSet(set.label, paceSteps(set.steps, cssSec), set.groupSize);
}

/** Returns a set of one step with distanceM instead of its own. */
function replaceDistance({ label, effort }, distanceM, cssSec) {
  return createSet(label, [createSwimStep(effort, distanceM, cssSec)]);
}

function paceFillers(fillers, cssSec) {
  return {
    leadShare: fillers.leadShare,
    maxLeadSec: fillers.maxLeadSec,
    leadSet: paceSet(fillers.leadSet, cssSec),
    tempoSet: paceSet(fillers.tempoSet, cssSec),
    longFiller: paceSet(fillers.longFiller, cssSec),
    filler: paceSet(fillers.filler, cssSec),
    leftoverSet: paceSet(fillers.leftoverSet, cssSec),
  };
}

// Faster swimmers cover more distance in the warm-up and the cool-down.
function paceTemplate({ audience, isHard, warmUp, mainBlock, fillers, coolDown }, cssSec) {
  const easyPaceSec = cssSec + PACE_OFFSETS_SEC[1];
  const warmUpM = audience === 'beginner' ? 100 : Math.floor(MAX_WARM_UP_SEC / easyPaceSec) * 100;
  const coolDownM = easyPaceSec > MAX_COOL_DOWN_SEC ? 50 : 100;
  const easySwim = { label: 'Warm-up', targetZone: 1, distanceM: warmUpM };
  // A template for learners has its own timed warm-up and cool-down.
  const isTimed = coolDown.durationSec > 0;
  return {
    cssSec,
    isHard,
    warmUp: isTimed ? warmUp : paceSet({ steps: [easySwim, ...warmUp.steps] }, cssSec),
    mainBlock:
      mainBlock &&
      createMainBlock(
        mainBlock.sets.map((set) => paceSet(set, cssSec)),
        mainBlock,
      ),
    fillers: paceFillers(fillers, cssSec),
    coolDown: isTimed ? coolDown : replaceDistance(coolDown, coolDownM, cssSec),
  };
}

// A plan builds each template many times at the same CSS.
const getTemplatesByCss = memoizeByIdentity(() => ({}));

/** Returns the sets of template, with a warm-up, a cool-down and a duration on every step. */
export function getPacedTemplate(template, { swimPaceSec }) {
  const cssSec =
    swimPaceSec ?? (template.audience === 'beginner' ? BEGINNER_CSS_SEC : DEFAULT_CSS_SEC);
  return (getTemplatesByCss(template)[cssSec] ??= paceTemplate(template, cssSec));
}

/** Returns the distance that prescription gives the one main step of template, or else 0. */
export function getFixedDistanceM(template, prescription) {
  const fixedM = template.distanceField && prescription[template.distanceField];
  if (!fixedM) return 0;
  const exactM = fixedM * (template.distanceShares?.[prescription.level] ?? 1);
  return Math.ceil(exactM / DISTANCE_INCREMENT_M) * DISTANCE_INCREMENT_M;
}

/** Returns the seconds that the one main step of a paced template takes over distanceM. */
export function calculateMainStepSec({ mainBlock, cssSec }, distanceM) {
  return createSwimStep(mainBlock.sets[0].effort, distanceM, cssSec).durationSec;
}

/** Returns a copy of pacedTemplate whose one main step has distanceM. */
export function replaceMainDistance(pacedTemplate, distanceM) {
  const { mainBlock, cssSec } = pacedTemplate;
  const mainSet = replaceDistance(mainBlock.sets[0], distanceM, cssSec);
  return { ...pacedTemplate, mainBlock: createMainBlock([mainSet], mainBlock) };
}
