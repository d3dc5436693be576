import { countDaysBetween, DAYS_PER_WEEK, getWeekdayName } from '../dates.js';
import { formatDayMonth } from '../units/format.js';
import { selectsNextSession } from './applyRequest.js';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const SESSION_NOUNS = { swim: 'swim', bike: 'ride', run: 'run', strength: 'strength session' };

function formatDay(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount in DAY_NAMES_BY_OFFSET) return DAY_NAMES_BY_OFFSET[dayCount];
  if (dayCount < 0) return `last ${getWeekdayName(date)}`;
  return dayCount < DAYS_PER_WEEK ? getWeekdayName(date) : formatDayMonth(date);
}

function formatSubject(request, today) {
  const { date = today, sport, isLong, isWeekend } = request;
  const noun = `${isLong ? 'long ' : ''}${SESSION_NOUNS[sport] ?? 'session'}`;
  if (selectsNextSession(request)) {
    if (isWeekend) return `my weekend ${noun}`;
    return isLong ? `my ${noun}` : `my next ${noun}`;
  }
  const dayText = formatDay(date, today);
  if (!sport && !isLong) return dayText;
  return /\d/.test(dayText) ? `the ${noun} of ${dayText}` : `${dayText}’s ${noun}`;
}

function formatAmount({ maxMinutes, reductionMin, reductionPercent }) {
  if (maxMinutes) return ` to ${maxMinutes} minutes`;
  if (reductionMin) return ` by ${reductionMin} minutes`;
  return reductionPercent ? ` by ${reductionPercent}%` : '';
}

function formatDayShift(dayShift) {
  const dayCount = Math.abs(dayShift);
  return `${dayCount === 1 ? 'a day' : `${dayCount} days`} ${dayShift < 0 ? 'earlier' : 'later'}`;
}

/** Returns a sentence that parseCoachRequest reads as the same change as request. */
export function formatRequest(request, { today }) {
  const subjectText = formatSubject(request, today);
  switch (request.type) {
    case 'easier':
    case 'harder':
      return `Make ${subjectText} ${request.type}`;
    case 'skip':
      return `Skip ${subjectText}`;
    case 'move':
      return `Move ${subjectText} to ${formatDay(request.toDate, today)}`;
    case 'shift':
      return `Move ${subjectText} ${formatDayShift(request.dayShift)}`;
    case 'switchDays':
      return `Switch ${subjectText} and ${formatDay(request.toDate, today)}`;
    case 'limitDay':
      return `Limit ${subjectText}${formatAmount(request)}`;
    default:
      return `Shorten ${subjectText}${formatAmount(request)}`;
  }
}
