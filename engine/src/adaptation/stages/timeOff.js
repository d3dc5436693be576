// Stage: removes the drafts whose date is in a timeOff period.
import { formatDayMonth } from '../../units/format.js';
import { mapDraftsInPeriods, removeDraft } from '../drafts.js';
import { listPeriods } from '../periods.js';

const CAUSE_TEXTS = { illness: 'Illness', break: 'Time off' };

function describeTimeOff({ startDate, endDate, cause = 'break' }) {
  return { startDate, endDate, text: `${CAUSE_TEXTS[cause]} until ${formatDayMonth(endDate)}` };
}

export function applyTimeOff(drafts, state, range) {
  const periods = listPeriods(state, 'timeOff', range).map(describeTimeOff);
  return mapDraftsInPeriods(drafts, periods, (draft, { text }) =>
    removeDraft(draft, 'timeOff', text),
  );
}
