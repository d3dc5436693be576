// Display text for the result of getEditEffect.
import { formatDuration, formatShortDate } from '@tercet/engine';

import { formatWeekdayDate } from '../../utils/format.js';
import { GOAL_LABELS } from '../../utils/labels.js';

const ADJUSTMENT_LABELS = {
  skip: 'skipped',
  move: 'moved here',
  easier: 'made easier',
  harder: 'made harder',
  shorter: 'shortened',
  trim: 'shortened',
  openWater: 'in open water',
};

function formatWeekPosition({ index, weekCount }) {
  return `Week ${index} of ${weekCount}`;
}

export function describeNumbering({ before, after }) {
  const [previousText, text] = [before, after].map(formatWeekPosition);
  return text === previousText ? `You stay in ${text}.` : `${previousText} becomes ${text}.`;
}

export function describeFirstChange(date, today) {
  if (!date) return 'Your planned sessions stay as they are.';
  const dateText = date <= today ? 'today' : formatWeekdayDate(date);
  return `Sessions change from ${dateText}. Past days and your logs stay as they are.`;
}

/** Returns the `metrics` of a MetricGrid: the hours of next week and of the peak. */
export function listHourMetrics({ before, after }) {
  if (after.nextWeekMin === null) return [];
  const labels = {
    nextWeekMin: after.isNextWeekEasy ? 'Next week (easy)' : 'Next week',
    peakMin: 'Peak',
  };
  return Object.entries(labels).map(([field, label]) => {
    const previousText =
      before[field] === null ? undefined : `was ${formatDuration(before[field])}`;
    return {
      label,
      text: formatDuration(after[field]),
      detail: after[field] === before[field] ? 'no change' : previousText,
    };
  });
}

/** A later race or a fitness goal may have been meant to follow replacedRace. */
export function describeReplacedRace({ replacedRace: { distance, date }, race }) {
  const text = `This replaces your ${GOAL_LABELS[distance]} race on ${formatWeekdayDate(date)}.`;
  if (race.date !== null && race.date <= date) return text;
  return `${text} Still doing that one? Cancel, and set your next goal on race day to keep its taper and recovery.`;
}

export function describeLostSession({ date, title, durationMin }) {
  return `${formatShortDate(date)}: ${title}, ${formatDuration(durationMin)}`;
}

export function describeLostAdjustment({ type, session: { date, title } }) {
  return `${formatShortDate(date)}: ${title}, ${ADJUSTMENT_LABELS[type] ?? 'changed'}`;
}
