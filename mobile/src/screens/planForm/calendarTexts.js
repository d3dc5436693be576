// Display text for maxMinutesByWeekday and poolWeekdays.
import { formatDuration } from '@tercet/engine';
import uniq from 'lodash/uniq.js';

import { formatCount } from '../../utils/format.js';
import { formatShortWeekday, WEEKDAYS } from './weekdays.js';

export function formatDayLimit(maxMinutes) {
  if (maxMinutes === null) return 'No limit';
  return maxMinutes === 0 ? 'No time' : formatDuration(maxMinutes);
}

function summarizeDayLimits({ maxMinutesByWeekday, restDay }) {
  const limits = (maxMinutesByWeekday ?? []).filter(
    (maxMinutes, weekday) => maxMinutes !== null && weekday !== restDay,
  );
  if (limits.length === 0) return null;
  const limitText = uniq(limits).length === 1 ? formatDayLimit(limits[0]) : 'Time limits';
  return `${limitText} on ${formatCount(limits.length, 'day')}`;
}

function summarizePoolDays({ poolWeekdays, equipment }) {
  const weekdays = WEEKDAYS.filter((weekday) => equipment.pool && poolWeekdays?.includes(weekday));
  return weekdays.length > 0 ? `Pool on ${weekdays.map(formatShortWeekday).join(', ')}` : null;
}

/** Returns text such as "45 min on 4 days · Pool on Tue, Thu", or '' when nothing is limited. */
export function summarizeCalendar(profile) {
  return [summarizeDayLimits(profile), summarizePoolDays(profile)].filter(Boolean).join(' · ');
}
