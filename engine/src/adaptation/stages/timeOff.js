// Stage: removes the sessions that fall in time off. They are not made up later.
import { formatDayMonth } from '../../units/format.js';
import { removeDraft } from '../drafts.js';
import { includesDate, listPeriods } from '../periods.js';

export function applyTimeOff(drafts, state, range) {
  const periods = listPeriods(state, 'timeOff', range);
  if (periods.length === 0) return drafts;
  return drafts.map((draft) => {
    const timeOff = periods.find((period) => includesDate(period, draft.date));
    if (!timeOff) return draft;
    return removeDraft(draft, 'timeOff', `Time off until ${formatDayMonth(timeOff.endDate)}`);
  });
}
