// A beginner progresses in unbroken length: metres swum without stopping, or minutes run between two
// walks. The baseline raises it every week, so it needs a limit when sessions are not completed.
import max from 'lodash/max.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { getContinuousTemplateId } from '../../plan/week/ladderTemplates.js';
import { getMaxContinuousSwimM, getSessionLongestM } from '../../rules/continuousSwim.js';
import { roundDown } from '../../workouts/builders/durations.js';
import { DISTANCE_INCREMENT_M } from '../../workouts/builders/swimPacing.js';
import { getTemplate } from '../../workouts/catalog.js';
import { getRunWalkTemplateId, RUN_INTERVALS_MIN } from '../../workouts/templates/runWalkLadder.js';
import { hasEntryFrom, isForBeginner, LEVEL_DAY_COUNT, listEntriesFrom } from './entries.js';
import { listFollowedEntries } from './followedEntries.js';
import { listReturns } from './sportHistory.js';

const SWIM_TEST_M = 400;

/** Returns Infinity for a run with no walks. */
function getRunIntervalMin({ templateId }) {
  const template = getTemplate(templateId);
  const [runStep, walkStep] = (template.legs?.run ?? template).fillers?.filler.steps ?? [];
  return walkStep ? runStep.durationSec / 60 : Infinity;
}

/** A swim that may not go further than longestM is the easy swim of that ability. */
function getSwimFields(maxM, longestM, prescription) {
  const isOpenWater = getTemplate(prescription.templateId).equipment.includes('openWater');
  const ability = { isBeginner: longestM < BEGINNER_LIMITS.swim, longestM };
  const templateId = getContinuousTemplateId(isOpenWater ? 'openWater' : 'continuous', ability);
  return maxM > longestM
    ? { templateId, continuousSwimM: maxM }
    : { templateId: getTemplate(templateId).easyTemplateId };
}

const LADDERS = {
  swim: {
    getLength: getSessionLongestM,
    getNextLength: (distanceM) => roundDown(getMaxContinuousSwimM(distanceM), DISTANCE_INCREMENT_M),
    getFields: getSwimFields,
    testLength: SWIM_TEST_M,
    text: 'Shorter stretches than planned: they build on the swims you have finished',
  },
  run: {
    getLength: getRunIntervalMin,
    getNextLength: (intervalMin) =>
      RUN_INTERVALS_MIN.find((next) => next > intervalMin) ?? Infinity,
    getFields: (maxMin) => {
      const intervalMin = RUN_INTERVALS_MIN.findLast((candidateMin) => candidateMin <= maxMin);
      return { templateId: getRunWalkTemplateId('run', intervalMin) };
    },
    testLength: Infinity,
    text: 'More walks than planned: they build on the runs you have finished',
  },
};

/** By week: whether its preparation began from a beginner's startingSwimM. */
const listNewSwimmerFlags = memoizeByIdentity((weeks) => {
  let isNewSwimmer = false;
  return weeks.map(({ startingSwimM, race }) => {
    if (startingSwimM !== undefined) isNewSwimmer = startingSwimM < BEGINNER_LIMITS.swim;
    const isNewSwimmerWeek = isNewSwimmer;
    if (race) isNewSwimmer = false;
    return isNewSwimmerWeek;
  });
});

/** Tells whether an entry from minEpochDay on completed an unbroken length of at least minLength. */
function hasCompletedLength({ sport, entries }, minLength, minEpochDay) {
  const isAsLong = ({ prescription }) =>
    prescription && LADDERS[sport].getLength(prescription) >= minLength;
  return hasEntryFrom(entries, minEpochDay, isAsLong);
}

/** Within 30 days of a workout for beginners, a test needs an entry of its unbroken length. */
export function canCompleteTest(history, { minLengthEpochDay }) {
  const ladder = LADDERS[history.sport];
  const isRecentBeginner = ladder && history.beginnerEpochDay >= minLengthEpochDay;
  return !isRecentBeginner || hasCompletedLength(history, ladder.testLength, minLengthEpochDay);
}

/**
 * Returns `{ fields, text }` when prescription's unbroken length is more than one step a week above
 * the longest completed in history. `fields` are those of the workout that takes its place.
 * options.isGrowthPaused allows no step. The baseline's own rise is allowed, unless
 * options.isUnplanned says that adaptation chose the workout.
 */
export function findUnbrokenLimit(history, prescription, day, options = {}) {
  const minEpochDay = day.epochDay - LEVEL_DAY_COUNT;
  const isBeginner =
    history.beginnerEpochDay >= minEpochDay ||
    isForBeginner(prescription) ||
    (history.sport === 'swim' && listNewSwimmerFlags(day.plan.weeks)[day.baselineWeek.index - 1]);
  const ladder = isBeginner && LADDERS[history.sport];
  if (!ladder) return undefined;
  const length = ladder.getLength(prescription);
  if (hasCompletedLength(history, length, minEpochDay)) return undefined;

  const getLongest = (entries) =>
    max(entries.map((entry) => entry.prescription && ladder.getLength(entry.prescription)));
  const entries = [
    ...listReturns(history, day.epochDay).flatMap((sportReturn) => sportReturn.earlierEntries),
    ...listEntriesFrom(history.entries, minEpochDay),
  ];
  const longest = getLongest(entries);
  if (longest === undefined || length <= longest) return undefined;

  const isWeekOld = ({ epochDay }) => day.epochDay - epochDay >= DAYS_PER_WEEK;
  const lastWeekLongest = getLongest(entries.filter(isWeekOld));
  const canGrow = !options.isGrowthPaused && lastWeekLongest !== undefined;
  const maxLength = Math.max(longest, canGrow ? ladder.getNextLength(lastWeekLongest) : 0);
  if (length <= maxLength) return undefined;
  const isLonger = (entry) => ladder.getLength(entry.prescription) > longest;
  const isBehindBaseline = listFollowedEntries(history, LEVEL_DAY_COUNT, day).some(isLonger);
  if (!isBehindBaseline && !options.isUnplanned) return undefined;
  return { fields: ladder.getFields(maxLength, longest, prescription), text: ladder.text };
}
