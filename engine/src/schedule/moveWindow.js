import { countDaysBetween } from '../dates.js';
import { getBaselineDate } from './lookup.js';

/** The most days between a session's date and its baseline date, after any number of moves. */
export const MAX_MOVE_DAYS = 7;

/** Tells whether date is within MAX_MOVE_DAYS of the baseline date of sessionId. */
export function isInMoveWindow(sessionId, date) {
  return Math.abs(countDaysBetween(getBaselineDate(sessionId), date)) <= MAX_MOVE_DAYS;
}
