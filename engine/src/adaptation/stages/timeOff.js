// Stage: removes the drafts whose date is in a timeOff period.
import { formatDayMonth } from '../../units/format.js';
import { removeDraft } from '../drafts.js';
import { includesDate, listPeriods } from '../periods.js';

const CAUSE_TEXTS = { illness: 'Illness', break: 'Time off' };

export function applyTimeOff(drafts, state, range) {
  const periods = listPeriods(state, 'timeOff', range);
  if (periods.length === 0) return drafts;
  return drafts.map((draft) => {
    const timeOff = periods.find((period) => includesDate(period, draft.date));
    if (!timeOff) return draft;
    const { cause = 'break', endDate } = timeOff;
    return removeDraft(draft, 'timeOff', `${CAUSE_TEXTS[cause]} until ${formatDayMonth(endDate)}`);
  });
}
