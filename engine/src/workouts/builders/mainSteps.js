// Fills the time between the warm-up and the cool-down of a swim, ride or run.
import { roundDown } from './durations.js';
import { fitBlock } from './sets.js';
import { appendFiller, appendSets } from './stepList.js';

const MAX_LEVEL = 9;
const LIGHTENED_UNIT_SHARE = 0.6;
const LEAD_INCREMENT_SEC = 300;
const TEMPO_LEAD_SHARE = 0.5;

/** Easy time below this is added to the cool-down, and gets no step of its own. */
export const MIN_FILLER_SEC = 180;

// Easy time beyond this goes to the long filler, if there is one, which needs fewer repetitions.
const MAX_FILLER_SEC = 900;

/** The greatest share of a session in zones 3 to 5, by level. */
const MAX_HARD_SHARES = [0.18, 0.28, 0.295, 0.31, 0.325, 0.34, 0.355, 0.37, 0.385, 0.4];

function getUnitCount({ baseUnitCount, unitOrder }, level) {
  if (level === 0) return Math.ceil(baseUnitCount * LIGHTENED_UNIT_SHARE);
  const addedCount = unitOrder.length - baseUnitCount;
  return baseUnitCount + Math.round((addedCount * (level - 1)) / (MAX_LEVEL - 1));
}

// At any level, the first unit may take the share of the highest level.
function getMaxHardSec({ purpose, sets, maxSetShare }, level, durationSec) {
  if (purpose === 'test' || maxSetShare < 1) return Infinity;
  const firstHardSec = Math.min(sets[0].hardSec, MAX_HARD_SHARES[MAX_LEVEL] * durationSec);
  return Math.max(firstHardSec, MAX_HARD_SHARES[level] * durationSec);
}

/** Returns the size of the main sets that level allows within availableSec. */
export function fitMainSets(template, availableSec, { level, durationSec, hardShareFactor = 1 }) {
  return fitBlock(
    template.mainSizes,
    getUnitCount(template, level),
    Math.min(availableSec, template.maxSetShare * durationSec),
    template.isHard ? getMaxHardSec(template, level, durationSec * hardShareFactor) : 0,
  );
}

// Returns the duration of the tempo units that come nearest to extraHardMin within maxSec.
function getTempoSec({ durationSec, hardSec }, extraHardMin, maxSec) {
  const requestedSec = Math.round((extraHardMin * 60) / hardSec) * durationSec;
  return Math.min(requestedSec, roundDown(Math.max(0, maxSec), durationSec));
}

// Appends filler within easySec, and returns the seconds left over.
function appendEasySteps(stepList, { longFiller, filler }, easySec) {
  const fillerSec = longFiller
    ? easySec - appendFiller(stepList, longFiller, easySec - MAX_FILLER_SEC)
    : easySec;
  return fillerSec < MIN_FILLER_SEC
    ? fillerSec
    : fillerSec - appendFiller(stepList, filler, fillerSec);
}

/**
 * Appends easy lead time, the main sets, any extra tempo and easy filler, within availableSec.
 * Returns the seconds left over, or null when not one unit of the main sets fits.
 */
export function appendMainSteps(stepList, template, availableSec, options) {
  const { sets, tempoSet } = template;
  const { extraHardMin } = options;
  if (sets.length === 0 && template.leadShare === 0 && !extraHardMin) {
    return appendEasySteps(stepList, template, availableSec);
  }

  // Extra tempo may displace easy sets, but never hard ones.
  const reservedSec =
    extraHardMin && !template.isHard ? getTempoSec(tempoSet, extraHardMin, availableSec) : 0;
  const main = fitMainSets(template, availableSec - reservedSec, options);
  if (sets.length > 0 && main.durationSec === 0) return null;

  let easySec = availableSec - main.durationSec;
  const tempoSec = extraHardMin ? getTempoSec(tempoSet, extraHardMin, easySec) : 0;
  easySec -= tempoSec;
  const leadShare = Math.max(template.leadShare, tempoSec > 0 ? TEMPO_LEAD_SHARE : 0);
  const leadSec = Math.min(template.maxLeadSec, roundDown(easySec * leadShare, LEAD_INCREMENT_SEC));
  easySec -= appendFiller(stepList, template.leadSet, leadSec);
  appendSets(stepList, sets, main);
  if (tempoSec > 0) appendFiller(stepList, tempoSet, tempoSec);
  return appendEasySteps(stepList, template, easySec);
}
