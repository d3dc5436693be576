import { CORE_PICTURES } from './core.js';
import { DRYLAND_PICTURES } from './dryland.js';
import { HIP_AND_CALF_PICTURES } from './hipsAndCalves.js';
import { MOBILITY_PICTURES } from './mobility.js';
import { PLANK_PICTURES } from './planks.js';
import { SQUAT_AND_LUNGE_PICTURES } from './squatsAndLunges.js';
import { STRETCH_PICTURES } from './stretches.js';
import { UPPER_BODY_PICTURES } from './upperBody.js';

/**
 * Pictures by pictureId. Each has poses (see buildSkeleton), in order, and optionally a view (the
 * default is from the figure's right), fixtures and a grip.
 */
export const PICTURES = {
  ...MOBILITY_PICTURES,
  ...STRETCH_PICTURES,
  ...PLANK_PICTURES,
  ...CORE_PICTURES,
  ...DRYLAND_PICTURES,
  ...UPPER_BODY_PICTURES,
  ...SQUAT_AND_LUNGE_PICTURES,
  ...HIP_AND_CALF_PICTURES,
};
