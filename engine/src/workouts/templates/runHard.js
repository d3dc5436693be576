// Tempo, threshold and speed runs, and the threshold test.
import { defineEnduranceTemplates } from './defineTemplates.js';
import { SHORT_WARM_UP } from './enduranceDefaults.js';
import { BEGINNER_RUN, RUN_WARM_UP } from './runSets.js';

const SHARED_FIELDS = { sport: 'run', warmUp: RUN_WARM_UP };
const FIRST_EFFORTS = { ...BEGINNER_RUN, durationsMin: [15, 60], levels: [0, 4], leadShare: 1 };

export const RUN_HARD_TEMPLATES = defineEnduranceTemplates(SHARED_FIELDS, [
  {
    ...FIRST_EFFORTS,
    id: 'run-walk-brisk',
    purpose: 'tempo',
    title: 'Run-walk with brisk minutes',
    description: 'A first taste of faster running: purposeful, never breathless.',
    sets: [{ label: 'Brisk running', counts: [3, 10], workMin: 1, zone: 3, restMin: 1 }],
  },
  {
    id: 'run-tempo-fartlek',
    purpose: 'tempo',
    title: 'Tempo fartlek',
    description: 'Ease into each effort and float out of it. It should feel playful.',
    durationsMin: [15, 50],
    warmUp: SHORT_WARM_UP,
    leadShare: 0.7,
    sets: [{ label: 'Tempo', counts: [4, 9], workMin: 2, zone: 3, restMin: 1 }],
  },
  {
    id: 'run-tempo-repeats',
    purpose: 'tempo',
    title: 'Tempo repeats',
    description: 'Comfortably hard: you could say a short sentence, but would rather not.',
    durationsMin: [35, 90],
    sets: [{ label: 'Tempo', counts: [2, 6], workMin: 5, zone: 3, restMin: 1 }],
  },
  {
    id: 'run-tempo-continuous',
    purpose: 'tempo',
    title: 'Steady tempo run',
    description: 'One unbroken effort. Find a rhythm that you could hold for much longer.',
    durationsMin: [35, 90],
    levels: [2, 9],
    sets: [{ label: 'Tempo', counts: [2, 6], workMin: 5, zone: 3 }],
  },
  {
    ...FIRST_EFFORTS,
    id: 'run-walk-strong',
    purpose: 'threshold',
    title: 'Run-walk with strong efforts',
    description: 'Run strongly enough to breathe deeply, then walk until you are ready again.',
    sets: [{ label: 'Strong running', counts: [2, 8], workSec: 90, zone: 4, restSec: 90 }],
  },
  {
    id: 'run-threshold-short',
    purpose: 'threshold',
    title: 'Two-minute threshold repeats',
    description: 'Quick but controlled, with relaxed hands and shoulders.',
    durationsMin: [15, 45],
    warmUp: SHORT_WARM_UP,
    leadShare: 1,
    sets: [{ label: 'Threshold', counts: [3, 9], workMin: 2, zone: 4, restMin: 1 }],
  },
  {
    id: 'run-cruise-intervals',
    purpose: 'threshold',
    title: 'Cruise intervals',
    description: 'Even repeats with a short jog. Running them faster does not make them better.',
    durationsMin: [30, 90],
    sets: [{ label: 'Threshold', counts: [3, 7], workMin: 4, zone: 4, restMin: 1 }],
  },
  {
    id: 'run-threshold-long',
    purpose: 'threshold',
    title: 'Long threshold repeats',
    audience: 'experienced',
    description: 'Choose a flat route, settle early and concentrate through the last two minutes.',
    durationsMin: [50, 90],
    levels: [4, 9],
    sets: [{ label: 'Threshold', counts: [2, 3], workMin: 8, zone: 4, restMin: 2 }],
  },
  {
    id: 'run-progression',
    purpose: 'threshold',
    title: 'Progression repeats',
    description:
      'Change up a gear within each repeat, to practise finishing faster than you start.',
    durationsMin: [40, 90],
    levels: [3, 9],
    sets: [
      {
        label: 'Progression',
        counts: [2, 4],
        restMin: 2,
        efforts: [
          { label: 'Tempo', workMin: 3, zone: 3 },
          { label: 'Threshold', workMin: 3, zone: 4 },
        ],
      },
    ],
  },
  {
    ...FIRST_EFFORTS,
    id: 'run-walk-pick-ups',
    purpose: 'speed',
    title: 'Run-walk with pick-ups',
    description: 'Speed up smoothly for a few seconds, well short of a sprint.',
    sets: [
      {
        label: 'Pick-up',
        counts: [3, 8],
        workSec: 15,
        zone: 4,
        restSec: 45,
        targetText: 'Quick and relaxed',
      },
    ],
  },
  {
    id: 'run-strides',
    purpose: 'speed',
    title: 'Run with strides',
    description: 'Build to a fast, relaxed stride, hold it for a moment and coast down.',
    durationsMin: [15, 75],
    warmUp: SHORT_WARM_UP,
    leadShare: 1,
    sets: [
      {
        label: 'Strides',
        counts: [4, 10],
        workSec: 30,
        zone: 5,
        restSec: 90,
        targetText: 'Fast and relaxed, not a sprint',
      },
    ],
  },
  {
    id: 'run-hill-repeats',
    purpose: 'speed',
    title: 'Hill repeats',
    description: 'Use a moderate slope, or a treadmill at 5%. Run tall and drive your arms.',
    durationsMin: [30, 90],
    levels: [1, 7],
    sets: [
      {
        label: 'Uphill',
        counts: [4, 10],
        workMin: 1,
        zone: 5,
        restMin: 2,
        restLabel: 'Walk or jog down',
        targetText: 'Very hard, with good form',
      },
    ],
  },
  {
    id: 'run-speed-ladder',
    purpose: 'speed',
    title: 'Speed ladder',
    audience: 'experienced',
    description: 'Start near your 5 km race pace and run a touch quicker as the efforts shorten.',
    durationsMin: [30, 90],
    levels: [3, 9],
    sets: [
      { label: 'Long', counts: [1, 3], workMin: 2, zone: 5, restMin: 2 },
      { label: 'Medium', counts: [2, 4], workMin: 1, zone: 5, restMin: 1 },
      { label: 'Short', counts: [2, 4], workSec: 30, zone: 5, restSec: 30 },
    ],
  },
  {
    id: 'run-aerobic-power',
    purpose: 'speed',
    title: 'Three-minute intervals',
    audience: 'experienced',
    description: 'About your 5 km race pace. Stop early if you can no longer hold it.',
    durationsMin: [40, 90],
    levels: [5, 9],
    sets: [{ label: 'Fast', counts: [2, 6], workMin: 3, zone: 5, restMin: 2 }],
  },
  {
    id: 'run-test',
    purpose: 'test',
    title: '30-minute run test',
    description:
      'Use a flat route or a track, and start cautiously. Log your average pace for the 30 minutes to set your run zones.',
    durationsMin: [45, 90],
    leadShare: 1,
    maxLeadMin: 10,
    sets: [
      {
        label: 'Time trial',
        counts: [1, 1],
        workMin: 30,
        zone: 4,
        targetText: 'Your best even effort',
      },
    ],
  },
]);
