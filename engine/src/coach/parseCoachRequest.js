import minBy from 'lodash/minBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { omitAbsentFields } from '../records.js';
import { MAX_REQUEST_TEXT_LENGTH } from '../schemas/fields.js';
import { isNegated, isQuestion, splitClauses } from './clauses.js';
import { listDateMentions, parseMoveDates } from './dateMentions.js';
import {
  COMPLAINT_RULES,
  INSTRUCTION_RULES,
  LONG_SESSION_PATTERN,
  MOVE_PATTERN,
  NO_CHANGE_PATTERN,
  OTHER_PERSON_PATTERN,
  SPORT_PATTERNS,
  UNSUPPORTED_SUBJECT_PATTERN,
  WEEK_PATTERN,
} from './phrases.js';

const MOVE_RULE = { type: 'move', pattern: MOVE_PATTERN };

/** Returns `{ type, clause, isNegated }` for each clause that a rule matches, in the rules' order. */
function matchClauses(clauses, rules) {
  const matches = rules.flatMap(({ type, pattern }) =>
    clauses
      .filter((clause) => pattern.test(clause))
      .map((clause) => ({ type, clause, isNegated: isNegated(clause, clause.search(pattern)) })),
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
  return matches.find((match) => !match.isNegated);
}

function findFirstSport(text) {
  const sports = Object.keys(SPORT_PATTERNS).filter((sport) => SPORT_PATTERNS[sport].test(text));
  return minBy(sports, (sport) => text.search(SPORT_PATTERNS[sport]));
}

/** Returns the `{ date?, sport?, isLong? }` that text names. */
function parseSubject(text, today) {
  return omitAbsentFields({
    date: listDateMentions(text, today).find(({ date }) => date >= today)?.date,
    sport: findFirstSport(text),
    isLong: LONG_SESSION_PATTERN.test(text) || undefined,
  });
}

function hasUnsupportedSubject(clause, subject) {
  const isWholeWeek = WEEK_PATTERN.test(clause) && !subject.isLong && !subject.date;
  return isWholeWeek || UNSUPPORTED_SUBJECT_PATTERN.test(clause);
}

function resolveType(intentType, subject, today) {
  const isReduction = intentType === 'shorter' || intentType === 'easier';
  if (!isReduction) return intentType;
  const isLaterSessionShorter = intentType === 'shorter' && subject.date > today;
  return subject.isLong || isLaterSessionShorter ? 'shortenLong' : 'easier';
}

/**
 * Returns `{ type, date?, sport?, isLong?, toDate? }`, or null when requestText is unsupported,
 * negated or a question. `type` is easier, harder, move, skip or shortenLong.
 */
export function parseCoachRequest(requestText, { today }) {
  if (requestText.length > MAX_REQUEST_TEXT_LENGTH) return null;
  const clauses = splitClauses(requestText).filter((clause) => !OTHER_PERSON_PATTERN.test(clause));
  const fullText = clauses.join(', ');
  if (listDateMentions(fullText, today).some(({ date }) => !date)) return null;
  const moveDates = parseMoveDates(fullText, today);
  const intent = findIntent(clauses, moveDates !== null);
  if (!intent) return null;

  // In "can't swim today, skip it", another clause names the session.
  const clauseSubject = parseSubject(intent.clause, today);
  const namesSession = clauseSubject.sport || clauseSubject.isLong || clauseSubject.date === today;
  const subject = { ...(!namesSession && parseSubject(fullText, today)), ...clauseSubject };
  if (hasUnsupportedSubject(intent.clause, subject)) return null;

  const type = resolveType(intent.type, subject, today);
  const dates = type === 'move' && (parseMoveDates(intent.clause, today) ?? moveDates);
  return omitAbsentFields({ type, ...subject, ...dates });
}
