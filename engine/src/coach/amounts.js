// Reads durations and percentages. normalizeAmounts spells them as one word: "90min", "50percent".
import { endsWithPhrase, hasPhrase, parseWordList, startsWithPhrase } from './wordLists.js';

const NUMBERS_BY_WORD = {
  ...{ one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, ten: 10, fifteen: 15 },
  ...{ twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, ninety: 90 },
  ...{ 'a couple of': 2, 'a couple': 2, 'a few': 3 },
};
const NUMBER_WORD_PATTERN = new RegExp(
  `\\b(${Object.keys(NUMBERS_BY_WORD).join('|')})([ -]five)?(?= (min|hour|hr|day|week|and a half))`,
  'g',
);

function formatHours(hours, minutes = 0) {
  return ` ${Math.round(60 * Number(hours) + Number(minutes))}min `;
}

// Applied in order.
const REPLACEMENTS = [
  [NUMBER_WORD_PATTERN, (_, word, five) => NUMBERS_BY_WORD[word] + (five ? 5 : 0)],
  [/(\d)[ -]?(hours?|hrs?|h)(?![a-z])/g, '$1h'],
  [/(\d)[ -]?(minutes?|mins?)\b/g, '$1min'],
  // "45m" is a duration, and "400m" a distance.
  [/(\b|h)(\d\d)m\b/g, '$1$2min'],
  [/\bthree quarters of an hour\b/g, '45min'],
  [/\b(a )?half( an)?[ -](hour|hr)\b/g, '30min'],
  [/\b(an?|the) (hour|hr)\b/g, '1h'],
  [/\b(\d)(h and a half| and a half hours?)/g, '$1.5h'],
  [/\b(\d)h(?: and)? ?([0-5]\d)(?:min)?\b/g, (_, hours, minutes) => formatHours(hours, minutes)],
  [/\b([0-4]):([0-5]\d)h?\b(?! ?[ap]m)/g, (_, hours, minutes) => formatHours(hours, minutes)],
  [/\b(\d+(?:[.,]\d+)?)h\b/g, (_, hours) => formatHours(hours.replace(',', '.'))],
  // A number without a unit at the end of a clause: "cut it to 45".
  [
    /\b(to|only have|only got) ([1-9]\d\d?)(?= ?($|[,!?]|\.(?!\d)|today|tomorrow|on ))/g,
    '$1 $2min',
  ],
  [/(\d) ?(%|percent)/g, '$1percent'],
];

const REDUCTION_PREFIXES = parseWordList('by, cut, trim, shave, drop, remove, lose');
const REDUCTION_SUFFIXES = parseWordList('off, from, shorter, less, out');
// "The 3 hour ride" and "from 90 minutes" give the planned duration.
const PLANNED_PREFIXES = parseWordList('the, my, that, this, s, from, instead of, not');
const HALF_WORDS = parseWordList('halve, in half, by half, to half, half the, half of, half as');

export function normalizeAmounts(text) {
  return REPLACEMENTS.reduce((result, replacement) => result.replace(...replacement), text);
}

/** Returns `{ maxMinutes }`, `{ reductionMin }` or `{ reductionPercent }` of clause, or null. */
export function parseAmount(clause) {
  const match = [...clause.matchAll(/\b(\d+)(min|percent)\b/g)].findLast(
    ({ index }) => !endsWithPhrase(clause.slice(0, index), PLANNED_PREFIXES),
  );
  if (!match) return hasPhrase(clause, HALF_WORDS) ? { reductionPercent: 50 } : null;
  const [text, digits, unit] = match;
  const value = Number(digits);
  const prefix = clause.slice(0, match.index);
  if (unit === 'percent') {
    return { reductionPercent: endsWithPhrase(prefix, ['to']) ? 100 - value : value };
  }
  const isReduction =
    endsWithPhrase(prefix, REDUCTION_PREFIXES) ||
    startsWithPhrase(clause.slice(match.index + text.length + 1), REDUCTION_SUFFIXES);
  return isReduction && !endsWithPhrase(prefix, ['to'])
    ? { reductionMin: value }
    : { maxMinutes: value };
}

/** The coach changes durations only, so it reports a distance as not handled. */
export function hasDistance(clause) {
  return /\d ?(k|km|kms|m|metres|meters|mi|miles?|yd|yards)\b/.test(clause);
}
