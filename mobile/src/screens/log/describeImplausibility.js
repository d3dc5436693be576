import { findImplausibility, formatDistance, formatDuration, isRecordedLog } from '@tercet/engine';

/**
 * Returns what to ask before the form's parsed fields are saved, or null. Metrics that equal those of
 * the resolved `log` are not questioned again.
 */
export function describeImplausibility(fields, { session, log }, units) {
  const { sport } = fields;
  const recordedLog = log && isRecordedLog(log) ? log : {};
  const durationMin = fields.actualDurationMin ?? recordedLog.actualDurationMin;
  const distanceM = fields.distanceM ?? recordedLog.distanceM;
  const isUnchanged =
    sport === log?.actualSport &&
    durationMin === log.actualDurationMin &&
    distanceM === log.distanceM;
  const plannedDurationMin = session?.durationMin;
  const implausibility = findImplausibility({ sport, durationMin, distanceM, plannedDurationMin });
  if (isUnchanged || !implausibility) return null;

  const durationText = formatDuration(durationMin);
  if (implausibility === 'tooLong') return `${durationText} is unusually long for this workout.`;
  const speedText = implausibility === 'tooSlow' ? 'slow' : 'fast';
  return `${formatDistance(distanceM, sport, units)} in ${durationText} is unusually ${speedText}.`;
}
