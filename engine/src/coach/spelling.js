// Corrects mistyped keywords, and reduces a request's verbs to their base form.
import { distance } from 'fastest-levenshtein';

import { WEEKDAY_NAMES } from '../dates.js';

const KEYWORDS = [
  ...'easier easy lighter harder tougher intense challenging shorter shorten reduce skip cancel'.split(
    ' ',
  ),
  ...'move reschedule postpone long today tonight tomorrow session workout'.split(' '),
  ...WEEKDAY_NAMES.map((name) => name.toLowerCase()),
];
// One edit turns a shorter keyword into another word too often: "move" and "more".
const MIN_EDITABLE_LENGTH = 6;

const VERBS = [
  ...'bail bin bring bump cancel chop crank cut delay dial ditch drop ease increase knock'.split(
    ' ',
  ),
  ...'lighten lower make move postpone pull push put ramp reduce remove reschedule scale'.split(
    ' ',
  ),
  ...'scrap shave shift shorten sit skip step swap switch take tone trim turn'.split(' '),
  ...'add boost call delete give halve miss raise rearrange sack scratch toughen'.split(' '),
];

function sortLetters(word) {
  return [...word].sort().join('');
}

function isMisspelling(word, keyword) {
  if (word[0] !== keyword[0]) return false;
  if (sortLetters(word) === sortLetters(keyword)) return true;
  return keyword.length >= MIN_EDITABLE_LENGTH && distance(word, keyword) === 1;
}

/** Tells whether word is verb with -ing, as in "pushing", "moving" and "cutting". */
function isGerund(word, verb) {
  return [verb, verb.replace(/e$/, ''), verb + verb.at(-1)].includes(word.slice(0, -'ing'.length));
}

export function normalizeWord(word) {
  if (KEYWORDS.includes(word)) return word;
  const baseVerb = word.endsWith('ing') && VERBS.find((verb) => isGerund(word, verb));
  if (baseVerb) return baseVerb;
  return KEYWORDS.find((keyword) => isMisspelling(word, keyword)) ?? word;
}
