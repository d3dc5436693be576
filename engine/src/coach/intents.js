// Selects the clauses of a message that give its intents.
import compact from 'lodash/compact.js';
import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { parseAmount } from './amounts.js';
import { findComplaint, isTimeLimit } from './complaints.js';
import { findInstruction } from './instructions.js';
import { isPastTense, isQuestion } from './mood.js';
import { namesSubject } from './subjects.js';
import {
  CORRECTION_WORDS,
  DISMISS_WORDS,
  DISMISSED_WORDS,
  KEEP_WORDS,
  REFUSALS,
} from './vocabulary/changes.js';
import { TENTATIVE_OPENERS } from './vocabulary/grammar.js';
import { hasPhrase, replacePhrases, startsWithPhrase } from './wordLists.js';

// Of several complaints, the one whose type comes first here decides.
const COMPLAINT_PRECEDENCE = ['shorten', 'skip', 'easier', 'harder'];

function isDismissal(clause) {
  return DISMISS_WORDS.includes(replacePhrases(clause, DISMISSED_WORDS));
}

function markUncertain(intent) {
  return { ...intent, certainty: 'uncertain' };
}

/**
 * Returns `{ clauses, isUndo }`, without what the message itself withdraws. "Cancel that" withdraws
 * an earlier instruction, skips a session that an earlier clause names, or else is an undo.
 */
export function resolveWithdrawals(clauses, today) {
  const isInstruction = (clause) =>
    ['certain', 'verbless'].includes(findInstruction(clause, today)?.certainty);
  const isUndoClause = (clause) =>
    isInstruction(clause) && findInstruction(clause, today).type === 'undo';
  const index = clauses.findLastIndex(
    (clause) =>
      isDismissal(clause) || REFUSALS.includes(clause) || hasPhrase(clause, CORRECTION_WORDS),
  );
  const earlierClauses = clauses.slice(0, Math.max(index, 0));
  const hasUndoClause = clauses.some(isUndoClause);
  if (!hasUndoClause && earlierClauses.some(isInstruction)) {
    return { clauses: clauses.slice(index + 1), isUndo: false };
  }
  const hasSession = earlierClauses.some(
    (clause) => namesSubject(clause, today) || findComplaint(clause),
  );
  const isUndo = hasUndoClause || (clauses.some(isDismissal) && !hasSession);
  const isKept = (clause) => !isUndo || !(isUndoClause(clause) || isDismissal(clause));
  return { clauses: clauses.filter(isKept), isUndo };
}

/** Returns certain instructions as intents, with the duration of an `easier` as one more. */
function combineInstructions(instructions, clauses) {
  // "Skip the run, I'll do it tomorrow" is one move.
  const hasMoveOfSame = instructions.some(
    ({ type, clause }) => type === 'move' && hasPhrase(clause, ['it']),
  );
  const intents = instructions.filter(({ type }) => type !== 'skip' || !hasMoveOfSame);
  const durationClause = clauses.find(
    (clause) => isTimeLimit(clause) || (clause === intents[0].clause && parseAmount(clause)),
  );
  return durationClause && intents.every(({ type }) => type === 'easier' || type === 'harder')
    ? [{ clause: durationClause, type: 'shorten', certainty: 'certain' }, ...intents]
    : intents;
}

/** Returns the complaints that imply a change, unless the message refuses that change. */
function listComplaints(clauses, instructions) {
  if (clauses.some((clause) => hasPhrase(clause, KEEP_WORDS))) return [];
  const negations = instructions.filter(({ certainty }) => certainty === 'negated');
  const complaints = compact(
    clauses
      .filter((clause) => !negations.some((other) => other.clause === clause))
      .map(findComplaint),
  ).filter(({ type }) => !negations.some((negation) => negation.type === type));
  return COMPLAINT_PRECEDENCE.flatMap((type) => complaints.filter((other) => other.type === type));
}

/** Returns the instructions of clauses, each with a certainty of certain, uncertain or negated. */
function listInstructions(clauses, { hasQuestionMark, isPolite, today }) {
  const instructions = compact(clauses.map((clause) => findInstruction(clause, today))).filter(
    ({ type, certainty }) => type !== 'undo' && (certainty !== 'remark' || isPolite),
  );
  // "Harder please" asks for a change, but "slow and harder today" does not.
  const isRequest = isPolite || (instructions.length === clauses.length && !hasQuestionMark);
  return instructions.map((instruction) =>
    ['verbless', 'remark'].includes(instruction.certainty)
      ? { ...instruction, certainty: isRequest ? 'certain' : 'uncertain' }
      : instruction,
  );
}

/** Returns the intents of a message without a certain instruction. */
function listImpliedIntents(clauses, { uncertainInstructions, complaints }, message) {
  const timeLimits = complaints.filter(({ clause }) => isTimeLimit(clause));
  if (timeLimits.length > 0) {
    // "I ran today, only 20 minutes" is a report.
    const isReport =
      (clauses.some(isPastTense) || message.hasQuestionMark) &&
      !timeLimits.some(({ clause }) => hasPhrase(clause, ['have', 'got', 'can']));
    return isReport ? timeLimits.map(markUncertain) : timeLimits;
  }
  const complaint = complaints.find(({ certainty }) => certainty === 'certain');
  // Beside a form, a question or another possible change, a complaint may be only background.
  const isBackground =
    message.hasForm ||
    clauses.some(isQuestion) ||
    (message.hasQuestionMark && uncertainInstructions.length === 0) ||
    uncertainInstructions.some(({ type }) => type !== complaint?.type && type !== 'harder');
  if (complaint && !isBackground) return [complaint];
  return uniqBy([...uncertainInstructions, ...complaints], 'type').map(markUncertain);
}

/**
 * Returns the intents of clauses, each `{ clause, type, certainty }`. An instruction takes precedence
 * over a complaint. `message` is `{ hasForm, hasQuestionMark, isPolite, today }`.
 */
export function listIntents(clauses, message) {
  const instructions = listInstructions(clauses, message);
  const complaints = listComplaints(clauses, instructions);
  const { certain = [], uncertain: uncertainInstructions = [] } = groupBy(
    instructions,
    'certainty',
  );
  if (certain.length === 0) {
    return listImpliedIntents(clauses, { uncertainInstructions, complaints }, message);
  }
  const isTentative = clauses.some(
    (clause) => clause === 'dont' || startsWithPhrase(clause, TENTATIVE_OPENERS),
  );
  const contradictsHarder =
    message.hasForm || clauses.some(isQuestion) || complaints.some(({ type }) => type === 'easier');
  const intents = combineInstructions(certain, clauses).map((intent) =>
    isTentative || (intent.type === 'harder' && contradictsHarder) ? markUncertain(intent) : intent,
  );
  return [...intents, ...differenceBy(uncertainInstructions, intents, 'type')];
}
