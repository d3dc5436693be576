// Dryland replaces a swim of the same purpose: shoulder mobility, band pulls, then core.
import { defineExerciseTemplates } from './defineTemplates.js';
import { BACK_CORE, BRACING_CORE, STREAMLINE_CORE } from './exerciseBlocks.js';

const SHARED_FIELDS = {
  sport: 'dryland',
  easyTemplateId: 'dryland-endurance-steady',
  durationsMin: [15, 30],
};

export const DRYLAND_TEMPLATES = defineExerciseTemplates(SHARED_FIELDS, [
  {
    id: 'dryland-technique-catch',
    purpose: 'technique',
    title: 'Dryland technique: the catch',
    description: 'Slow, exact strokes. Use a mirror to check that your elbow stays high.',
    main: [
      { exerciseId: 'band-catch', repetitions: [8, 13], setSec: 60 },
      { exerciseId: 'band-single-pull', repetitions: [6, 10], setSec: 60 },
      { exerciseId: 'band-double-pull', repetitions: [12, 20], setSec: 60 },
      { exerciseId: 'band-external-rotation', repetitions: [6, 10], setSec: 60 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'dryland-technique-finish',
    purpose: 'technique',
    title: 'Dryland technique: the finish',
    description: 'Follow each stroke all the way past your hip, where tired swimmers cut it short.',
    main: [
      { exerciseId: 'band-finish', repetitions: [15, 25], setSec: 60 },
      { exerciseId: 'band-single-pull', repetitions: [6, 10], setSec: 60 },
      { exerciseId: 'band-freestyle-pull', repetitions: [16, 26], setSec: 60 },
      { exerciseId: 'band-pull-apart', repetitions: [10, 15], setSec: 60 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'dryland-technique-posture',
    purpose: 'technique',
    title: 'Dryland technique: shoulder control',
    description: 'Steady shoulder blades give the stroke something to pull against.',
    main: [
      { exerciseId: 'band-external-rotation', repetitions: [6, 10], setSec: 60 },
      { exerciseId: 'band-catch', repetitions: [8, 13], setSec: 60 },
      { exerciseId: 'band-pull-apart', repetitions: [10, 15], setSec: 60 },
      { exerciseId: 'band-freestyle-pull', repetitions: [16, 26], setSec: 60 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'dryland-endurance-steady',
    purpose: 'endurance',
    title: 'Dryland endurance: steady pulls',
    description: 'Long, even sets at your swimming rhythm. Breathe as you would in the water.',
    main: [
      { exerciseId: 'band-freestyle-pull', repetitions: [40, 60], setSec: 120 },
      { exerciseId: 'band-double-pull', repetitions: [15, 20], setSec: 60 },
      { exerciseId: 'band-row', repetitions: [15, 20], setSec: 60 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'dryland-endurance-long',
    purpose: 'endurance',
    title: 'Dryland endurance: long sets',
    description:
      'Each long set is like a few easy lengths. Pause if your elbows drop or your back tires.',
    main: [
      { exerciseId: 'band-freestyle-pull', repetitions: [70, 100], setSec: 180 },
      { exerciseId: 'band-pull-apart', repetitions: [10, 15], setSec: 60 },
      { exerciseId: 'band-finish', repetitions: [20, 30], setSec: 60 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'dryland-endurance-mixed',
    purpose: 'endurance',
    title: 'Dryland endurance: mixed pulls',
    description: 'The pull changes before any one muscle tires, so that the work stays aerobic.',
    main: [
      { exerciseId: 'band-double-pull', repetitions: [30, 45], setSec: 120 },
      { exerciseId: 'band-single-pull', repetitions: [15, 22], setSec: 120 },
      { exerciseId: 'band-finish', repetitions: [20, 30], setSec: 60 },
      { exerciseId: 'band-row', repetitions: [15, 20], setSec: 60 },
    ],
    core: BACK_CORE,
  },
  {
    id: 'dryland-threshold-repeats',
    purpose: 'threshold',
    title: 'Dryland threshold: short repeats',
    description: 'Like threshold 50s: a strong, even rhythm on short rest.',
    main: [
      { exerciseId: 'band-catch', repetitions: [8, 13], setSec: 60 },
      { exerciseId: 'band-freestyle-pull', repetitions: [20, 30], setSec: 60, zone: 4 },
      { exerciseId: 'band-double-pull', repetitions: [15, 20], setSec: 60, zone: 4 },
      { exerciseId: 'band-pull-apart', repetitions: [10, 15], setSec: 60 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'dryland-threshold-sustained',
    purpose: 'threshold',
    title: 'Dryland threshold: sustained pulls',
    description: 'Like threshold 100s: hold the same stroke rate to the end of every set.',
    main: [
      { exerciseId: 'band-single-pull', repetitions: [14, 20], setSec: 120 },
      { exerciseId: 'band-freestyle-pull', repetitions: [40, 60], setSec: 120, zone: 4 },
      { exerciseId: 'band-double-pull', repetitions: [30, 40], setSec: 120, zone: 3 },
    ],
    core: BRACING_CORE,
  },
  {
    id: 'dryland-speed-turnover',
    purpose: 'speed',
    title: 'Dryland speed: fast arms',
    description: 'Short bursts at your highest tidy stroke rate, with full recovery.',
    main: [
      { exerciseId: 'band-double-pull', repetitions: [12, 20], setSec: 60 },
      { exerciseId: 'band-sprint-pull', repetitions: [20, 30], setSec: 60, zone: 5 },
      { exerciseId: 'band-external-rotation', repetitions: [6, 10], setSec: 60 },
    ],
    core: STREAMLINE_CORE,
  },
  {
    id: 'dryland-speed-power',
    purpose: 'speed',
    title: 'Dryland speed: power pulls',
    description: 'A few forceful pulls at a time. End the set as soon as they slow down.',
    main: [
      { exerciseId: 'band-catch', repetitions: [8, 13], setSec: 60 },
      { exerciseId: 'band-power-pull', repetitions: [8, 13], setSec: 60, zone: 5 },
      { exerciseId: 'band-sprint-pull', repetitions: [20, 30], setSec: 60, zone: 5 },
      { exerciseId: 'band-pull-apart', repetitions: [10, 15], setSec: 60 },
    ],
    core: BACK_CORE,
  },
]);
