// Turns a request into lowercase clauses without apostrophes, punctuation or filler words.
import { createPhrasePattern } from './patterns.js';
import { normalizeWord } from './spelling.js';

// Applied in order. They leave one spelling for the phrase tables to match.
const REPLACEMENTS = [
  [/['’‘`´ʼ]/g, ''],
  [/-+>|→/g, ' to '],
  // 5/3 is 5 March or 3 May, according to the country. The marker makes it unsupported.
  [/(?<!zones? |by |to )\b(?!10\/10)(\d\d?\/\d\d?|\d{4}-\d\d-\d\d)\b/g, 'numericdate'],
  // A dash, a line break or an emoji ends a clause.
  [/\s-+\s|[–—…\n\uD800-\uDBFF]/g, ','],
  [/[^a-z0-9,.;!?]+/g, ' '],
  [
    /\b(please|pls|plz|kindly|hey|hi|hello|yo|ok|okay|coach|just|really|maybe|actually|honestly)\b/g,
    '',
  ],
  [/ +/g, ' '],
  [/[a-z]+/g, normalizeWord],
  [/\bwen?d?n?sday/g, 'wednesday'],
  [/\b(can ?not|unable to|not able to|wont be able to|not (going to|gonna) be able to)\b/g, 'cant'],
  [/\b(do not|does not|doesnt)\b/g, 'dont'],
  [/\b(will not|not going to|not gonna)\b/g, 'wont'],
  [/\b(is|are|was)nt\b/g, '$1 not'],
  [/\bwanna\b/g, 'want to'],
  [/\bwouldnt mind\b/g, 'want'],
  [/\b(rather|prefer) (you didnt|not to|to not|not)\b/g, 'dont want to'],
  [/\b(tom+or+o?w?|tmrw?|tmw|tomo|tomoz|2mor+ow?)s?\b/g, 'tomorrow'],
  [/\b(today|2day|tdy|tonight|tonite|this (morning|afternoon|arvo|evening))s?\b/g, 'today'],
  // Idioms that would otherwise name a sport.
  [/\b(run ?down|running on (empty|fumes))\b/g, 'tired'],
  [/\b(running (late|behind)|(run|running) (out of|short on) time)\b/g, 'short on time'],
  // Words that would otherwise name a weekday or the long session.
  [/\b((i|ive|been) sat|the sun)\b/g, ''],
  [/(^ ?|\b(a|such|another) )(long|big) day\b|\b(long|big) day at\b/g, 'busy day'],
  // "Since" would otherwise start a clause that names the day's next occurrence.
  [/\bsince (?=(last )?\w+day\b|the weekend)/g, 'after '],
  // Compounds that would otherwise name two sports.
  [/\bgym (bike|pool)\b|\b(brick) run\b/g, '$1$2'],
  [/\blong (ride|run|bike) (or )?(ride|run|bike)\b/g, 'long session'],
  // "But" would otherwise end the clause.
  [/\b(everything|all|anything) but\b/g, '$1 except'],
];

const CLAUSE_START =
  '(?:can|cant|could|lets|i|im|ill|no|make|keep|skip|cancel|move|bring|push|pick|cut|shorten|(?:\\w+ ){1,3}(?:is|are))';
const CLAUSE_SEPARATOR = new RegExp(
  `[,.;!?]|\\b(?:but|because|since|though|(?:so|and|then)(?= ${CLAUSE_START}\\b))\\b`,
);

const QUESTION_START =
  /^(why|whats?|whens?|wheres?|which|who|hows?|is|are|was|were|am i|does|did|do (i|you|we)|have i|has|should (i|we|today|my|the|it)|(will|would)(?! (you|u|like|love|prefer|rather|be|appreciate|have|need|skip)\b)|(can you |could you )?(explain|tell me|show me)|if i (skip|miss|move))\b/;

const REQUEST_AS_QUESTION = createPhrasePattern(
  '(how|what) about|why not|why dont (we|you)',
  '(is|is it|would it be)( at all)? (possible|alright|all right|fine|cool|to|if)',
  'is there (a|an|any|some)(thing)?',
  'are you able|do you (think you could|mind|have (anything|something))',
);

const NEGATION = createPhrasePattern(
  'dont|not|never|no|wont|cant|didnt|shouldnt|wouldnt|without|stop|nothing|avoid',
);

export function splitClauses(requestText) {
  const normalizedText = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    requestText.toLowerCase(),
  );
  return normalizedText.split(CLAUSE_SEPARATOR).map((clause) => clause.trim());
}

/** Tells whether a clause asks about the plan, as opposed to asking politely for a change. */
export function isQuestion(clause) {
  return QUESTION_START.test(clause) && !REQUEST_AS_QUESTION.test(clause);
}

/** Tells whether a negation precedes the phrase at phraseIndex of clause. */
export function isNegated(clause, phraseIndex) {
  return NEGATION.test(clause.slice(0, phraseIndex).replace(REQUEST_AS_QUESTION, ''));
}
