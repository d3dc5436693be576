// The phrases that decide which day and sport a request is about.
import { DAY_NAME } from './dateMentions.js';
import { createPhrasePattern } from './patterns.js';
import { SESSION_NOUN } from './sessionWords.js';

const MODIFIER = `(the|my|a|that|this|last|nights?|${DAY_NAME}s?|week(end)?s?|long|big|hard)`;

// Such as "Sunday", "last week" or "my long ride on Saturday".
const NOUN_PHRASE = `(${MODIFIER} ){0,3}((${SESSION_NOUN}|race|week|weekend)( (on )?${DAY_NAME})?|${DAY_NAME}s?)`;

// Phrases that name another session than the subject: "easier before Saturday's ride".
export const COMPARISON_PATTERN = new RegExp(
  `\\b((?<!day )(after|before)|ahead of|(?<!rather )than|not|(fresh|ready|legs) for) ${NOUN_PHRASE}\\b`,
  'g',
);

// In a complaint only: "sore from the long ride", but not "cut an hour from the long ride".
export const CAUSE_PATTERN = new RegExp(`\\bfrom ${NOUN_PHRASE}\\b`, 'g');

// Such as "skip the run instead of the swim".
export const ALTERNATIVE_PATTERN = new RegExp(`\\b(instead of|rather than) ${NOUN_PHRASE}\\b`, 'g');

export const PERIOD_END_PATTERN = createPhrasePattern(`(until|till?|through) ${NOUN_PHRASE}`);

// Ways to select sessions that a subject cannot express.
export const UNSUPPORTED_SELECTION_PATTERN = createPhrasePattern(
  'except|apart from|everything else|the other|the rest$|numericdate',
  `${DAY_NAME} or|or ${DAY_NAME}|the (session|workout|one) (after|before)`,
  '(the|my|today) (first|second|last|next) (one|session|workout)|next( \\w+){1,3} days',
);

// After the instruction only: "skip until Friday", but not "I've been ill for 3 days go easy".
export const PERIOD_PATTERN = createPhrasePattern(
  '(in|for)( \\w+){1,3} days',
  PERIOD_END_PATTERN.source,
);

// Such as "skip the yoga", or a mistyped sport.
export const UNKNOWN_OBJECT_PATTERN = new RegExp(
  `\\b(skip|cancel|move|postpone|reschedule) (the|my) (?!(\\w+ )*(${SESSION_NOUN}|long|day|lot|thing|plan)\\b)`,
);

export const WEEKEND_PATTERN = createPhrasePattern('weekends?');

// A clause that names today or tomorrow is about that day, whatever its tense.
export const PAST_TENSE_PATTERN =
  /^(?!.*\b(today|tomorrow)\b).*\b(was|were|did|didnt|done|had|yesterdays?|last|already|\w+ed me)\b/;

// Such as "the pool is closed" or "about Saturday's ride".
export const SESSION_TOPIC_PATTERN = createPhrasePattern(
  `^(about |for |on )?((${MODIFIER} ){0,3}${SESSION_NOUN}|${DAY_NAME}s?$)`,
);

// These ask for an easier or harder today, whatever the other clauses name.
export const IMPLIED_TODAY_PATTERN = createPhrasePattern(
  '(take|keep) it (easy|light)|go (easy|light)\\w*|something|(push|challenge|give) me|an easy',
);
