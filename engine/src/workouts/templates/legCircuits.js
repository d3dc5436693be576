// Leg circuits replace rides when the athlete has nothing to ride.
import { defineExerciseTemplates } from './defineTemplates.js';
import { BACK_CORE, BRACING_CORE, ROTATION_CORE, STREAMLINE_CORE } from './exerciseBlocks.js';

const SHARED_FIELDS = {
  sport: 'strength',
  purpose: 'legCircuit',
  durationsMin: [15, 40],
};

export const LEG_CIRCUIT_TEMPLATES = defineExerciseTemplates(SHARED_FIELDS, [
  {
    id: 'leg-circuit-endurance',
    title: 'Leg circuit: endurance',
    description: 'Work the cycling muscles at an even rhythm. Keep moving during the rests.',
    main: [
      { exerciseId: 'squat', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'glute-bridge', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'stair-step-up', repetitions: [8, 12], setSec: 90 },
      { exerciseId: 'calf-raise', repetitions: [12, 16], setSec: 60 },
      { exerciseId: 'side-leg-raise', repetitions: [10, 15], setSec: 90 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'leg-circuit-climbing',
    title: 'Leg circuit: climbing',
    description: 'Slow, steady pushes, like a long climb. Keep moving during the rests.',
    main: [
      { exerciseId: 'stair-step-up', repetitions: [10, 16], setSec: 120 },
      { exerciseId: 'single-leg-hinge', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'wall-sit', holdSec: [25, 50], setSec: 90 },
      { exerciseId: 'bent-knee-calf-raise', repetitions: [12, 16], setSec: 60 },
      { exerciseId: 'clamshell', repetitions: [10, 15], setSec: 90 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'leg-circuit-single-leg',
    title: 'Leg circuit: one leg at a time',
    description: 'Even out left and right. Keep moving during the rests.',
    main: [
      { exerciseId: 'split-squat', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'single-leg-hinge', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'side-leg-raise', repetitions: [10, 15], setSec: 90 },
      { exerciseId: 'chair-squat', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'calf-raise', repetitions: [12, 16], setSec: 60 },
    ],
    core: ROTATION_CORE,
  },
  {
    id: 'leg-circuit-hips',
    title: 'Leg circuit: hips and hamstrings',
    description: 'A lighter day for your thighs. Keep moving during the rests.',
    main: [
      { exerciseId: 'glute-bridge', repetitions: [12, 18], setSec: 90 },
      { exerciseId: 'clamshell', repetitions: [10, 15], setSec: 90 },
      { exerciseId: 'reverse-lunge', repetitions: [6, 10], setSec: 90 },
      { exerciseId: 'hamstring-walkout', repetitions: [5, 9], setSec: 90 },
      { exerciseId: 'side-leg-raise', repetitions: [10, 15], setSec: 90 },
    ],
    core: STREAMLINE_CORE,
  },
]);
