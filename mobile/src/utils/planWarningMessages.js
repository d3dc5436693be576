// The athlete's words for the results of the engine's getPlanWarnings.
import { formatDuration } from '@tercet/engine';

const UNTRAINED_LEG_MESSAGES = {
  swim: 'With no water to swim in, your swim leg is untrained. Dryland builds strength, but can’t make you safe in the water.',
  bike: 'With nothing to ride, your bike leg is untrained. Leg circuits build strength, but can’t replace riding.',
};

function formatNonBreakingDuration(durationMin) {
  return formatDuration(durationMin).replace(/ /g, '\u00A0');
}

export function getPlanWarningMessage(warning) {
  if (warning.type === 'untrainedLeg') return UNTRAINED_LEG_MESSAGES[warning.sport];
  const runText = `run will be ${formatNonBreakingDuration(warning.longestRunMin)}`;
  const longestText = warning.longestRideMin
    ? `ride will be ${formatNonBreakingDuration(warning.longestRideMin)} and your longest ${runText}`
    : runText;
  return `The time is too short to build up to this distance safely. Your longest ${longestText}. Consider a later or shorter race.`;
}
