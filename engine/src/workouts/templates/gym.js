// Gym strength. Each needs two templates with the same movement patterns in bodyweight.js.
// Entries that share patterns are an odd number apart, so that a rotation reaches both substitutes.
import { defineExerciseTemplates } from './defineTemplates.js';
import { BACK_CORE, BRACING_CORE, ROTATION_CORE, STREAMLINE_CORE } from './exerciseBlocks.js';

const SHARED_FIELDS = {
  sport: 'strength',
  purpose: 'strength',
  durationsMin: [15, 55],
  equipment: ['gym'],
};

export const GYM_TEMPLATES = defineExerciseTemplates(SHARED_FIELDS, [
  {
    id: 'gym-foundations',
    title: 'Gym strength foundations',
    description: 'The four basic lifts. Make the first set of each a light one.',
    main: [
      { exerciseId: 'goblet-squat', repetitions: [8, 12], setSec: 120 },
      { exerciseId: 'lat-pulldown', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'romanian-deadlift', repetitions: [8, 12], setSec: 120 },
      { exerciseId: 'bench-press', repetitions: [8, 12], setSec: 90 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'gym-stride',
    title: 'Gym strength for your stride',
    description:
      'Single-leg and calf strength for a stride that lasts. Start each lift with a light set.',
    main: [
      { exerciseId: 'dumbbell-lunge', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'cable-row', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'hip-thrust', repetitions: [8, 12], setSec: 120 },
      { exerciseId: 'weighted-calf-raise', repetitions: [10, 15], setSec: 90 },
    ],
    core: ROTATION_CORE,
  },
  {
    id: 'gym-pedal-power',
    title: 'Gym strength for pedal power',
    description: 'Lower slowly and push up with intent. Start each lift with a light set.',
    main: [
      { exerciseId: 'leg-press', repetitions: [6, 10], setSec: 150 },
      { exerciseId: 'overhead-press', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'box-step-up', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'cable-abduction', repetitions: [10, 14], setSec: 90 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'gym-back-and-hips',
    title: 'Gym strength for back and hips',
    description: 'A stronger pull and steadier hips. Start each lift with a light set.',
    main: [
      { exerciseId: 'lat-pulldown', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'goblet-squat', repetitions: [8, 12], setSec: 120 },
      { exerciseId: 'cable-abduction', repetitions: [10, 14], setSec: 90 },
      { exerciseId: 'seated-calf-raise', repetitions: [10, 15], setSec: 90 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'gym-hills',
    title: 'Gym strength for hills',
    description: 'Climbing strength from hips to ankles. Start each lift with a light set.',
    main: [
      { exerciseId: 'box-step-up', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'straight-arm-pulldown', repetitions: [10, 14], setSec: 90 },
      { exerciseId: 'romanian-deadlift', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'seated-calf-raise', repetitions: [10, 15], setSec: 90 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'gym-hip-drive',
    title: 'Gym strength for hip drive',
    description: 'Glutes first, then the upper body. Start each lift with a light set.',
    main: [
      { exerciseId: 'hip-thrust', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'cable-row', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'leg-press', repetitions: [8, 12], setSec: 120 },
      { exerciseId: 'overhead-press', repetitions: [8, 12], setSec: 90 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'gym-durability',
    title: 'Gym strength for durability',
    description: 'Lighter weights and longer sets, for posture late in a race.',
    main: [
      { exerciseId: 'straight-arm-pulldown', repetitions: [12, 16], setSec: 90 },
      { exerciseId: 'leg-press', repetitions: [12, 16], setSec: 120 },
      { exerciseId: 'weighted-calf-raise', repetitions: [12, 16], setSec: 90 },
      { exerciseId: 'cable-abduction', repetitions: [12, 15], setSec: 90 },
    ],
    core: ROTATION_CORE,
  },
  {
    id: 'gym-balance',
    title: 'Gym strength for balance',
    description:
      'Begin with your weaker side and match it with the other. Keep the first sets light.',
    main: [
      { exerciseId: 'dumbbell-lunge', repetitions: [6, 10], setSec: 120 },
      { exerciseId: 'bench-press', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'goblet-squat', repetitions: [8, 12], setSec: 120 },
      { exerciseId: 'cable-abduction', repetitions: [10, 14], setSec: 90 },
    ],
    core: STREAMLINE_CORE,
  },
]);
