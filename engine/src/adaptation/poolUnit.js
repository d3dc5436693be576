// Shows a built Week in the athlete's pool. Loads and hard minutes stay those of a metre pool,
// so that poolUnit changes no limit and no adaptation.
import { convertSetTextToYards } from '../units/yards.js';
import { getYardWorkout } from '../workouts/workoutCache.js';

// The swim test's title names its distances, and a reason can quote that title.
function convertTexts(session) {
  const reasons = session.reasons.map((reason) => ({
    ...reason,
    text: convertSetTextToYards(reason.text),
  }));
  return { ...session, title: convertSetTextToYards(session.title), reasons };
}

function convertSession(session) {
  if (session.sport !== 'swim') return convertTexts(session);
  const { steps, distanceM, poolUnit } = getYardWorkout(session.prescription);
  return { ...convertTexts(session), steps, distanceM, poolUnit };
}

function isYardLog(log) {
  return log.snapshot?.poolUnit === 'yd';
}

/** Returns week with its swims in poolUnit. A logged session keeps the unit of its snapshot. */
export function applyPoolUnit(week, weekLogs, { poolUnit }) {
  if (poolUnit !== 'yd' && !weekLogs.some(isYardLog)) return week;
  const isInYards = ({ log }) => (log ? isYardLog(log) : poolUnit === 'yd');
  return {
    ...week,
    sessions: week.sessions.map((session) =>
      isInYards(session) ? convertSession(session) : session,
    ),
    removedSessions:
      poolUnit === 'yd' ? week.removedSessions.map(convertTexts) : week.removedSessions,
  };
}
