// Turns an instruction or a complaint into requests. Each request has a list of readings: one when
// it is clear, several when it is ambiguous and none when it is unreadable.
import pick from 'lodash/pick.js';

import { parseAmount } from './amounts.js';
import { isTimeLimit } from './complaints.js';
import { listDateMentions } from './dateMentions.js';
import { listMoveReadings, parseSwitchedDates } from './moves.js';
import { completeSubject, listNamedSubjects, removeReasons } from './subjects.js';
import { PERIOD_WORDS, UNREADABLE_SELECTIONS } from './vocabulary/sessions.js';
import { hasPhrase } from './wordLists.js';

/** Tells whether an instruction is about several days: "skip this week". */
export function coversPeriod({ type, clause }, today) {
  if (type === 'move' || type === 'switchDays') return false;
  const text = removeReasons(clause);
  const [{ date, sport, isLong, isWeekend }] = listNamedSubjects(text, today);
  if (date) return hasPhrase(text, ['until', 'till', 'through']);
  if (isLong) return hasPhrase(text, ['next week', 'next weeks', 'next weekend', 'next weekends']);
  const namesOneSession = sport || type === 'shorten' || hasPhrase(text, ['session']);
  return hasPhrase(text, PERIOD_WORDS) || Boolean(isWeekend && !namesOneSession);
}

function createShortenRequest(subject, amount, today) {
  const isLong = subject.isLong || subject.isWeekend;
  const namesSession = isLong || subject.sport || subject.isNext;
  if (amount?.maxMinutes !== undefined && !namesSession) {
    return { type: 'limitDay', date: subject.date ?? today, ...amount };
  }
  return { type: isLong ? 'shortenLong' : 'shorten', ...subject, ...amount };
}

function createRequest({ type, clause, isComplaint }, subject, otherClauses, today) {
  // A long session is easy already, so "too much" refers to its duration.
  if (type === 'easier' && isComplaint && subject.isLong)
    return { type: 'shortenLong', ...subject };
  if (type !== 'shorten') return { type, ...subject };
  const amount = parseAmount(clause) ?? parseAmount(otherClauses.find(isTimeLimit) ?? '');
  return createShortenRequest(subject, amount, today);
}

/** Returns the readings of each request of instruction. "Skip Thursday and Friday" has two requests. */
export function listRequestReadings(instruction, otherClauses, today) {
  const { type, clause } = instruction;
  const hasDistantDate = listDateMentions(clause, today).some(({ date }) => !date);
  if (type === 'switchDays' && !hasDistantDate) {
    return [[{ type, ...parseSwitchedDates(clause, today) }]];
  }
  const selectionText = clause.replace('everything today', 'today');
  if (hasDistantDate || hasPhrase(selectionText, UNREADABLE_SELECTIONS)) return [[]];
  if (type === 'move') return [listMoveReadings(instruction, otherClauses, today)];

  const text = removeReasons(clause);
  // In "tomorrow's swim and run", the day belongs to both.
  const sharedFields = pick(listNamedSubjects(text, today)[0], 'date');
  // A missed session can be skipped or moved, but not made easier, shorter or harder.
  const isChangeable = ({ date = today }) => date >= today || type === 'skip';
  const contextClauses = otherClauses.filter((other) =>
    listNamedSubjects(removeReasons(other), today).every(isChangeable),
  );
  return text.split(' and ').map((part) =>
    listNamedSubjects(part, today)
      .flatMap((subject) =>
        completeSubject(
          { ...sharedFields, ...subject },
          { instruction, otherClauses: contextClauses },
          today,
        ),
      )
      .filter(isChangeable)
      .map((subject) => createRequest(instruction, subject, otherClauses, today)),
  );
}
