// Turns a message into lowercase clauses, in the spelling of the vocabulary.
import compact from 'lodash/compact.js';

import { normalizeAmounts } from './amounts.js';
import { hasOnlyNeutralWords, isQuestion } from './mood.js';
import { normalizeWord } from './spelling.js';
import {
  CONJUNCTIONS,
  FILLERS,
  IMPERATIVES,
  PRONOUNS,
  REQUEST_OPENERS,
  REQUEST_VERBS,
  SYNONYMS,
} from './vocabulary/grammar.js';
import { DAY_WORDS, SESSION_WORDS } from './vocabulary/sessions.js';
import { endsWithPhrase, replacePhrases, startsWithPhrase } from './wordLists.js';

const SUBJECT_WORDS = [...DAY_WORDS, ...SESSION_WORDS];
const CONNECTORS = ['so', 'as', 'then'];
const CLAUSE_OPENERS = [...PRONOUNS, ...IMPERATIVES, ...REQUEST_VERBS];

/** Returns the words of messageText, separated by spaces, with " , " for any punctuation. */
export function normalizeText(messageText) {
  const spelledText = messageText
    .toLowerCase()
    .replace(/['’‘`´ʼ]/g, '')
    .replace(/-+>|→/g, ' to ')
    .replace(/&/g, ' and ')
    // 5/3 is 5 March or 3 May, according to the country.
    .replace(/\b(\d\d?\/\d\d?|\d{4}-\d\d-\d\d)\b/g, 'numericdate')
    .replace(/[a-z]+/g, normalizeWord);
  const words = normalizeAmounts(spelledText)
    // A dash, a line break or an emoji ends a clause too.
    .replace(/\s-+\s|[,.;:!?()–—…\n\uD800-\uDBFF]/g, ' , ')
    .replace(/[^a-z0-9,]+/g, ' ');
  return Object.entries(SYNONYMS).reduce(
    (result, [synonym, phrases]) => replacePhrases(result, phrases, synonym),
    words,
  );
}

/** Tells whether "and" joins two days or sessions of one request: "skip the swim and the run". */
function joinsSubjects(leftText, rightText) {
  const [nextText] = rightText.split(' and ');
  return (
    endsWithPhrase(leftText, [...SUBJECT_WORDS, 's']) &&
    startsWithPhrase(replacePhrases(nextText, ['the', 'my', 'long']), SUBJECT_WORDS) &&
    (hasOnlyNeutralWords(leftText) || hasOnlyNeutralWords(nextText, 'around round over off week'))
  );
}

function startsClause(leftText, word, rightText) {
  if (CONNECTORS.includes(word) && !leftText) return true;
  if (isQuestion(leftText)) return false;
  // "Don't go and skip it" negates both verbs.
  if (word === 'and' && startsWithPhrase(leftText, ['dont', 'never']))
    return startsWithPhrase(rightText, PRONOUNS);
  if (word === 'and') return !joinsSubjects(leftText, rightText);
  if (CONNECTORS.includes(word)) return startsWithPhrase(rightText, CLAUSE_OPENERS);
  const text = `${word} ${rightText}`;
  return (
    startsWithPhrase(text, [...REQUEST_OPENERS, 'why']) ||
    (endsWithPhrase(leftText, [...DAY_WORDS, 'it']) &&
      startsWithPhrase(text, [...IMPERATIVES, ...PRONOUNS]))
  );
}

function splitSentence(sentence) {
  const words = compact(sentence.split(' '));
  const clauses = [[]];
  words.forEach((word, index) => {
    const isStart = startsClause(clauses.at(-1).join(' '), word, words.slice(index + 1).join(' '));
    if (isStart) clauses.push([]);
    if (!isStart || !['and', ...CONNECTORS].includes(word)) clauses.at(-1).push(word);
  });
  return clauses.map((clauseWords) => clauseWords.join(' '));
}

/** Returns the clauses of a result of normalizeText. */
export function splitClauses(text) {
  // In "the easy run", the adjective names a session and asks for nothing.
  const plainText = replacePhrases(text, FILLERS).replace(
    /\b(the|my|s) (easy|hard|recovery|short)\b(?! version)/g,
    '$1',
  );
  return compact(replacePhrases(plainText, CONJUNCTIONS, ',').split(',').flatMap(splitSentence));
}
