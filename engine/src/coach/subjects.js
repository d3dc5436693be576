// Finds the sessions that a request is about: its subject, `{ date?, sport?, isLong?, isWeekend? }`.
// An ambiguous subject is null, because a guess could change the wrong session.
import isEmpty from 'lodash/isEmpty.js';
import isMatch from 'lodash/isMatch.js';
import uniq from 'lodash/uniq.js';

import { omitAbsentFields } from '../records.js';
import { listDateMentions, UNSUPPORTED_DATE_PATTERN } from './dateMentions.js';
import { COMPLAINT_RULES, OBSTACLE_PATTERN } from './phrases.js';
import { LONG_SESSION_PATTERN, SPORT_PATTERNS } from './sessionWords.js';
import {
  ALTERNATIVE_PATTERN,
  CAUSE_PATTERN,
  COMPARISON_PATTERN,
  IMPLIED_TODAY_PATTERN,
  PAST_TENSE_PATTERN,
  PERIOD_END_PATTERN,
  PERIOD_PATTERN,
  SESSION_TOPIC_PATTERN,
  UNKNOWN_OBJECT_PATTERN,
  UNSUPPORTED_SELECTION_PATTERN,
  WEEKEND_PATTERN,
} from './subjectPhrases.js';

const INTENSITY_TYPES = ['easier', 'harder'];

/** Tells whether clause is about the past, like "Sunday's ride was too hard". */
export function isPastTense(clause) {
  return PAST_TENSE_PATTERN.test(clause);
}

function isComplaint(clause) {
  return COMPLAINT_RULES.some(({ pattern }) => pattern.test(clause));
}

/** In a move, "from" and "instead of" introduce the subject. */
function removeOtherSessions(clause, { isMove }) {
  const text = clause.replace(COMPARISON_PATTERN, '');
  if (isMove) return text;
  const remainingText = text.replace(ALTERNATIVE_PATTERN, '');
  return isComplaint(clause) ? remainingText.replace(CAUSE_PATTERN, '') : remainingText;
}

/** Returns the subject that text names, which may be empty, or null. */
function parseNamedSubject(text, today) {
  const dates = uniq(listDateMentions(text, today).map(({ date }) => date));
  const sports = Object.keys(SPORT_PATTERNS).filter((sport) => SPORT_PATTERNS[sport].test(text));
  if (dates.length > 1 || sports.length > 1 || UNSUPPORTED_DATE_PATTERN.test(text)) return null;
  return omitAbsentFields({
    date: dates[0],
    sport: sports[0],
    isLong: LONG_SESSION_PATTERN.test(text) || undefined,
    isWeekend: WEEKEND_PATTERN.test(text) || undefined,
  });
}

/**
 * Returns what another clause adds to the subject of intent. "Can't swim tomorrow, skip it" means
 * tomorrow's swim, but "I race tomorrow, skip the run" could mean either day.
 */
function parseContextSubject(clause, { type, sport }, today) {
  if (isPastTense(clause)) return {};
  const text = removeOtherSessions(clause, { isMove: false }).replace(PERIOD_END_PATTERN, '');
  const subject = parseNamedSubject(text, today);
  if (!subject) return null;
  if (sport && subject.sport && subject.sport !== sport) return {};

  const describesSubject =
    isComplaint(clause) ||
    OBSTACLE_PATTERN.test(clause) ||
    SESSION_TOPIC_PATTERN.test(clause) ||
    (type === 'shorter' && subject.isLong);
  return describesSubject || isMatch({ date: today, sport }, subject) ? subject : null;
}

/** Returns the subject of an intent, whose phrase starts at phraseIndex of clause, or null. */
export function parseSubject({ type, clause, phraseIndex }, otherClauses, today) {
  const phrase = clause.slice(phraseIndex);
  if (UNSUPPORTED_SELECTION_PATTERN.test(clause)) return null;
  if (PERIOD_PATTERN.test(phrase) || UNKNOWN_OBJECT_PATTERN.test(phrase)) return null;
  const text = removeOtherSessions(clause, { isMove: type === 'move' });
  const subject = parseNamedSubject(text, today);
  if (!subject || subject.date || subject.isLong) return subject;
  if (INTENSITY_TYPES.includes(type) && IMPLIED_TODAY_PATTERN.test(clause)) return subject;

  const contextSubjects = otherClauses.map((otherClause) =>
    parseContextSubject(otherClause, { type, sport: subject.sport }, today),
  );
  const contextSubject = contextSubjects.find((candidate) => !isEmpty(candidate));
  return contextSubjects.includes(null) ? null : { ...contextSubject, ...subject };
}
