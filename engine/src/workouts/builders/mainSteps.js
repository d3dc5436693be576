// Fills the time between the warm-up and the cool-down of a swim, ride or run.
import { appendSet, fitRepetitions, roundDown } from './sets.js';

const MAX_LEVEL = 9;
const LIGHTENED_REPETITION_SHARE = 0.6;
const LEAD_INCREMENT_SEC = 300;

/** The greatest share of a session in zones 3 to 5, by level. */
const MAX_HARD_SHARES = [0.18, 0.28, 0.295, 0.31, 0.325, 0.34, 0.355, 0.37, 0.385, 0.4];

function getRepetitionCount({ baseRepetitionCount, repetitionOrder }, level) {
  if (level === 0) return Math.ceil(baseRepetitionCount * LIGHTENED_REPETITION_SHARE);
  const addedCount = repetitionOrder.length - baseRepetitionCount;
  return baseRepetitionCount + Math.round((addedCount * (level - 1)) / (MAX_LEVEL - 1));
}

// At any level, the first repetition may take the share of the highest level.
function getMaxHardSec({ purpose }, sets, level, durationSec) {
  if (purpose === 'test' || sets.length === 0) return Infinity;
  const firstHardSec = Math.min(sets[0].hardSec, MAX_HARD_SHARES[MAX_LEVEL] * durationSec);
  return Math.max(firstHardSec, MAX_HARD_SHARES[level] * durationSec);
}

function countTempoRepetitions(tempoSet, extraHardMin, maxSec) {
  if (!extraHardMin) return 0;
  const requestedCount = Math.round((extraHardMin * 60) / tempoSet.hardSec);
  return Math.min(requestedCount, Math.floor(maxSec / tempoSet.durationSec));
}

/** Appends the repetitions of set that fit in maxSec, and returns their duration. */
export function appendFiller(steps, set, maxSec) {
  const durationSec = roundDown(maxSec, set.durationSec);
  appendSet(steps, set, durationSec / set.durationSec);
  return durationSec;
}

/**
 * Appends easy lead time, the main sets, any extra tempo and easy filler, within availableSec.
 * Returns the seconds left over, or null when not one repetition of the main sets fits.
 */
export function appendMainSteps(steps, template, parts, options) {
  const { sets, leadSet, tempoSet, filler } = parts;
  const { level, extraHardMin, durationSec, availableSec } = options;
  if (availableSec < 0) return null;

  // Extra tempo may displace easy sets, but never hard ones.
  const reservedCount = template.isHard
    ? 0
    : countTempoRepetitions(tempoSet, extraHardMin, availableSec);
  const main = fitRepetitions(sets, template.repetitionOrder, {
    repetitionCount: getRepetitionCount(template, level),
    maxSec: availableSec - reservedCount * tempoSet.durationSec,
    maxHardSec: getMaxHardSec(template, sets, level, durationSec),
  });
  if (sets.length > 0 && main.durationSec === 0) return null;

  let easySec = availableSec - main.durationSec;
  const tempoCount = countTempoRepetitions(tempoSet, extraHardMin, easySec);
  easySec -= tempoCount * tempoSet.durationSec;
  const leadSec = roundDown(easySec * template.leadShare, LEAD_INCREMENT_SEC);
  easySec -= appendFiller(steps, leadSet, leadSec);
  sets.forEach((set, setIndex) => appendSet(steps, set, main.repeatCounts[setIndex]));
  appendSet(steps, tempoSet, tempoCount);
  return easySec - appendFiller(steps, filler, easySec);
}
