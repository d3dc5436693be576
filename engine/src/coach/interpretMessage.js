import isMatch from 'lodash/isMatch.js';
import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';

import { MAX_REQUEST_TEXT_LENGTH } from '../schemas/fields.js';
import { hasDistance } from './amounts.js';
import { normalizeText, splitClauses } from './clauses.js';
import { formatRequest } from './formatRequest.js';
import { listForms } from './forms.js';
import { findInstruction } from './instructions.js';
import { listIntents, resolveWithdrawals } from './intents.js';
import { hasOnlyNeutralWords, isQuestion } from './mood.js';
import { coversPeriod, listRequestReadings } from './readings.js';
import { listNamedSubjects } from './subjects.js';
import { hasUrgentSymptom } from './symptoms.js';
import {
  IMPERATIVES,
  OTHER_IMPERATIVES,
  POLITE_WORDS,
  REQUEST_OPENERS,
} from './vocabulary/grammar.js';
import { SESSION_WORDS } from './vocabulary/sessions.js';
import { hasPhrase, startsWithPhrase } from './wordLists.js';

const MAX_SUGGESTION_COUNT = 4;
// A message over MAX_REQUEST_TEXT_LENGTH is still searched for symptoms, up to this length.
const MAX_SYMPTOM_TEXT_LENGTH = 5000;
const INSTRUCTION_OPENERS = [...REQUEST_OPENERS, ...IMPERATIVES, ...OTHER_IMPERATIVES, 'make'];
const EMPTY_RESULT = { request: null, suggestions: [], forms: [], isUndo: false, isPartial: false };

function isUnsupportedRequest(clause, today) {
  if (findInstruction(clause, today)) return false;
  const hasObject = hasPhrase(clause, SESSION_WORDS) || !hasOnlyNeutralWords(clause);
  const isRequest = startsWithPhrase(clause, INSTRUCTION_OPENERS) && hasObject;
  return isRequest || isQuestion(clause) || hasPhrase(clause, ['longer']);
}

/** Returns `{ request, suggestions, isPartial }`. Only the first clear request is proposed. */
function selectRequest(intents, clauses, today) {
  const candidates = intents.flatMap((intent) =>
    listRequestReadings(intent, without(clauses, intent.clause), today).map((readings) => ({
      readings,
      isClear:
        intent.certainty === 'certain' && readings.length === 1 && !coversPeriod(intent, today),
    })),
  );
  const request = candidates.find(({ isClear }) => isClear)?.readings[0] ?? null;
  const suggestions = uniqBy(
    candidates.flatMap(({ readings }) => readings),
    (reading) => formatRequest(reading, { today }),
  ).filter((reading) => !request || !isMatch({ date: today, ...request }, reading));
  const intentClauses = intents.map(({ clause }) => clause);
  const hasRemainder =
    suggestions.length > 0 ||
    candidates.some(({ readings }) => readings.length === 0) ||
    intents.some(({ type, clause }) => type === 'shorten' && hasDistance(clause)) ||
    without(clauses, ...intentClauses).some((clause) => isUnsupportedRequest(clause, today));
  return { request, suggestions, isPartial: request !== null && hasRemainder };
}

function getReplyType({ request, isUndo, forms, suggestions }) {
  if (request) return 'proposal';
  if (isUndo) return 'undo';
  if (forms.length > 0) return 'form';
  return suggestions.length > 0 ? 'clarify' : 'unsupported';
}

/**
 * Returns the interpretation of messageText:
 * - `type`: medical, tooLong, proposal, undo, form, clarify or unsupported;
 * - `request`: the change to propose, or null; `isPartial`: the message asks for more than that;
 * - `suggestions`: other requests that it may mean; `forms`: the result of listForms;
 * - `isUndo`: it withdraws the last proposal.
 */
export function interpretMessage(messageText, { today }) {
  const text = normalizeText(messageText.slice(0, MAX_SYMPTOM_TEXT_LENGTH));
  if (hasUrgentSymptom(text)) return { ...EMPTY_RESULT, type: 'medical' };
  if (messageText.length > MAX_REQUEST_TEXT_LENGTH) return { ...EMPTY_RESULT, type: 'tooLong' };

  const allClauses = splitClauses(text);
  const { clauses, isUndo } = resolveWithdrawals(allClauses, today);
  const hasForm = listForms(allClauses, { today }).length > 0;
  const hasQuestionMark = messageText.includes('?');
  const isPolite = hasPhrase(text, POLITE_WORDS);
  const intents = listIntents(clauses, { hasForm, hasQuestionMark, isPolite, today });
  const skipsPeriod = intents.some(
    (intent) =>
      intent.type === 'skip' &&
      coversPeriod(intent, today) &&
      !listNamedSubjects(intent.clause, today)[0].sport,
  );
  const { request, suggestions, isPartial } = selectRequest(intents, clauses, today);
  const result = {
    request,
    suggestions: suggestions
      .filter(({ type }) => !(type === 'harder' && hasForm) && !(type === 'skip' && skipsPeriod))
      .slice(0, MAX_SUGGESTION_COUNT),
    forms: listForms(allClauses, { skipsPeriod, today }),
    isUndo,
    isPartial,
  };
  return { type: getReplyType(result), ...result };
}

/**
 * Returns `{ type, ...subject }`, or null when requestText asks for no clear change. `type` is
 * easier, harder, skip, move (`toDate`), shift (`dayShift`), switchDays (`date`, `toDate`), limitDay
 * (`date`, `maxMinutes`), or shorten or shortenLong (with a result of parseAmount, if any).
 */
export function parseCoachRequest(requestText, context) {
  return interpretMessage(requestText, context).request;
}
