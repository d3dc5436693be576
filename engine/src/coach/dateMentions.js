// Finds the days that a clause names.
import { addDays, DAYS_PER_WEEK, getWeekday } from '../dates.js';

// Indexed by weekday.
const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1, 'day after tomorrow': 2 };
const NUMBER_WORDS = { a: 1, one: 1, two: 2, three: 3, four: 4, 'a couple of': 2 };

const DATE_PATTERN =
  /\b(?:(to|until|till?|onto|with|from|instead of|rather than|not) (?:the |this |next |coming )*)?(day after tomorrow|tomorrow|today|yesterday|(?:sun|mon|tues?|wed(?:nes|ens|ns)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?)s?\b/g;
const DESTINATION_PREPOSITIONS = ['to', 'until', 'til', 'till', 'onto', 'with'];
const DAY_SHIFT_PATTERN = /\b(a couple of|a|one|two|three|four|\d) days?\b(?! off)/;

function resolveDayName(dayName, today) {
  const weekday = WEEKDAY_PREFIXES.indexOf(dayName.slice(0, 3));
  const weekdayOffset = (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(today, DAY_OFFSETS[dayName] ?? weekdayOffset);
}

/** Returns `{ date, dayName, preposition }` for each day in text. A weekday is its next occurrence. */
export function listDateMentions(text, today) {
  return [...text.matchAll(DATE_PATTERN)].map(([, preposition, dayName]) => ({
    date: resolveDayName(dayName, today),
    dayName,
    preposition,
  }));
}

function findDestinationMention(mentions) {
  const unmarkedMentions = mentions.filter((mention) => !mention.preposition);
  return (
    mentions.find((mention) => DESTINATION_PREPOSITIONS.includes(mention.preposition)) ??
    unmarkedMentions.findLast((mention) => mention.dayName !== 'today')
  );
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
  const dayShift = parseDayShift(text);
  if (dayShift !== 0) {
    const date = mentions[0]?.date ?? today;
    return { date, toDate: addDays(date, dayShift) };
  }

  const destination = findDestinationMention(mentions);
  if (!destination) return null;
  const date = mentions.find((mention) => mention.dayName !== destination.dayName)?.date;
  // On a Monday, "move today to Monday" means next Monday.
  const isNextWeek = destination.dayName !== 'today' && destination.date === (date ?? today);
  return { date, toDate: addDays(destination.date, isNextWeek ? DAYS_PER_WEEK : 0) };
}
