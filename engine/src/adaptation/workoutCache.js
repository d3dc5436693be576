import { buildWorkout } from '../workouts/buildWorkout.js';
import { memoizeByIdentity } from './memoizeByIdentity.js';

/** buildWorkout, run once for each prescription object: most queries meet the same ones again. */
export const getWorkout = memoizeByIdentity(buildWorkout);
