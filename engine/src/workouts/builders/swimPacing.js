// Swims are written as distances. This module times them for one swimmer's CSS.
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { createSet, listBlockSizes } from './sets.js';

export const DEFAULT_CSS_SEC = 120;
const BEGINNER_CSS_SEC = 150;

/** Seconds per 100 m added to CSS, by zone. Each also lies within the race efforts of its zone. */
const PACE_OFFSETS_SEC = { 1: 20, 2: 10, 3: 5, 4: 0, 5: -6 };
const DRILL_TIME_FACTOR = 1.25;

const MAX_WARM_UP_SEC = 400;
const MAX_COOL_DOWN_SEC = 160;

const SET_FIELDS = ['leadSet', 'tempoSet', 'longFiller', 'filler', 'leftoverSet'];

/** Returns the seconds that a step's distance takes in its zone. */
export function calculateSwimSec({ distanceM, targetZone, isDrill }, cssSec) {
  const swimSec = (distanceM / 100) * (cssSec + PACE_OFFSETS_SEC[targetZone]);
  return Math.round(isDrill ? swimSec * DRILL_TIME_FACTOR : swimSec);
}

function paceStep(step, cssSec) {
  if (step.steps) return { ...step, steps: step.steps.map((inner) => paceStep(inner, cssSec)) };
  return step.distanceM ? { ...step, durationSec: calculateSwimSec(step, cssSec) } : step;
}

function paceSet({ label, steps, groupSize }, cssSec) {
  return createSet(
    label,
    steps.map((step) => paceStep(step, cssSec)),
    groupSize,
  );
}

function replaceSets(template, sets) {
  return { ...template, sets, mainSizes: listBlockSizes(sets, template.unitOrder) };
}

// Faster swimmers cover more distance in the warm-up and the cool-down.
function paceTemplate(template, cssSec) {
  const easyPaceSec = cssSec + PACE_OFFSETS_SEC[1];
  const warmUpM =
    template.audience === 'beginner' ? 100 : Math.floor(MAX_WARM_UP_SEC / easyPaceSec) * 100;
  const coolDownM = easyPaceSec > MAX_COOL_DOWN_SEC ? 50 : 100;
  const easySwim = { label: 'Warm-up', targetZone: 1, distanceM: warmUpM };
  // A template for learners has its own timed warm-up and cool-down.
  const isTimed = template.coolDown.durationSec > 0;
  const { warmUp, coolDown } = template;
  const pacedTemplate = {
    ...template,
    warmUp: isTimed ? warmUp : paceSet({ steps: [easySwim, ...warmUp.steps] }, cssSec),
    coolDown: isTimed ? coolDown : paceStep({ ...coolDown, distanceM: coolDownM }, cssSec),
  };
  for (const field of SET_FIELDS) pacedTemplate[field] &&= paceSet(template[field], cssSec);
  return replaceSets(
    pacedTemplate,
    template.sets.map((set) => paceSet(set, cssSec)),
  );
}

// A plan builds each template many times at the same CSS.
const getTemplatesByCss = memoizeByIdentity(() => ({}));

/** Returns template with a warm-up, a cool-down and a duration on every step. */
export function getPacedTemplate(template, prescription, maxDistanceM = Infinity) {
  const { swimPaceSec, raceSwimM, continuousSwimM, level } = prescription;
  const cssSec =
    swimPaceSec ?? (template.audience === 'beginner' ? BEGINNER_CSS_SEC : DEFAULT_CSS_SEC);
  const pacedTemplate = (getTemplatesByCss(template)[cssSec] ??= paceTemplate(template, cssSec));
  const fixedM =
    template.purpose === 'raceDistance' ? raceSwimM : template.isContinuous && continuousSwimM;
  if (!fixedM) return pacedTemplate;

  const [raceSet] = template.sets;
  const exactM = fixedM * (template.distanceShares?.[level] ?? 1);
  const distanceM = Math.min(maxDistanceM, Math.ceil(exactM / 50) * 50);
  const raceStep = { ...raceSet.steps[0], distanceM };
  return replaceSets(pacedTemplate, [paceSet({ ...raceSet, steps: [raceStep] }, cssSec)]);
}
