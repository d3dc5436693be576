import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';

import { omitAbsentFields } from '../records.js';
import { MAX_REQUEST_TEXT_LENGTH } from '../schemas/fields.js';
import { isNegated, isQuestion, splitClauses } from './clauses.js';
import { findDestination, listDateMentions, resolveMoveDates } from './dateMentions.js';
import {
  AVAILABLE_DAY_PATTERN,
  COMPLAINT_RULES,
  CORRECTION_PATTERN,
  INSTRUCTION_RULES,
  MOVE_PATTERN,
  NO_CHANGE_PATTERN,
  OTHER_PERSON_PATTERN,
  UNSUPPORTED_SUBJECT_PATTERN,
  WEEK_PATTERN,
} from './phrases.js';
import { isPastTense, parseSubject } from './subjects.js';

const MOVE_RULE = { type: 'move', pattern: MOVE_PATTERN };

/** Returns `{ type, clause, phraseIndex }` for each clause that a rule matches, in the rules' order. */
function matchClauses(clauses, rules) {
  const matches = rules.flatMap(({ type, pattern }) =>
    clauses
      .filter((clause) => pattern.test(clause))
      .map((clause) => ({ type, clause, phraseIndex: clause.search(pattern) })),
  );
  return uniqBy(matches, 'clause');
}

/** Returns the match that says what the athlete wants: an instruction, or else a complaint. */
function findIntent(clauses, canMove) {
  const statements = clauses.filter((clause) => !isQuestion(clause));
  const requests = statements.filter((clause) => !NO_CHANGE_PATTERN.test(clause));
  const rules = canMove ? [...INSTRUCTION_RULES, MOVE_RULE] : INSTRUCTION_RULES;
  const instructions = matchClauses(requests, rules);
  // Beside a question or a refusal, a complaint is only background.
  const isComplaintOnly = instructions.length === 0 && requests.length === clauses.length;
  const matches = isComplaintOnly ? matchClauses(requests, COMPLAINT_RULES) : instructions;
  const intent = matches.find(({ clause, phraseIndex }) => !isNegated(clause, phraseIndex));
  return intent && { ...intent, isComplaint: isComplaintOnly };
}

function hasUnsupportedSubject(clause, { type, date, sport, isLong, isWeekend }) {
  const namesOneSession = date || isLong || type === 'shortenLong';
  const namesSeveralDays = WEEK_PATTERN.test(clause) || (isWeekend && !sport);
  return (namesSeveralDays && !namesOneSession) || UNSUPPORTED_SUBJECT_PATTERN.test(clause);
}

function resolveType(intentType, subject, today) {
  const isReduction = intentType === 'shorter' || intentType === 'easier';
  if (!isReduction) return intentType;
  const isLaterSessionShorter = intentType === 'shorter' && subject.date > today;
  return subject.isLong || subject.isWeekend || isLaterSessionShorter ? 'shortenLong' : 'easier';
}

function parseChange(intent, otherClauses, today) {
  const { type, isComplaint } = intent;
  // "Sunday's ride was too hard" asks for an easier today, and not for a change to Sunday.
  const clause = isComplaint && isPastTense(intent.clause) ? '' : intent.clause;
  const subject = parseSubject({ ...intent, clause }, otherClauses, today);
  // A missed session can still be skipped, but not made easier or harder.
  if (!subject || (subject.date < today && type !== 'skip')) return null;
  return { type: resolveType(type, subject, today), ...subject };
}

/** Tells whether clause offers a day for a move that another clause asks for: "Friday works". */
function offersDay(clause) {
  return AVAILABLE_DAY_PATTERN.test(clause) && !isNegated(clause, clause.length);
}

function parseMove(intent, otherClauses, today) {
  const destination = [intent.clause, ...otherClauses.filter(offersDay)]
    .map((candidate) => findDestination(candidate, today))
    .find(Boolean);
  if (!destination) return null;
  const sourceClauses = otherClauses.filter(
    (other) => !listDateMentions(other, today).some(({ date }) => date === destination.date),
  );
  const clause = intent.clause.replace(destination.text, '');
  const subject = parseSubject({ ...intent, clause }, sourceClauses, today);
  if (!subject) return null;
  const dates = resolveMoveDates(subject.date, destination, today);
  return omitAbsentFields({ type: 'move', ...subject, ...dates });
}

/**
 * Returns `{ type, toDate?, ...subject }`, or null when requestText is unsupported, ambiguous,
 * negated or a question. `type` is easier, harder, move, skip or shortenLong.
 */
export function parseCoachRequest(requestText, { today }) {
  if (requestText.length > MAX_REQUEST_TEXT_LENGTH) return null;
  const clauses = splitClauses(requestText).filter((clause) => !OTHER_PERSON_PATTERN.test(clause));
  const fullText = clauses.join(', ');
  const hasDistantDate = listDateMentions(fullText, today).some(({ date }) => !date);
  if (hasDistantDate || CORRECTION_PATTERN.test(fullText)) return null;
  const intent = findIntent(clauses, findDestination(fullText, today) !== undefined);
  if (!intent) return null;

  const parseIntent = intent.type === 'move' ? parseMove : parseChange;
  const request = parseIntent(intent, without(clauses, intent.clause), today);
  return request && !hasUnsupportedSubject(intent.clause, request) ? request : null;
}
