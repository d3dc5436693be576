// Decides whether a session can hold a threshold test that has moved.
import { addDays } from '../dates.js';
import { isTestLog } from '../logs/history.js';
import { createDayRange, sliceByRange, widenRange } from '../ranges.js';
import { listRecordsInRange } from '../records.js';
import { findAdjacentHardDate } from '../rules/intensity.js';
import { findWeek, listBaselineSessions } from '../schedule/lookup.js';
import { isRideOrRun } from '../schedule/placementConflict.js';
import { getTemplate } from '../workouts/catalog.js';
import { getMinDurationMin } from '../workouts/minDuration.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { isTest, isUnfinished } from './drafts.js';
import { getMaxExtensionMin } from './maxExtension.js';

export const TEST_TEMPLATE_IDS = { swim: 'swim-test', bike: 'bike-test', run: 'run-test' };

const NEUTRAL_REASON_CODES = ['move', 'return', 'levelLimit', 'swimTest'];

/** A session takes no test when fatigue, an injury or the athlete changed it, other than by a move. */
function isUnchangedHardSession({ status, reasons, adjustments, prescription }) {
  const isUneased =
    status === 'planned' || reasons.every(({ code }) => NEUTRAL_REASON_CODES.includes(code));
  if (!isUneased || adjustments.some(({ type }) => type !== 'move')) return false;
  const isOpenWater = getTemplate(prescription.templateId).equipment.includes('openWater');
  return !isOpenWater && !isTest(prescription) && getWorkout(prescription).hardMin > 0;
}

function getIntensityFields({ date, sport }, prescription) {
  return { date, sport, hardMin: getWorkout(prescription).hardMin };
}

function hasHardNeighbour(plan, draft, prescription) {
  if (!isRideOrRun(draft)) return false;
  const range = widenRange(createDayRange(draft.date), 1);
  const neighbours = listBaselineSessions(plan, range)
    .filter((session) => session.id !== draft.id && isRideOrRun(session))
    .map((session) => getIntensityFields(session, session));
  const test = getIntensityFields(draft, prescription);
  return Boolean(findAdjacentHardDate(draft.date, [...neighbours, test]));
}

/** A test may lengthen a session within the long day's session and the calendar. */
function canLengthen(draft, durationMin, { drafts, state, baselineWeek }) {
  const longDayMin = Math.max(
    ...baselineWeek.sessions.filter(isRideOrRun).map((session) => session.durationMin),
  );
  if (isRideOrRun(draft) && durationMin >= longDayMin) return false;
  const addedMin = durationMin - draft.prescription.durationMin;
  return addedMin <= getMaxExtensionMin(state, draft.date, drafts);
}

/** Returns the prescription of a test in the place of draft, or null when draft cannot hold one. */
export function createMovedTest(draft, drafts, state) {
  if (!isUnchangedHardSession(draft)) return null;
  const baselineWeek = findWeek(state.plan, draft.date);
  const { level, swimPaceSec, durationMin: plannedMin } = draft.prescription;
  const test = { templateId: TEST_TEMPLATE_IDS[draft.sport], level, swimPaceSec };
  const durationMin = Math.max(plannedMin, getMinDurationMin(test));
  const prescription = { ...test, durationMin };
  const isPossible =
    baselineWeek.phase !== 'taper' &&
    durationMin <= Math.min(draft.maxTestMin, getTemplate(test.templateId).maxDurationMin) &&
    (durationMin === plannedMin ||
      canLengthen(draft, durationMin, { drafts, state, baselineWeek })) &&
    !hasHardNeighbour(state.plan, draft, prescription);
  return isPossible ? prescription : null;
}

/** Tells whether draft is a threshold test that is still to be taken. */
export function isUpcomingTest(draft, today) {
  return (
    draft.date >= today && isUnfinished(draft) && Boolean(getWorkout(draft.prescription).testSport)
  );
}

/** Tells whether an earlier day of draft's week has a test that is logged or upcoming. */
export function followsAnotherTest({ date }, drafts, state, today) {
  const range = { fromDate: findWeek(state.plan, date).startDate, toDate: addDays(date, -1) };
  return (
    listRecordsInRange(state, 'logs', range).some(isTestLog) ||
    sliceByRange(drafts, range).some((draft) => isUpcomingTest(draft, today))
  );
}
