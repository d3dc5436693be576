// Finds the days and periods that a clause names.
import range from 'lodash/range.js';

import { addDays, DAYS_PER_WEEK, getWeekday } from '../dates.js';
import { formatDayMonth } from '../units/format.js';
import { MISSED_WORDS } from './vocabulary/grammar.js';
import { WEEKDAY_WORDS } from './vocabulary/sessions.js';
import { endsWithPhrase, hasPhrase, startsWithPhrase } from './wordLists.js';

const MAX_NAMED_DAY_COUNT = 90;
const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1, 'day after tomorrow': 2 };
const DAY_COUNTS_BY_UNIT = { day: 1, week: 7, fortnight: 14, month: 30 };

const WEEKDAY = WEEKDAY_WORDS.join('|');
export const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t?ember|ober)?';
const ORDINAL = '(?:st|nd|rd|th)';
const DAY_OF_MONTH = `\\d\\d?${ORDINAL}? (?:of )?${MONTH}|${MONTH} \\d\\d?${ORDINAL}?|\\d\\d?${ORDINAL}`;
const MENTION_PATTERN = new RegExp(
  `\\b(?:the |this |coming )*(next |last )?(${Object.keys(DAY_OFFSETS).join('|')}|(?:(?:${WEEKDAY}) (?:the )?)?(?:${DAY_OF_MONTH})|${WEEKDAY})\\b`,
  'g',
);

/** Returns the first date with weekdayWord on or after fromDate. */
export function findWeekdayDate(weekdayWord, fromDate) {
  const dayCount = WEEKDAY_WORDS.indexOf(weekdayWord) - getWeekday(fromDate);
  return addDays(fromDate, (dayCount + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function getNextMonday(today) {
  return findWeekdayDate('monday', addDays(today, 1));
}

/** Returns the next date that dayName, such as "5th" or "march 5", describes. */
function findDayOfMonth(dayName, today) {
  const [month = ''] = new RegExp(MONTH).exec(dayName) ?? [];
  const expectedText = `${Number(/\d+/.exec(dayName)[0])} ${month}`;
  return range(MAX_NAMED_DAY_COUNT)
    .map((dayCount) => addDays(today, dayCount))
    .find((date) => formatDayMonth(date).toLowerCase().startsWith(expectedText));
}

function resolveDate({ dayName, modifier, prefix, suffix }, today) {
  if (dayName in DAY_OFFSETS) return addDays(today, DAY_OFFSETS[dayName]);
  if (!WEEKDAY_WORDS.includes(dayName)) return findDayOfMonth(dayName, today);
  if (startsWithPhrase(suffix, ['next week']) || endsWithPhrase(prefix, ['next week'])) {
    return findWeekdayDate(dayName, getNextMonday(today));
  }
  const isMissed = hasPhrase(prefix, MISSED_WORDS) && !hasPhrase(prefix, ['move', 'it']);
  const isPast = modifier === 'last' || isMissed || endsWithPhrase(prefix, ['since']);
  if (isPast) return findWeekdayDate(dayName, addDays(today, -DAYS_PER_WEEK));
  return findWeekdayDate(dayName, addDays(today, modifier === 'next' ? 1 : 0));
}

/**
 * Returns `{ date, isWeekday, prefix, suffix }` for each day in clause, with the text before and
 * after it. `date` is undefined beyond MAX_NAMED_DAY_COUNT.
 */
export function listDateMentions(clause, today) {
  return [...clause.matchAll(MENTION_PATTERN)].map((match) => {
    const [text, modifier, dayName] = match;
    const prefix = clause.slice(0, match.index).trim();
    const suffix = clause.slice(match.index + text.length).trim();
    const date = resolveDate({ dayName, modifier: modifier?.trim(), prefix, suffix }, today);
    return { date, isWeekday: WEEKDAY_WORDS.includes(dayName), prefix, suffix };
  });
}

/** Returns the days in a length such as "3 days" or "a week", or undefined. */
export function parseDayCount(text) {
  const [, count, unit] = /\b(a|\d\d?) (day|week|fortnight|month)s?\b(?! ago)/.exec(text) ?? [];
  return unit && (count === 'a' ? 1 : Number(count)) * DAY_COUNTS_BY_UNIT[unit];
}

function findWeekStartDate(text, today) {
  if (hasPhrase(text, ['next week'])) return getNextMonday(today);
  if (hasPhrase(text, ['this week', 'all week', 'the week'])) return today;
  return hasPhrase(text, ['weekend']) ? findWeekdayDate('saturday', addDays(today, -1)) : undefined;
}

/** Returns the `{ startDate?, endDate? }` that text gives. */
export function parsePeriod(text, today) {
  const mentions = listDateMentions(text, today).filter(({ date }) => date);
  const end = mentions.find(({ prefix }) =>
    endsWithPhrase(prefix, ['to', 'until', 'till', 'til', 'through']),
  );
  const start = mentions.find((mention) => mention !== end);
  const weekStartDate = findWeekStartDate(text, today);
  const startDate = start?.date ?? weekStartDate ?? today;
  const dayCount = parseDayCount(text);
  if (dayCount && !end) return { startDate, endDate: addDays(startDate, dayCount - 1) };
  const last = end ?? mentions.at(-1);
  if (!last) {
    return weekStartDate ? { startDate, endDate: findWeekdayDate('sunday', startDate) } : {};
  }
  // A period that began in the past has not ended yet.
  if (last.date < today) return { startDate };
  const isNextWeek = last.isWeekday && last.date < startDate;
  const dates = [startDate, addDays(last.date, isNextWeek ? DAYS_PER_WEEK : 0)].sort();
  return { startDate: dates[0], endDate: dates[1] };
}
