// Finds the change that one clause asks for.
import { hasDistance, parseAmount } from './amounts.js';
import { parseDayCount } from './dateMentions.js';
import { hasOnlyNeutralWords, isDescription, isNegated, isQuestion } from './mood.js';
import { findMarkedDestination, listPossibleDestinations, parseSwitchedDates } from './moves.js';
import { reduceGerunds } from './spelling.js';
import {
  AMOUNT_WORDS,
  ADJECTIVES,
  EASIER_WORDS,
  HARDER_WORDS,
  INTENSITY_WORDS,
  LONGER_WORDS,
  MOVE_ON_WORDS,
  MOVE_PREPOSITIONS,
  MOVE_TO_WORDS,
  MOVE_WORDS,
  SHORTEN_WORDS,
  SKIP_WORDS,
  SWITCH_WORDS,
  UNDO_WORDS,
} from './vocabulary/changes.js';
import { FRESH_WORDS } from './vocabulary/complaints.js';
import {
  ADVICE_OPENERS,
  DEGREE_WORDS,
  HYPOTHETICALS,
  REQUEST_VERBS,
} from './vocabulary/grammar.js';
import { DAY_WORDS, OTHER_SUBJECTS, SESSION_WORDS } from './vocabulary/sessions.js';
import { hasPhrase, listMatches, startsWithPhrase } from './wordLists.js';

const SUBJECT_WORDS = [...SESSION_WORDS, ...DAY_WORDS, 'it', 'long', 'one', 'week', 'weekend'];
const FRESH_PREFIX = new RegExp(`^(i |im )?(feel|feeling) (${FRESH_WORDS.join('|')}) `);
const REDUCE_WORDS = {
  clear: [...SHORTEN_WORDS.clear, 'drop', 'remove', 'fewer', 'lower', 'take … out', 'pull … back'],
  ambiguous: [],
};

/** In order of precedence. A rule with a `condition` applies only to clauses that satisfy it. */
const RULES = [
  { type: 'switchDays', words: SWITCH_WORDS, condition: parseSwitchedDates },
  { type: 'move', words: MOVE_WORDS, condition: (clause) => !hasPhrase(clause, UNDO_WORDS.clear) },
  {
    type: 'shorten',
    words: AMOUNT_WORDS,
    condition: (clause) =>
      (parseAmount(clause) || hasDistance(clause)) && !hasPhrase(clause, LONGER_WORDS),
  },
  {
    type: 'move',
    words: MOVE_TO_WORDS,
    condition: (clause, today) => findMarkedDestination(clause, today) ?? parseDayCount(clause),
  },
  {
    type: 'move',
    words: MOVE_PREPOSITIONS,
    condition: (clause, today) =>
      findMarkedDestination(clause, today) && hasPhrase(clause, SESSION_WORDS),
  },
  { type: 'undo', words: UNDO_WORDS },
  {
    type: 'easier',
    words: REDUCE_WORDS,
    condition: (clause) => hasPhrase(clause, INTENSITY_WORDS) && !parseAmount(clause),
  },
  { type: 'skip', words: SKIP_WORDS },
  { type: 'shorten', words: SHORTEN_WORDS },
  { type: 'easier', words: EASIER_WORDS },
  { type: 'harder', words: HARDER_WORDS },
  {
    type: 'move',
    words: MOVE_ON_WORDS,
    condition: (clause, today) => listPossibleDestinations(clause, today).length > 0,
    acceptsAnyDay: true,
  },
];

/** Tells whether the phrase is about no session, as in "skip the yoga" and "skip is a bad word". */
function hasOtherObject(clause, { phrase, index }) {
  const suffix = clause.slice(index + phrase.split(' … ')[0].length + 1);
  if (startsWithPhrase(suffix, ['is', 'was', 'it close', 'it fine'])) return true;
  const [, noun = ''] = suffix.split(' ');
  return (
    startsWithPhrase(suffix, ['the', 'my', 'to', 'a', 'your']) &&
    !hasOnlyNeutralWords(noun, phrase) &&
    !hasPhrase(suffix, [...SESSION_WORDS, 'rest of', 'week']) &&
    !/^\d/.test(noun)
  );
}

