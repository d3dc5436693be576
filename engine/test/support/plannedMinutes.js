import { getPlannedMin } from '../../src/logs/sportDurations.js';
import { getTemplate } from '../../src/workouts/catalog.js';

/** Returns getPlannedMin of each sport, such as `{ bike: 100, run: 20 }`. */
export function getPlannedMinBySport(prescription) {
  const { sport } = getTemplate(prescription.templateId, prescription.sport);
  const sports = sport === 'brick' ? ['bike', 'run'] : [sport];
  return Object.fromEntries(
    sports.map((legSport) => [legSport, getPlannedMin(prescription, sport, legSport)]),
  );
}
