// Fills the time between the warm-up and the cool-down of a swim, ride or run.
import { MAX_EASY_ZONE } from '../load.js';
import { roundDown } from './durations.js';
import { fitMainBlock } from './mainBlock.js';
import { appendSet, appendStepList } from './stepList.js';

const BRICK_LEG_COUNT = 2;
const LEAD_INCREMENT_SEC = 300;
const TEMPO_LEAD_SHARE = 0.5;

/** Easy time below this is added to the cool-down, and gets no step of its own. */
export const MIN_FILLER_SEC = 180;

// Easy time beyond this goes to the long filler, if there is one, which needs fewer repetitions.
const MAX_FILLER_SEC = 900;

/** Tells whether a prescription rules out every hard step. */
export function isEasyOnly({ maxZone, easyLegs }) {
  return maxZone === MAX_EASY_ZONE || easyLegs?.length === BRICK_LEG_COUNT;
}

// Returns the duration of the tempo units that come nearest to extraHardMin within maxSec.
function getTempoSec({ tempoSet }, prescription, maxSec) {
  if (!tempoSet || isEasyOnly(prescription)) return 0;
  const { durationSec, hardSec } = tempoSet;
  const requestedSec = Math.round((prescription.extraHardMin * 60) / hardSec) * durationSec;
  return Math.min(requestedSec, roundDown(Math.max(0, maxSec), durationSec));
}

/**
 * Appends easy lead time, the main sets, any extra tempo and easy filler, within the mainSec of a
 * session of durationSec. Returns the seconds left over, or null when no unit of the main sets fits.
 */
export function appendMainSteps(workout, template, prescription, durationSec, mainSec) {
  const { mainBlock, fillers } = template;
  const { extraHardMin } = prescription;
  let easySec = mainSec;
  let size;
  if (mainBlock) {
    // Extra tempo may displace easy sets, but never hard ones.
    const reservedSec =
      extraHardMin && !template.isHard ? getTempoSec(fillers, prescription, mainSec) : 0;
    const { level, fullDurationMin } = prescription;
    const fullDurationSec = fullDurationMin
      ? durationSec * (fullDurationMin / prescription.durationMin)
      : durationSec;
    size = fitMainBlock(mainBlock, level, mainSec - reservedSec, durationSec, fullDurationSec);
    if (!size) return null;
    easySec -= size.durationSec;
  }
  const tempoSec = extraHardMin ? getTempoSec(fillers, prescription, easySec) : 0;
  easySec -= tempoSec;

  const leadShare = tempoSec ? Math.max(fillers.leadShare, TEMPO_LEAD_SHARE) : fillers.leadShare;
  if (leadShare) {
    const shareSec = roundDown(Math.floor(easySec * leadShare), LEAD_INCREMENT_SEC);
    const leadSec = fillers.maxLeadSec ? Math.min(shareSec, fillers.maxLeadSec) : shareSec;
    if (leadSec) easySec -= appendSet(workout, fillers.leadSet, leadSec);
  }
  if (size) appendStepList(workout, size);
  if (tempoSec) appendSet(workout, fillers.tempoSet, tempoSec);

  const { longFiller } = fillers;
  if (longFiller) easySec -= appendSet(workout, longFiller, easySec - MAX_FILLER_SEC);
  if (easySec >= MIN_FILLER_SEC) easySec -= appendSet(workout, fillers.filler, easySec);
  return easySec;
}