/** Tells whether clause states what someone does, as in "I run harder on Tuesdays". */
function isStatement(clause) {
  return (
    startsWithPhrase(clause, ['i', 'im', 'ive', 'we', 'you', 'it', 'that', 'this']) &&
    !hasPhrase(clause, ['want', 'need', 'prefer', 'ready', 'up for', 'you can'])
  );
}

/** Tells whether an ambiguous phrase has only one possible meaning in clause. */
function isUnambiguous(clause, { phrase, index }) {
  const text = clause.replace(/\d+min/g, 'it');
  if (hasOnlyNeutralWords(text, phrase)) return true;
  // Any words may follow a complete request: "make today's ride harder with some hills".
  const prefix = clause.slice(0, index).trim();
  return (
    ADJECTIVES.includes(phrase) &&
    startsWithPhrase(prefix.replace(/^(i|im) /, ''), REQUEST_VERBS) &&
    hasOnlyNeutralWords(prefix, 'ready up') &&
    hasPhrase(clause, SUBJECT_WORDS) &&
    !hasPhrase(clause.slice(index), ['to'])
  );
}

/** Returns 'certain', 'verbless', 'unsure' or 'negated' for a match, or null when it asks nothing. */
function classifyMatch({ text, startsWithGerund }, { type, words }, match) {
  // A gerund may start a remark: "skipping today felt bad".
  const isClear = startsWithGerund
    ? hasOnlyNeutralWords(text, match.phrase)
    : words.clear.includes(match.phrase) || isUnambiguous(text, match);
  if (isNegated(text, match.index)) return isClear || type === 'harder' ? 'negated' : null;
  if (type === 'undo') return isClear ? 'certain' : null;
  if (isDescription(text, match.index) || hasOtherObject(text, match)) return null;
  if (type === 'harder' && isStatement(text)) return null;

  const hasVerb = hasPhrase(text.slice(0, match.index), [...REQUEST_VERBS, 'go', 'something']);
  if (ADJECTIVES.includes(match.phrase) && !hasVerb) {
    const isReport =
      !hasOnlyNeutralWords(text, `${match.phrase} not harder`) || hasPhrase(text, DEGREE_WORDS);
    return isReport ? null : 'verbless';
  }
  if (isClear) return isQuestion(text) || hasPhrase(text, HYPOTHETICALS) ? 'unsure' : 'certain';
  const isRequest = hasVerb || (match.index === 0 && !startsWithGerund);
  return isRequest && hasPhrase(text, SUBJECT_WORDS) ? 'unsure' : null;
}

/** Returns `{ clause, type, certainty, acceptsAnyDay? }`, or undefined when clause has no change. */
export function findInstruction(clause, today) {
  if (isQuestion(clause) && !startsWithPhrase(clause, ADVICE_OPENERS)) return undefined;
  if (hasPhrase(clause, OTHER_SUBJECTS)) return undefined;
  const text = reduceGerunds(clause.replace(FRESH_PREFIX, ''));
  const [firstWord] = clause.split(' ');
  const startsWithGerund = reduceGerunds(firstWord) !== firstWord;
  const rules = RULES.filter(({ condition }) => !condition || condition(text, today));
  const instructions = rules.flatMap((rule) =>
    listMatches(text, [...rule.words.clear, ...rule.words.ambiguous]).map((match) => ({
      clause,
      type: rule.type,
      acceptsAnyDay: rule.acceptsAnyDay,
      certainty: classifyMatch({ text, startsWithGerund }, rule, match),
    })),
  );
  return ['certain', 'verbless', 'unsure', 'negated']
    .map((certainty) => instructions.find((instruction) => instruction.certainty === certainty))
    .find(Boolean);
}
