// Distinguishes the grammatical mood of a clause: request, question, negation or description.
import { MONTH } from './dateMentions.js';
import { INTENSITY_WORDS } from './vocabulary/changes.js';
import { SHORT_OF_TIME_WORDS, TIRED_WORDS } from './vocabulary/complaints.js';
import {
  DESCRIBING_VERBS,
  NEGATIONS,
  NEUTRAL_WORDS,
  PAST_TENSE_WORDS,
  QUESTION_OPENERS,
  REQUEST_VERBS,
  TRAILING_NEGATIONS,
} from './vocabulary/grammar.js';
import { OTHER_PEOPLE } from './vocabulary/health.js';
import { DAY_WORDS, SESSION_WORDS } from './vocabulary/sessions.js';
import { hasPhrase, listMatches, replacePhrases, startsWithPhrase } from './wordLists.js';

const KNOWN_WORDS = new Set([...NEUTRAL_WORDS, ...DAY_WORDS, ...SESSION_WORDS, ...INTENSITY_WORDS]);
const DATE_OR_TIME = new RegExp(`^(\\d\\d?(st|nd|rd|th|am|pm)?|${MONTH})$`);
// Such as "would a harder session help" and "can skipping hurt".
const GENERAL_QUESTION = /^(can|could|would|will) (an?|harder|easier|shorter|\w+ing) /;
// "No" in "no energy make it easier" does not negate the request.
const COMPLAINTS = [...TIRED_WORDS, ...SHORT_OF_TIME_WORDS, 'no time'];

/** Tells whether each word of clause is neutral, a day, a session or a word of allowedText. */
export function hasOnlyNeutralWords(clause, allowedText = '') {
  const allowedWords = allowedText.split(' ');
  return clause
    .split(' ')
    .every(
      (word) => KNOWN_WORDS.has(word) || DATE_OR_TIME.test(word) || allowedWords.includes(word),
    );
}

export function isQuestion(clause) {
  return startsWithPhrase(clause, QUESTION_OPENERS) || GENERAL_QUESTION.test(clause);
}

export function isPastTense(clause) {
  const [statement] = clause.split(' than ');
  return hasPhrase(statement, PAST_TENSE_WORDS);
}

/** Tells whether the first two words of clause name someone else, as in "my kid is sick". */
export function isAboutOtherPerson(clause) {
  return hasPhrase(clause.split(' ').slice(0, 2).join(' '), OTHER_PEOPLE);
}

/** Tells whether the phrase at index of clause is negated. */
export function isNegated(clause, index) {
  return (
    hasPhrase(replacePhrases(clause.slice(0, index), COMPLAINTS), NEGATIONS) ||
    hasPhrase(clause.slice(index + 1), TRAILING_NEGATIONS)
  );
}

/** Tells whether the last verb before index of clause describes, as in "work is harder". */
export function isDescription(clause, index) {
  const prefix = clause.slice(0, index).trim();
  const verb = listMatches(prefix, DESCRIBING_VERBS).at(-1);
  if (!verb) return false;
  const remainingText = prefix.slice(verb.index + verb.phrase.length);
  // A complaint completes the description: "legs are sore skip the run".
  return !hasPhrase(remainingText, [...REQUEST_VERBS, ...COMPLAINTS]);
}
