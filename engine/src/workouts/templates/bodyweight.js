// Strength without a gym. One replaces a gym template that has the same movement patterns.
import { defineExerciseTemplates } from './defineTemplates.js';
import { BACK_CORE, BRACING_CORE, ROTATION_CORE, STREAMLINE_CORE } from './exerciseBlocks.js';

const SHARED_FIELDS = {
  sport: 'strength',
  purpose: 'bodyweight',
  durationsMin: [15, 30],
};

export const BODYWEIGHT_TEMPLATES = defineExerciseTemplates(SHARED_FIELDS, [
  {
    id: 'bodyweight-foundations',
    title: 'Bodyweight strength foundations',
    description: 'Squat, pull, hinge and push. Lower slowly to make each one count.',
    main: [
      { exerciseId: 'squat', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'prone-pulldown', repetitions: [8, 12], setSec: 60 },
      { exerciseId: 'single-leg-hinge', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'push-up', repetitions: [8, 14], setSec: 90 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'bodyweight-hip-drive',
    title: 'Bodyweight strength for hip drive',
    description: 'Glutes first, then the upper body. Squeeze at the top of each bridge.',
    main: [
      { exerciseId: 'glute-bridge', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'snow-angel', repetitions: [6, 10], setSec: 60 },
      { exerciseId: 'chair-squat', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'pike-push-up', repetitions: [6, 10], setSec: 60 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'bodyweight-stride',
    title: 'Bodyweight strength for your stride',
    description: 'Single-leg and calf strength for a stride that lasts.',
    main: [
      { exerciseId: 'reverse-lunge', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'prone-pulldown', repetitions: [8, 12], setSec: 60 },
      { exerciseId: 'glute-bridge', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'calf-raise', repetitions: [12, 16], setSec: 60 },
    ],
    core: ROTATION_CORE,
  },
  {
    id: 'bodyweight-hills',
    title: 'Bodyweight strength for hills',
    description: 'Climbing strength from hips to ankles.',
    main: [
      { exerciseId: 'stair-step-up', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'snow-angel', repetitions: [6, 10], setSec: 60 },
      { exerciseId: 'hamstring-walkout', repetitions: [5, 9], setSec: 90 },
      { exerciseId: 'bent-knee-calf-raise', repetitions: [12, 16], setSec: 60 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'bodyweight-pedal-power',
    title: 'Bodyweight strength for pedal power',
    description: 'One leg at a time, as on the bike. Lower slowly and push up with intent.',
    main: [
      { exerciseId: 'chair-squat', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'pike-push-up', repetitions: [6, 10], setSec: 60 },
      { exerciseId: 'stair-step-up', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'side-leg-raise', repetitions: [10, 15], setSec: 90 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'bodyweight-balance',
    title: 'Bodyweight strength for balance',
    description: 'Begin with your weaker side and match it with the other.',
    main: [
      { exerciseId: 'split-squat', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'push-up', repetitions: [8, 14], setSec: 90 },
      { exerciseId: 'squat', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'clamshell', repetitions: [10, 15], setSec: 90 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'bodyweight-back-and-hips',
    title: 'Bodyweight strength for back and hips',
    description: 'A stronger upper back and steadier hips.',
    main: [
      { exerciseId: 'prone-pulldown', repetitions: [10, 16], setSec: 90 },
      { exerciseId: 'squat', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'side-leg-raise', repetitions: [10, 15], setSec: 90 },
      { exerciseId: 'bent-knee-calf-raise', repetitions: [12, 16], setSec: 60 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'bodyweight-durability',
    title: 'Bodyweight strength for durability',
    description: 'Longer sets and holds, for posture late in a race.',
    main: [
      { exerciseId: 'snow-angel', repetitions: [8, 14], setSec: 90 },
      { exerciseId: 'wall-sit', holdSec: [30, 55], setSec: 90 },
      { exerciseId: 'calf-raise', repetitions: [15, 24], setSec: 90 },
      { exerciseId: 'clamshell', repetitions: [10, 15], setSec: 90 },
    ],
    core: ROTATION_CORE,
  },
]);
