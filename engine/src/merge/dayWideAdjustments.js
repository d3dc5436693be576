import differenceBy from 'lodash/differenceBy.js';
import omit from 'lodash/omit.js';

import { reapplyAdjustments } from '../plan/commands/editAdjustments.js';
import { saveRecords } from '../records.js';

function getSessionTypeKey({ type, sessionId }) {
  return `${type}:${sessionId}`;
}

/**
 * adjustments were made on one phone's plan. Where they skip or ease a whole day of it, extends them
 * to the sessions that the merged state has on that day.
 */
export function extendDayWideAdjustments(state, { plan, adjustments }, context) {
  const previousState = { ...state, adjustments, plan: omit(plan, 'checkpoint') };
  const reapplied = reapplyAdjustments(previousState, { ...state, adjustments }, plan, context);
  const copies = differenceBy(
    reapplied.state.adjustments,
    state.adjustments,
    getSessionTypeKey,
  ).filter(({ type }) => type !== 'move');
  return saveRecords(state, 'adjustments', copies, context);
}
