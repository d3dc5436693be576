// Reads the days of a move and of a switch.
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../dates.js';
import { findWeekdayDate, listDateMentions, parseDayCount } from './dateMentions.js';
import { completeSubject, describesObstacle, listNamedSubjects } from './subjects.js';
import { SESSION_WORDS } from './vocabulary/sessions.js';
import { endsWithPhrase, hasPhrase, parseWordList, startsWithPhrase } from './wordLists.js';

const DESTINATION_PREFIXES = parseWordList('to, until, till, til, onto, into, for, with, 2');
const SOURCE_PREFIXES = parseWordList('from, of, than, not');
const SOURCE_SUFFIXES = ['s', 'long', ...SESSION_WORDS];
const EARLIER_WORDS = parseWordList('earlier, sooner, early, forward, up');

/** Returns the days of clause that can be a destination: "on Friday", but not "Friday's ride". */
export function listPossibleDestinations(clause, today) {
  return listDateMentions(clause, today).filter(
    ({ date, prefix, suffix }) =>
      date &&
      !endsWithPhrase(prefix, SOURCE_PREFIXES) &&
      !startsWithPhrase(suffix, SOURCE_SUFFIXES),
  );
}

/** Returns the day of clause that follows a preposition such as "to", or undefined. */
export function findMarkedDestination(clause, today) {
  return listPossibleDestinations(clause, today).findLast(({ prefix }) =>
    endsWithPhrase(prefix, DESTINATION_PREFIXES),
  );
}

/** On a Sunday, "Saturday to Sunday" and "today to Sunday" both end on next Sunday. */
function resolveDestination(sourceDate, { date, isWeekday }, today) {
  const isNextWeek =
    countDaysBetween(date, sourceDate) >= DAYS_PER_WEEK - 1 ||
    (date === today && sourceDate === today);
  return isWeekday && isNextWeek ? addDays(date, DAYS_PER_WEEK) : date;
}

/** Returns the moves of subject to destination. Without a destination or a source, it offers two. */
function listMoves(subject, destination, today) {
  const createMove = (fields) => ({ type: 'move', ...subject, ...fields });
  const sourceDate = subject.date ?? today;
  const yesterday = addDays(today, -1);
  if (!destination) {
    const firstDate = sourceDate < today ? today : addDays(sourceDate, 1);
    return [firstDate, addDays(firstDate, 1)].map((toDate) => createMove({ toDate }));
  }
  const toDate = resolveDestination(sourceDate, destination, today);
  if (endsWithPhrase(destination.prefix, ['with']) && !subject.sport && !subject.isLong) {
    return [{ type: 'switchDays', date: sourceDate, toDate }];
  }
  if (toDate !== today) return [createMove({ toDate })];
  if (Object.keys(subject).length === 0) {
    return [yesterday, addDays(today, 1)].map((date) => createMove({ date, toDate }));
  }
  // On a Wednesday, "move Tuesday's run to today" means the run that was just missed.
  const namesYesterday = sourceDate === addDays(yesterday, DAYS_PER_WEEK);
  return [createMove(namesYesterday ? { date: yesterday, toDate } : { toDate })];
}

function findOwnDestination({ clause, acceptsAnyDay }, today) {
  const hasTwoDays = listDateMentions(clause, today).length > 1;
  return (
    findMarkedDestination(clause, today) ??
    (acceptsAnyDay || hasTwoDays ? listPossibleDestinations(clause, today).at(-1) : undefined)
  );
}

/** Returns the readings of a move instruction. Another clause can offer the day: "I'm free Friday". */
export function listMoveReadings(instruction, otherClauses, today) {
  const [clause, alternativeText = ''] = instruction.clause.split(' or ');
  const destination = findOwnDestination({ ...instruction, clause }, today);
  const dayCount = destination ? undefined : parseDayCount(clause);
  const offerClause = otherClauses.find(
    (other) =>
      !destination && !describesObstacle(other) && listPossibleDestinations(other, today).length,
  );
  const sourceText = destination
    ? `${destination.prefix} ${destination.suffix.replace(/^not .*/, '')}`.trim()
    : clause;
  const sourceClauses = otherClauses.filter(
    (other) =>
      other !== offerClause &&
      !listDateMentions(other, today).some(({ date }) => date === destination?.date),
  );
  const subjects = listNamedSubjects(sourceText, today).flatMap((subject) =>
    completeSubject(subject, { instruction, otherClauses: sourceClauses }, today),
  );
  if (dayCount) {
    const dayShift = hasPhrase(clause, EARLIER_WORDS) ? -dayCount : dayCount;
    return subjects.map((subject) =>
      subject.date || Object.keys(subject).length === 0
        ? { type: 'move', ...subject, toDate: addDays(subject.date ?? today, dayShift) }
        : { type: 'shift', ...subject, dayShift },
    );
  }
  const destinations = [
    destination ?? listPossibleDestinations(offerClause ?? '', today)[0],
    ...listPossibleDestinations(alternativeText, today),
  ];
  return subjects.flatMap((subject) =>
    destinations.flatMap((candidate) => listMoves(subject, candidate, today)),
  );
}

/** Returns `{ date, toDate }` of the two days that clause exchanges, or null. */
export function parseSwitchedDates(clause, today) {
  const [first, second, third] = listDateMentions(clause, today);
  if (!first && hasPhrase(clause, ['weekend', 'weekends'])) {
    const date = findWeekdayDate('saturday', today);
    return { date, toDate: addDays(date, 1) };
  }
  // "Switch today's run to Friday" is a move.
  if (!second || third || endsWithPhrase(second.prefix, ['to'])) return null;
  return { date: first.date, toDate: resolveDestination(first.date, second, today) };
}
