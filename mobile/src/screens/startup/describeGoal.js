import moment from 'moment';

import { GOAL_LABELS } from '../../utils/labels.js';

/** Formats a race, past or future, as "Olympic · 20 Jun 2027". */
export function describeGoal({ distance, date }) {
  if (!date) return 'Fitness, with no race';
  return `${GOAL_LABELS[distance]} · ${moment.utc(date).format('D MMM YYYY')}`;
}
