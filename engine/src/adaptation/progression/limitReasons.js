// The reasons that the athlete sees for a progression limit.
import maxBy from 'lodash/maxBy.js';

import { getEpochDay } from '../../dates.js';
import { hasHealthData } from '../../logs/history.js';
import { createDurationReason, describeMinutes } from '../drafts.js';
import { listEntriesFrom } from './entries.js';
import { measureRecentLengths } from './sportHistory.js';

const SESSION_NOUNS = { swim: 'swim', bike: 'ride', run: 'run' };
const ACTIVITY_NOUNS = { swim: 'swimming', bike: 'riding', run: 'running' };

const RETURN_TEXTS = {
  illness: () => 'back after illness',
  injury: (sport) => `back after your ${sport} niggle`,
  break: (sport) => `back after a break from ${ACTIVITY_NOUNS[sport]}`,
  new: (sport) => `of ${ACTIVITY_NOUNS[sport]}`,
};

/** Returns a text such as "Week 2 back after illness". */
export function describeReturnWeek(sport, { weekNumber, cause }) {
  return `Week ${weekNumber} ${RETURN_TEXTS[cause](sport)}`;
}

/** Returns `{ cause, syncedCause? }`. syncedCause leaves out a duration from the health store. */
function describeLongestEntry(history, day) {
  const noun = SESSION_NOUNS[history.sport];
  const generalCause = `your ${noun}s grow step by step from what you have logged`;
  const entries = listEntriesFrom(history.entries, day.minLengthEpochDay);
  const { longestMin } = measureRecentLengths(history, day);
  const { origin, epochDay } = entries.findLast((entry) => entry.durationMin === longestMin) ?? {};
  if (origin === 'plan' && epochDay >= getEpochDay(day.today)) {
    return { cause: `your longest ${noun} by then is ${longestMin} min` };
  }
  if (origin !== 'log') return { cause: generalCause };

  const entry = maxBy(entries.reverse(), 'actualMin');
  const cause = entry.wasTooHard
    ? `your longest ${noun} in the last month, ${entry.actualMin} min, took a lot out of you`
    : `your longest ${noun} in the last month is ${entry.actualMin} min`;
  return { cause, syncedCause: hasHealthData(entry.log, entry.activities) && generalCause };
}

/** Returns the reason of a limit that turns fromMin into toMin, of a session or a brick's leg. */
export function createLimitReason(limit, { day, fromMin, toMin, isLeg }) {
  const { history, isEasyOnly, returnWeek, recoveryDay } = limit;
  const { sport } = history;
  const legText = isLeg ? `${SESSION_NOUNS[sport]} ` : '';
  if (toMin === fromMin && !isEasyOnly) {
    const text = `A step easier than planned: it builds on the ${SESSION_NOUNS[sport]}s you have finished`;
    return { code: 'levelLimit', text };
  }
  if (recoveryDay || returnWeek) {
    const heading = recoveryDay?.text ?? describeReturnWeek(sport, returnWeek);
    const minutesText = describeMinutes(fromMin, toMin, isEasyOnly);
    return { code: recoveryDay?.code ?? 'return', text: `${heading}: ${legText}${minutesText}` };
  }
  const scaledCause = `your longest ${SESSION_NOUNS[sport]}s are shorter than planned, so this one is too`;
  const { cause, syncedCause } =
    limit.durationMin < limit.maxMin ? { cause: scaledCause } : describeLongestEntry(history, day);
  const change = { code: 'lengthLimit', cause, syncedCause, legSport: isLeg && sport };
  return createDurationReason(fromMin, toMin, change);
}
