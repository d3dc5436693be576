// Finds the days that a request names.
import { addDays, DAYS_PER_WEEK, getWeekdayName, listDates } from '../dates.js';
import { formatDayMonth } from '../units/format.js';
import { createPhrasePattern } from './patterns.js';
import { SESSION_NOUN } from './sessionWords.js';

const MAX_NAMED_DAY_COUNT = 14;
const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1, 'day after tomorrow': 2 };
const NUMBER_WORDS = { a: 1, one: 1, two: 2, three: 3, four: 4, 'a couple of': 2 };

const WEEKDAY = '(?:sun|mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?';
const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t?ember|ober)?';
const DAY_OF_MONTH = `\\d\\d?(?:st|nd|rd|th)? (?:of )?${MONTH}|${MONTH} \\d\\d?(?:st|nd|rd|th)?|\\d\\d?(?:st|nd|rd|th)`;

export const DAY_NAME = `(${Object.keys(DAY_OFFSETS).join('|')}|(?:${WEEKDAY} (?:the )?)?(?:${DAY_OF_MONTH})|${WEEKDAY})`;

const DESTINATION_PREPOSITIONS = ['to', 'until', 'til', 'till', 'onto', 'into', 'with'];
const PREPOSITION = `(${DESTINATION_PREPOSITIONS.join('|')}|from|instead of|rather than|not)`;
const MENTION_PATTERN = new RegExp(
  `\\b(?:${PREPOSITION} (?:the |this |coming )*)?(next )?${DAY_NAME}s?( (?:long )?${SESSION_NOUN})?\\b`,
  'g',
);
const DAY_SHIFT_PATTERN = /\b(a couple of|a|one|two|three|four|\d) days?\b(?! off)/;

/** Dates and periods that listDateMentions would ignore or misread. */
export const UNSUPPORTED_DATE_PATTERN = createPhrasePattern(
  `(next|last|following) week(end)?s?|week (after|from)|last ${WEEKDAY}s?`,
  `day (before|after) (the|my|${WEEKDAY})|day before (yesterday|tomorrow)`,
);

/** Tells whether dayName, such as "fri", "5th" or "march 5", describes date. */
function describesDate(dayName, date) {
  const [namedDay] = /\d+/.exec(dayName) ?? [];
  if (!namedDay) return getWeekdayName(date).toLowerCase().startsWith(dayName.slice(0, 3));
  const [namedMonth = ''] = new RegExp(MONTH).exec(dayName) ?? [];
  return formatDayMonth(date)
    .toLowerCase()
    .startsWith(`${Number(namedDay)} ${namedMonth}`);
}

/** On a Monday, "Monday" is today and "next Monday" is a week later. */
function resolveDayName(dayName, isNext, today) {
  if (dayName in DAY_OFFSETS) return addDays(today, DAY_OFFSETS[dayName]);
  const dates = listDates(addDays(today, isNext ? 1 : 0), addDays(today, MAX_NAMED_DAY_COUNT));
  return dates.find((date) => describesDate(dayName, date));
}

/**
 * Returns `{ text, date, dayName, preposition, namesSession }` for each day in clause. `date` is the
 * day's next occurrence, and is undefined when that is more than two weeks away.
 */
export function listDateMentions(clause, today) {
  return [...clause.matchAll(MENTION_PATTERN)].map(([text, preposition, next, dayName, noun]) => ({
    text,
    date: resolveDayName(dayName, Boolean(next), today),
    dayName,
    preposition,
    namesSession: Boolean(noun),
  }));
}

function parseDayShift(clause) {
  const [text, countText] = DAY_SHIFT_PATTERN.exec(clause) ?? [];
  if (!text) return undefined;
  const dayCount = NUMBER_WORDS[countText] ?? Number(countText);
  return { text, dayShift: /\b(earlier|sooner|forward)\b/.test(clause) ? -dayCount : dayCount };
}

/** Friday is the destination in "do the ride on Friday", but not in "move Friday's ride". */
function isUnmarkedDestination({ preposition, dayName, namesSession }) {
  return !preposition && !namesSession && dayName !== 'today';
}

/** Returns the destination of a move in clause, if any: a date mention or `{ text, dayShift }`. */
export function findDestination(clause, today) {
  const mentions = listDateMentions(clause, today);
  return (
    mentions.findLast(({ preposition }) => DESTINATION_PREPOSITIONS.includes(preposition)) ??
    parseDayShift(clause) ??
    mentions.findLast(isUnmarkedDestination)
  );
}

/** Returns `{ date?, toDate }` of a move from sourceDate, which may be absent, to destination. */
export function resolveMoveDates(sourceDate, destination, today) {
  const date = sourceDate ?? today;
  if ('dayShift' in destination) return { date, toDate: addDays(date, destination.dayShift) };
  if (destination.dayName === 'today') {
    // On a Wednesday, "move Tuesday's run to today" means the run that was just missed.
    const yesterday = addDays(today, -1);
    const namesYesterday = sourceDate === addDays(yesterday, DAYS_PER_WEEK);
    return { date: namesYesterday ? yesterday : sourceDate, toDate: today };
  }
  // On a Monday, "move today to Monday" means next Monday.
  const isNextWeek = destination.date === date && !(destination.dayName in DAY_OFFSETS);
  return { date: sourceDate, toDate: addDays(destination.date, isNextWeek ? DAYS_PER_WEEK : 0) };
}
