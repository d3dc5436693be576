import { addMilliseconds, eraseActivity } from '@tercet/engine';
import max from 'lodash/max.js';

/** Returns activities without their metrics, in versions that replace the originals in a sync. */
export function eraseActivities(activities, now) {
  return activities.map((activity) => {
    const erasedActivity = eraseActivity(activity, now);
    if (erasedActivity === activity) return activity;
    return { ...erasedActivity, updatedAt: max([now, addMilliseconds(activity.updatedAt, 1)]) };
  });
}
