// Finds the sessions that a clause is about: `{ date?, sport?, isLong?, isNext?, isWeekend? }`.
import isEmpty from 'lodash/isEmpty.js';
import uniq from 'lodash/uniq.js';

import { addDays } from '../dates.js';
import { omitAbsentFields } from '../records.js';
import { parseAmount } from './amounts.js';
import { listDateMentions } from './dateMentions.js';
import { hasOnlyNeutralWords, isPastTense } from './mood.js';
import { MISSED_WORDS } from './vocabulary/grammar.js';
import { OBSTACLE_WORDS } from './vocabulary/complaints.js';
import {
  DAY_WORDS,
  LENGTH_PHRASES,
  LONG_SESSION_WORDS,
  SESSION_WORDS,
  SPORT_WORDS,
} from './vocabulary/sessions.js';
import { hasPhrase, listMatchingKeys, replacePhrases, startsWithPhrase } from './wordLists.js';

const NOUN_PHRASE_WORDS = ['the', 'my', 'a', 'that', 'last', 's', 'on', 'long', 'big', 'weekend'];
const NOUN_PHRASE = `( (${[...NOUN_PHRASE_WORDS, 'race', ...DAY_WORDS, ...SESSION_WORDS].join('|')})\\b)+`;
// A reason or a comparison names another session: "sore from Sunday's ride".
const REASON_PATTERN = new RegExp(
  `\\b((?<!day )after|before|since|than|ahead of|fresh for|(?<!min )from|instead of|(?<=\\w )(?<!im )not)${NOUN_PHRASE}`,
  'g',
);
const NEXT_SESSION_PHRASES = ['long', 'one', ...SESSION_WORDS].map((word) => `next ${word}`);

export function removeReasons(clause) {
  return clause.replace(REASON_PATTERN, '').replace(/ +/g, ' ').trim();
}

/** Returns a subject for each combination of the days and sports in text; at least one. */
export function listNamedSubjects(text, today) {
  const dates = uniq(listDateMentions(text, today).map(({ date }) => date));
  if (dates.length === 0) dates.push(hasPhrase(text, ['missed']) ? addDays(today, -1) : null);
  const sports = listMatchingKeys(text, SPORT_WORDS);
  const isSportOfWeek = sports.length > 0 && hasPhrase(text, ['this week', 'this weeks']);
  const flags = {
    isLong: hasPhrase(replacePhrases(text, LENGTH_PHRASES), LONG_SESSION_WORDS) || null,
    isNext: hasPhrase(text, NEXT_SESSION_PHRASES) || isSportOfWeek || null,
    isWeekend: hasPhrase(text, ['weekend', 'weekends']) || null,
  };
  return dates.flatMap((date) =>
    (sports.length > 0 ? sports : [null]).map((sport) =>
      omitAbsentFields({ date, sport, ...flags }),
    ),
  );
}

export function namesSubject(clause, today) {
  return !isEmpty(listNamedSubjects(removeReasons(clause), today)[0]);
}

/** Tells whether clause names the session to change, as "I can't swim tomorrow" does. */
export function describesObstacle(clause) {
  return hasPhrase(clause, [...OBSTACLE_WORDS, ...MISSED_WORDS]) || parseAmount(clause) !== null;
}

/** Tells whether clause starts with a session, as "Saturday's ride looks big" does. */
function introducesSession(clause) {
  const openers = ['the', 'my', 'that', 'about', ...DAY_WORDS.map((day) => `${day} s`)];
  return (
    startsWithPhrase(clause, openers) &&
    hasOnlyNeutralWords(clause.split(' ').slice(1, 3).join(' '), 'is')
  );
}

/** Tells whether an instruction points at a day or session that another clause names. */
function refersBack({ clause }) {
  const hasPronoun =
    hasPhrase(clause, ['it', 'that']) && !hasPhrase(clause, ['take it', 'keep it']);
  return hasPronoun || parseAmount(clause) !== null;
}

/**
 * Returns the readings of subject, completed from the first of otherClauses that names a session.
 * There are two when that may be only a reason: "I race on Saturday, skip the run".
 */
export function completeSubject(subject, { instruction, otherClauses }, today) {
  if (subject.date || subject.isLong || subject.isNext) return [subject];
  // A past session is a reason, unless it was missed or is the "it" of a move.
  const movesIt = instruction.type === 'move' && refersBack(instruction);
  const isMissed = (other) =>
    hasPhrase(other, MISSED_WORDS) ||
    (movesIt && hasPhrase(other, ['didnt … yesterday']) && hasPhrase(other, SESSION_WORDS));
  const clause = otherClauses
    .filter((other) => !isPastTense(removeReasons(other)) || isMissed(other))
    .find((other) => namesSubject(other, today));
  if (!clause) return [subject];
  const subjects = listNamedSubjects(removeReasons(clause), today)
    .filter(({ sport }) => !sport || !subject.sport || sport === subject.sport)
    .map((other) => ({ ...other, ...subject }));
  if (subjects.length === 0) return [subject];
  const isToday = subjects.every(({ date = today, isWeekend }) => date === today && !isWeekend);
  const isCertain =
    isToday ||
    (refersBack(instruction) && !hasPhrase(clause, ['race'])) ||
    describesObstacle(clause) ||
    introducesSession(clause);
  return isCertain ? subjects : [subject, ...subjects];
}
