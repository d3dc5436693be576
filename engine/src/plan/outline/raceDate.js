// The dates on which a race may be set.
import { addDays } from '../../dates.js';
import { CommandError } from '../../errors.js';
import { addWeeks } from './calendar.js';

const MIN_WEEKS_AHEAD = 6;
const MAX_WEEKS_AHEAD = 52;

/** Tells whether the race is today or later. A fitness goal has no race. */
export function isRaceAhead(race, today) {
  return race.date !== null && race.date >= today;
}

/** Returns the inclusive range of race dates, for onboarding or for an edit. */
export function getRaceDateRange({ today }, { isEdit = false } = {}) {
  return {
    minDate: isEdit ? addDays(today, 1) : addWeeks(today, MIN_WEEKS_AHEAD),
    maxDate: addWeeks(today, MAX_WEEKS_AHEAD),
  };
}

/** Throws `raceDateOutOfRange` when the race has a date outside minDate to maxDate. */
export function assertRaceDateInRange({ date }, { minDate, maxDate }) {
  if (date === null || (date >= minDate && date <= maxDate)) return;
  const message = `date must be from ${minDate} to ${maxDate}, received ${date}`;
  throw new CommandError('raceDateOutOfRange', message, { field: 'date', minDate, maxDate });
}
