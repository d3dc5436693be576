// Finds the days that a request names.
import { addDays, DAYS_PER_WEEK, getWeekdayName, listDates } from '../dates.js';
import { formatDayMonth } from '../format.js';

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
  `\\b(?:${PREPOSITION} (?:the |this |next |coming )*)?${DAY_NAME}s?\\b`,
  'g',
);
const DAY_SHIFT_PATTERN = /\b(a couple of|a|one|two|three|four|\d) days?\b(?! off)/;

/** Tells whether dayName, such as "fri", "5th" or "march 5", describes date. */
function describesDate(dayName, date) {
  const [namedDay] = /\d+/.exec(dayName) ?? [];
  if (!namedDay) return getWeekdayName(date).toLowerCase().startsWith(dayName.slice(0, 3));
  const [namedMonth = ''] = new RegExp(MONTH).exec(dayName) ?? [];
  return formatDayMonth(date)
    .toLowerCase()
    .startsWith(`${Number(namedDay)} ${namedMonth}`);
}

function resolveDayName(dayName, today) {
  if (dayName in DAY_OFFSETS) return addDays(today, DAY_OFFSETS[dayName]);
  const dates = listDates(today, addDays(today, MAX_NAMED_DAY_COUNT));
  return dates.find((date) => describesDate(dayName, date));
}

/**
 * Returns `{ date, dayName, preposition }` for each day in text. `date` is the day's next
 * occurrence, and is undefined when that is more than two weeks away.
 */
export function listDateMentions(text, today) {
  return [...text.matchAll(MENTION_PATTERN)].map(([, preposition, dayName]) => ({
    date: resolveDayName(dayName, today),
    dayName,
    preposition,
  }));
}

function isMarkedAsDestination({ preposition }) {
  return DESTINATION_PREPOSITIONS.includes(preposition);
}

function parseDayShift(text) {
  const countText = DAY_SHIFT_PATTERN.exec(text)?.[1];
  if (!countText) return 0;
  const dayCount = NUMBER_WORDS[countText] ?? Number(countText);
  return /\b(earlier|sooner|forward)\b/.test(text) ? -dayCount : dayCount;
}

/** Returns `{ date?, toDate }` for a move, or null when text names no destination. */
export function parseMoveDates(text, today) {
  const mentions = listDateMentions(text, today);
  const markedDestination = mentions.findLast(isMarkedAsDestination);
  const dayShift = parseDayShift(text);
  if (!markedDestination && dayShift !== 0) {
    const date = mentions[0]?.date ?? today;
    return { date, toDate: addDays(date, dayShift) };
  }

  const destination =
    markedDestination ??
    mentions.findLast(({ preposition, dayName }) => !preposition && dayName !== 'today');
  if (!destination) return null;
  const date = mentions.find(
    (mention) => mention.dayName !== destination.dayName && !isMarkedAsDestination(mention),
  )?.date;
  // On a Monday, "move today to Monday" means next Monday.
  const isNextWeek = destination.dayName !== 'today' && destination.date === (date ?? today);
  return { date, toDate: addDays(destination.date, isNextWeek ? DAYS_PER_WEEK : 0) };
}
