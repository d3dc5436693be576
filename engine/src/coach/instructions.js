// Finds the change that one clause asks for.
import find from 'lodash/find.js';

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
  REDUCE_WORDS,
  SHORTEN_WORDS,
  SKIP_WORDS,
  SWITCH_WORDS,
  UNDO_WORDS,
} from './vocabulary/changes.js';
import { FRESH_WORDS } from './vocabulary/complaints.js';
import {
  ADVICE_OPENERS,
  DECISION_WORDS,
  DEGREE_WORDS,
  HYPOTHETICALS,
  REQUEST_VERBS,
} from './vocabulary/grammar.js';
import {
  DAY_WORDS,
  OTHER_SUBJECTS,
  SESSION_REFERENCES,
  SESSION_WORDS,
} from './vocabulary/sessions.js';
import { endsWithPhrase, hasPhrase, listMatches, startsWithPhrase } from './wordLists.js';

/** In order of precedence. The rest of the message decides about 'verbless' and 'remark'. */
const CERTAINTIES = ['certain', 'verbless', 'remark', 'uncertain', 'negated'];
const SUBJECT_WORDS = [...SESSION_WORDS, ...DAY_WORDS, ...SESSION_REFERENCES];
const FRESH_PREFIX = new RegExp(`^(i |im )?(feel|feeling) (${FRESH_WORDS.join('|')}) `);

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

/** Tells whether words other than neutral ones govern the phrase, as in "tempted to skip". */
function isIndirect(clause, { index }, isGerund) {
  const precedingText = clause.slice(0, index).trim().split(' ').slice(-2).join(' ');
  const isGoverned = isGerund || endsWithPhrase(precedingText, ['to']);
  return isGoverned && index > 0 && !hasOnlyNeutralWords(precedingText, DECISION_WORDS.join(' '));
}

/** Classifies an adjective without a verb. With a degree, "much harder today", it is a remark. */
function classifyAdjective(text, { phrase }) {
  if (!hasOnlyNeutralWords(text, `${phrase} not harder`)) return null;
  return hasPhrase(text, [...DEGREE_WORDS, `s ${phrase}`]) ? 'remark' : 'verbless';
}

/** Returns one of CERTAINTIES for a match in text, or null when it asks for nothing. */
function classifyMatch({ clause, text }, { type, words }, match) {
  const isNeutral = hasOnlyNeutralWords(text, match.phrase);
  const isGerund = !hasPhrase(clause, [match.phrase]);
  // A gerund may start a remark: "skipping today felt bad".
  if (isGerund && match.index === 0 && !isNeutral) return null;
  const isClear = words.clear.includes(match.phrase) || isUnambiguous(text, match);
  if (isNegated(text, match.index)) return isClear || type === 'harder' ? 'negated' : null;
  if (type === 'undo') return isClear ? 'certain' : null;
  if (isDescription(text, match.index) || hasOtherObject(text, match)) return null;
  if (type === 'harder' && isStatement(text)) return null;

  const hasVerb = hasPhrase(text.slice(0, match.index), [...REQUEST_VERBS, 'go', 'something']);
  if (ADJECTIVES.includes(match.phrase) && !hasVerb) return classifyAdjective(text, match);
  const hasSubject = hasPhrase(text, SUBJECT_WORDS) || parseAmount(text) !== null;
  if (!isClear) return hasSubject && (hasVerb || match.index === 0) ? 'uncertain' : null;
  const isTentative =
    isQuestion(text) || hasPhrase(text, HYPOTHETICALS) || isIndirect(text, match, isGerund);
  return (isNeutral || hasSubject) && !isTentative ? 'certain' : 'uncertain';
}

/** Returns `{ clause, type, certainty, acceptsAnyDay? }`, or undefined when clause has no change. */
export function findInstruction(clause, today) {
  if (isQuestion(clause) && !startsWithPhrase(clause, ADVICE_OPENERS)) return undefined;
  if (hasPhrase(clause, OTHER_SUBJECTS)) return undefined;
  const text = reduceGerunds(clause.replace(FRESH_PREFIX, ''));
  const rules = RULES.filter(({ condition }) => !condition || condition(text, today));
  const instructions = rules.flatMap((rule) =>
    listMatches(text, [...rule.words.clear, ...rule.words.ambiguous]).map((match) => ({
      clause,
      type: rule.type,
      acceptsAnyDay: rule.acceptsAnyDay,
      certainty: classifyMatch({ clause, text }, rule, match),
    })),
  );
  return CERTAINTIES.map((certainty) => find(instructions, { certainty })).find(Boolean);
}
