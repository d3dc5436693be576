// Stage: after a long run injury, lets runs grow gradually from where the return ramp left them.
// The baseline's long run kept growing meanwhile, so returning to it at once would add a third.
import { DAYS_PER_WEEK } from '../../dates.js';
import { mapRemainingDrafts, shortenDraft } from '../drafts.js';
import { countPeriodDays, includesDate, listInjuryPeriods, mergePeriods } from '../periods.js';
import { prependDays } from '../ranges.js';
import { preventsTraining } from './injuries.js';
import { listBaselineDrafts } from './moves.js';
import { getReturnWeek, LONG_RAMP, MIN_LONG_ABSENCE_DAYS } from './returnRamp.js';

// Counted from the return, so the ramp's weeks are included.
const REBUILD_WEEK_COUNT = 12;
const MAX_GROWTH_SHARE = 0.1;
const MIN_GROWTH_MIN = 5;
const MIN_LIMIT_MIN = 30;
const LOOKBACK_DAYS = REBUILD_WEEK_COUNT * DAYS_PER_WEEK + MIN_LONG_ABSENCE_DAYS;

function getLongestBaselineRunMin(state, { startDate, endDate }) {
  const drafts = listBaselineDrafts(state, { fromDate: startDate, toDate: endDate });
  const runs = drafts.filter(({ sport }) => sport === 'run');
  return Math.max(0, ...runs.map((run) => run.prescription.durationMin));
}

function getNextLimitMin(longestMin) {
  const growthMin = Math.max(MIN_GROWTH_MIN, Math.floor(longestMin * MAX_GROWTH_SHARE));
  return Math.max(MIN_LIMIT_MIN, longestMin + growthMin);
}

/** Returns `{ startDate, endDate, limitMin }` for each week after the ramp that follows absence. */
function listRunLimits(state, absence) {
  const limits = [];
  let longestMin = 0;
  for (let weekIndex = 0; weekIndex < REBUILD_WEEK_COUNT; weekIndex += 1) {
    const week = getReturnWeek(absence, weekIndex);
    const plannedMin = getLongestBaselineRunMin(state, week);
    const easing = LONG_RAMP[weekIndex];
    const limitMin = easing ? Math.round(plannedMin * easing.factor) : getNextLimitMin(longestMin);
    if (!easing) limits.push({ ...week, limitMin });
    longestMin = Math.max(longestMin, Math.min(plannedMin, limitMin));
  }
  return limits;
}

export function applyRunRebuild(drafts, state, range) {
  const injuries = listInjuryPeriods(state, prependDays(range, LOOKBACK_DAYS)).filter(
    ({ sport, severity }) => sport === 'run' && preventsTraining(severity),
  );
  if (injuries.length === 0) return drafts;
  const limits = mergePeriods(injuries)
    .filter((absence) => countPeriodDays(absence) >= MIN_LONG_ABSENCE_DAYS)
    .flatMap((absence) => listRunLimits(state, absence));

  return mapRemainingDrafts(drafts, (draft) => {
    if (draft.sport !== 'run') return draft;
    const dateLimits = limits.filter((limit) => includesDate(limit, draft.date));
    const limitMin = Math.min(...dateLimits.map((limit) => limit.limitMin));
    if (draft.prescription.durationMin <= limitMin) return draft;
    const cause = 'your runs build up gradually after your niggle';
    return { ...shortenDraft(draft, limitMin, { code: 'runRebuild', cause }), status: 'eased' };
  });
}
