// Finds the forms that a message calls for, each with the initial values that its text gives.
import compact from 'lodash/compact.js';

import { omitAbsentFields } from '../records.js';
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { parsePeriod } from './dateMentions.js';
import { isAboutOtherPerson, isNegated } from './mood.js';
import {
  EQUIPMENT_WORDS,
  TIME_OFF_WORDS,
  TRAVEL_WORDS,
  UNAVAILABLE_WORDS,
} from './vocabulary/equipment.js';
import {
  BODY_PARTS,
  EXERCISE_WORDS,
  ILLNESS_WORDS,
  PAIN_WORDS,
  RECOVERED_WORDS,
  SEVERITY_WORDS,
} from './vocabulary/health.js';
import { RACE_CHANGE_WORDS, SPORT_WORDS } from './vocabulary/sessions.js';
import { endsWithPhrase, hasPhrase, listMatches, listMatchingKeys } from './wordLists.js';

const DENIALS = ['no', 'not', 'dont', 'no longer', 'no more', 'not in', 'nothing', 'be a'];

/** Tells whether clause has a phrase of wordList, and denies none of them. */
function affirmsPhrase(clause, wordList) {
  const matches = listMatches(clause, wordList);
  return (
    matches.length > 0 &&
    !matches.some(({ index }) => endsWithPhrase(clause.slice(0, index), DENIALS))
  );
}

/** Tells whether clause is about the athlete's own, continuing condition. */
function isOwnCondition(clause) {
  const isRecovered = listMatches(clause, RECOVERED_WORDS).some(
    ({ phrase, index }) => phrase === 'anymore' || !isNegated(clause, index),
  );
  return !isRecovered && (!isAboutOtherPerson(clause) || hasPhrase(clause, ['me']));
}

function findInjuryForm(clauses, text) {
  const bodyParts = hasPhrase(text, EXERCISE_WORDS) ? [] : Object.values(BODY_PARTS).flat();
  if (!clauses.some((clause) => affirmsPhrase(clause, [...PAIN_WORDS, ...bodyParts]))) return null;
  const sport = [SPORT_WORDS, BODY_PARTS]
    .flatMap((wordLists) => listMatchingKeys(text, wordLists))
    .find((key) => TRIATHLON_SPORTS.includes(key));
  const [severity] = listMatchingKeys(text, SEVERITY_WORDS);
  return { name: 'injury', values: omitAbsentFields({ sport, severity }) };
}

function findEquipmentForm(clauses, period) {
  // A trip starts with all equipment missing, whichever of it the text names.
  if (clauses.some((clause) => affirmsPhrase(clause, TRAVEL_WORDS))) {
    return { name: 'trip', values: period };
  }
  const missingEquipment = listMatchingKeys(
    clauses.filter((clause) => affirmsPhrase(clause, UNAVAILABLE_WORDS)).join(' , '),
    EQUIPMENT_WORDS,
  );
  if (missingEquipment.length === 0) return null;
  return { name: 'outage', values: { missingEquipment, ...period } };
}

/**
 * Returns `{ name, values }` for each form: injury, illness, outage, trip, timeOff or race. A trip
 * comes with timeOff, since the athlete may not train on it. skipsPeriod always adds timeOff.
 */
export function listForms(clauses, { skipsPeriod, today }) {
  const text = clauses.join(' , ');
  const period = parsePeriod(text, today);
  const conditionClauses = clauses.filter(isOwnCondition);
  const isIll = conditionClauses.some((clause) => affirmsPhrase(clause, ILLNESS_WORDS));
  const equipmentForm = findEquipmentForm(clauses, period);
  const isTimeOff =
    skipsPeriod || equipmentForm?.name === 'trip' || affirmsPhrase(text, TIME_OFF_WORDS);
  return compact([
    findInjuryForm(conditionClauses, text),
    isIll && { name: 'illness', values: { cause: 'illness', ...period } },
    equipmentForm,
    isTimeOff && !isIll && { name: 'timeOff', values: { cause: 'break', ...period } },
    hasPhrase(text, RACE_CHANGE_WORDS) && { name: 'race', values: {} },
  ]);
}
