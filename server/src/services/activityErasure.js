import { addMilliseconds } from '@tercet/engine';
import max from 'lodash/max.js';
import omit from 'lodash/omit.js';

const FIGURE_FIELDS = [
  'start',
  'durationSec',
  'movingDurationSec',
  'distanceM',
  'avgHr',
  'avgPowerW',
];

/**
 * Returns activity as deleted and without its figures, with an updatedAt that replaces the
 * original on every phone. Returns activity itself when it is already erased.
 */
export function eraseActivity(activity, now) {
  if (!FIGURE_FIELDS.some((field) => field in activity)) return activity;
  return {
    ...omit(activity, FIGURE_FIELDS),
    deletedAt: activity.deletedAt ?? now,
    updatedAt: max([now, addMilliseconds(activity.updatedAt, 1)]),
  };
}
