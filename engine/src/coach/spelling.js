// Corrects mistyped keywords, and reduces a request's verbs to their base form.
import { distance } from 'fastest-levenshtein';

import { DAY_WORDS } from './vocabulary/sessions.js';
import { parseWordList } from './wordLists.js';

const DAY_KEYWORDS = [...DAY_WORDS, 'tonight'];
const KEYWORDS = [
  ...DAY_KEYWORDS,
  ...parseWordList(`
    make, easier, easy, lighter, lighten, harder, tougher, toughen, intense, intensity, intensify, challenging, shorter, shorten,
    reduce, skip, cancel, move, reschedule, postpone, switch, swap, undo, that, only, have, minutes,
    hour, long, session, workout, swim, bike, ride, run, strength, tired, exhausted, chest, pain,
    hurts, knee, ankle, achilles, shoulder, injured, injury, fainted, dizzy, breath, breathe,
    breathless, palpitations, fever, sick, closed, broken, holiday, missed, please
  `),
];
// One edit turns a shorter keyword into another word too often: "move" and "more".
const MIN_EDITABLE_LENGTH = 6;
// Correct words that are one typing error from a keyword.
const NEAR_KEYWORDS = parseWordList(`
  cancer, easter, sundae, stitch, tried, close, closer, closet, broke, messed, minute, fainter
`);
const VERBS = parseWordList(`
  cancel, cut, drop, ease, move, postpone, push, reduce, reschedule, shift, shorten, skip,
  swap, switch, take, trim
`);

function removeDoubledLetters(word) {
  return word.replace(/(.)\1/g, '$1');
}

function isTransposition(word, keyword) {
  const index = [...keyword].findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2) === keyword;
}

function isMisspelling(word, keyword) {
  const isInflection = word === `${keyword}d` || word === `${keyword}s`;
  if (word[0] !== keyword[0] || isInflection) return false;
  return (
    removeDoubledLetters(word) === removeDoubledLetters(keyword) ||
    isTransposition(word, keyword) ||
    (keyword.length >= MIN_EDITABLE_LENGTH && distance(word, keyword) === 1)
  );
}

/** Tells whether word is verb with -ing, as in "pushing", "moving" and "cutting". */
function isGerund(word, verb) {
  return [verb, verb.replace(/e$/, ''), verb + verb.at(-1)].some((stem) => word === `${stem}ing`);
}

/** Returns the vocabulary's spelling of word. The possessive "fridays" becomes "friday s". */
export function normalizeWord(word) {
  if (KEYWORDS.includes(word) || NEAR_KEYWORDS.includes(word)) return word;
  const possessiveDay =
    word.endsWith('s') && DAY_KEYWORDS.find((day) => isMisspelling(word.slice(0, -1), day));
  if (possessiveDay) return `${possessiveDay} s`;
  return KEYWORDS.find((keyword) => isMisspelling(word, keyword)) ?? word;
}

/** Returns clause with "moving" as "move", and likewise for the other VERBS. */
export function reduceGerunds(clause) {
  return clause.replace(/\w+ing\b/g, (word) => VERBS.find((verb) => isGerund(word, verb)) ?? word);
}
