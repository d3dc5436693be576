// Finds the change that a statement implies. No statement implies a certain `harder`.
import { parseAmount } from './amounts.js';
import {
  hasOnlyNeutralWords,
  isAboutOtherPerson,
  isNegated,
  isPastTense,
  isQuestion,
} from './mood.js';
import { removeReasons } from './subjects.js';
import { LONGER_WORDS } from './vocabulary/changes.js';
import {
  CANNOT_TRAIN_WORDS,
  LOW_MOOD_WORDS,
  SHORT_OF_TIME_WORDS,
  TIME_LIMIT_WORDS,
  TIRED_WORDS,
  TOO_EASY_WORDS,
  TOO_HARD_WORDS,
} from './vocabulary/complaints.js';
import { HYPOTHETICALS, NEGATIONS } from './vocabulary/grammar.js';
import { DAY_WORDS, OTHER_SUBJECTS, SESSION_WORDS, SPORT_WORDS } from './vocabulary/sessions.js';
import { hasPhrase, listMatches, listMatchingKeys } from './wordLists.js';

const LOW_MOOD_PHRASES = ['feel', 'feels', 'feeling'].flatMap((verb) =>
  LOW_MOOD_WORDS.map((word) => `${verb} … ${word}`),
);

/** In order of precedence. `isCertain(clause, phrase)` decides between proposing and asking. */
const RULES = [
  { type: 'harder', words: TOO_EASY_WORDS, isCertain: () => false },
  { type: 'shorten', words: SHORT_OF_TIME_WORDS, isCertain: () => true },
  { type: 'easier', words: [...TIRED_WORDS, ...LOW_MOOD_PHRASES], isCertain: () => true },
  {
    type: 'easier',
    words: TOO_HARD_WORDS,
    // "Too much rest" and "work is brutal" are not about a session's effort.
    isCertain: (clause, phrase) =>
      hasOnlyNeutralWords(clause, `${phrase} is are its thats these looks feels seems far handle`),
  },
  {
    type: 'skip',
    words: CANNOT_TRAIN_WORDS,
    isCertain: (clause, phrase) =>
      hasOnlyNeutralWords(clause, `${phrase} is`) &&
      // Without a day, "I can't swim" may describe an ability.
      (hasPhrase(clause, DAY_WORDS) || listMatchingKeys(clause, SPORT_WORDS).length === 0),
  },
];

/** Tells whether clause gives the time that the athlete has: "I only have an hour". */
export function isTimeLimit(clause) {
  if (parseAmount(clause)?.maxMinutes === undefined) return false;
  if (isQuestion(clause) || isPastTense(clause)) return false;
  if (hasPhrase(clause, [...LONGER_WORDS, ...NEGATIONS, 'sleep', 'slept', 'is only'])) return false;
  // "I have a 2 hour ride" gives the planned duration.
  const isBareDuration =
    hasOnlyNeutralWords(clause.replace(/\d+min/g, 'it'), 'got about around lunch') &&
    !hasPhrase(
      clause.replace(/\d+min( of)?/g, 'min'),
      SESSION_WORDS.map((word) => `min ${word}`),
    );
  return hasPhrase(clause, TIME_LIMIT_WORDS) || isBareDuration;
}

/** Returns `{ clause, type, certainty, isComplaint }`, or undefined when clause implies no change. */
export function findComplaint(clause) {
  if (isTimeLimit(clause)) return { clause, type: 'shorten', certainty: 'certain' };
  if (isQuestion(clause) || hasPhrase(clause, OTHER_SUBJECTS)) return undefined;
  const text = removeReasons(clause);
  const isCurrent = !isPastTense(text) || hasPhrase(text, ['sleep', 'slept', 'night']);
  const isFact = isCurrent && !isAboutOtherPerson(text) && !hasPhrase(text, HYPOTHETICALS);
  for (const { type, words, isCertain } of RULES) {
    const match = listMatches(text, words).find(({ index }) => !isNegated(text, index));
    if (!match) continue;
    const certainty = isFact && isCertain(text, match.phrase) ? 'certain' : 'uncertain';
    // "Sunday's ride was too hard" suggests a change to today, not to Sunday.
    return { clause: isPastTense(text) ? 'today' : clause, type, certainty, isComplaint: true };
  }
  return undefined;
}
