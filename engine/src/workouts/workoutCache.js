import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { buildWorkout } from './buildWorkout.js';

/** buildWorkout, run once for each prescription object. The planner and the queries share it. */
export const getWorkout = memoizeByIdentity(buildWorkout);
