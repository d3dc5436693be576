// Corrects mistyped keywords, and reduces a request's verbs to their base form.
import { distance } from 'fastest-levenshtein';
import words from 'lodash/words.js';

import { WEEKDAY_NAMES } from '../dates.js';

const KEYWORDS = words(`
  easier easy lighter harder tougher intense challenging shorter shorten reduce skip cancel move
  reschedule postpone long today tonight tomorrow session workout swim bike ride run strength
  tues thurs ${WEEKDAY_NAMES.join(' ').toLowerCase()}
`);
// One edit turns a shorter keyword into another word too often: "move" and "more".
const MIN_EDITABLE_LENGTH = 6;
// Correct words that look like a misspelled keyword.
const NEAR_KEYWORDS = words('cancer easter sundae');

const VERBS = words(`
  add bail bin boost bring bump call cancel chop crank cut delay delete dial ditch drop ease give
  halve increase knock lighten lower make miss move postpone pull push put raise ramp rearrange
  reduce remove reschedule sack scale scrap scratch shave shift shorten sit skip step swap switch
  take tone toughen trim turn
`);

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
  if (KEYWORDS.includes(word) || NEAR_KEYWORDS.includes(word)) return word;
  const baseVerb = word.endsWith('ing') && VERBS.find((verb) => isGerund(word, verb));
  if (baseVerb) return baseVerb;
  return KEYWORDS.find((keyword) => isMisspelling(word, keyword)) ?? word;
}
