// Threshold and speed swims, and the CSS test.
import { defineEnduranceTemplates } from './defineTemplates.js';
import { BEGINNER_SWIM, BUILD_WARM_UP } from './swimSets.js';

const TIME_TRIAL = { targetText: 'Your best even effort' };

export const SWIM_HARD_TEMPLATES = defineEnduranceTemplates({ sport: 'swim', leadShare: 0.5 }, [
  {
    ...BEGINNER_SWIM,
    id: 'swim-first-brisk-50s',
    purpose: 'threshold',
    title: 'Brisk 50s',
    description: 'A little quicker than usual, with enough rest to get your breath back.',
    durationsMin: [15, 45],
    levels: [0, 5],
    sets: [{ label: 'Brisk', counts: [4, 12], distanceM: 50, zone: 3, restSec: 40 }],
  },
  {
    id: 'swim-threshold-50s',
    purpose: 'threshold',
    title: 'Threshold 50s',
    description: 'The pace feels easy at first. The short rest is what makes it work.',
    durationsMin: [15, 50],
    sets: [{ label: 'Threshold', counts: [8, 20], distanceM: 50, zone: 4, restSec: 10 }],
  },
  {
    id: 'swim-threshold-100s',
    purpose: 'threshold',
    title: 'Threshold 100s',
    description: 'Swim every repeat in the same time. Resist going faster on the first two.',
    durationsMin: [25, 90],
    warmUp: [BUILD_WARM_UP],
    sets: [{ label: 'Threshold', counts: [6, 16], distanceM: 100, zone: 4, restSec: 15 }],
  },
  {
    id: 'swim-threshold-200s',
    purpose: 'threshold',
    title: 'Threshold 200s',
    description: 'Longer repeats at threshold. Make the second 100 as quick as the first.',
    durationsMin: [35, 90],
    levels: [3, 9],
    warmUp: [BUILD_WARM_UP],
    sets: [{ label: 'Threshold', counts: [3, 8], distanceM: 200, zone: 4, restSec: 20 }],
  },
  {
    id: 'swim-descending-ladder',
    purpose: 'threshold',
    title: 'Descending swim ladder',
    audience: 'experienced',
    description: 'The repeats get shorter as you tire, so that the pace never has to drop.',
    durationsMin: [45, 90],
    levels: [2, 9],
    warmUp: [BUILD_WARM_UP],
    sets: [
      { label: 'Long', counts: [1, 2], distanceM: 300, zone: 4, restSec: 30 },
      { label: 'Medium', counts: [1, 3], distanceM: 200, zone: 4, restSec: 20 },
      { label: 'Short', counts: [2, 4], distanceM: 100, zone: 4, restSec: 15 },
    ],
  },
  {
    id: 'swim-tempo-400s',
    purpose: 'threshold',
    title: 'Tempo 400s',
    audience: 'experienced',
    description: 'Sustained swimming just below threshold, like the middle of a race.',
    durationsMin: [50, 90],
    levels: [4, 9],
    warmUp: [BUILD_WARM_UP],
    sets: [{ label: 'Tempo', counts: [2, 5], distanceM: 400, zone: 3, restSec: 40 }],
  },
  {
    id: 'swim-fast-25s',
    purpose: 'speed',
    title: 'Fast 25s',
    description: 'One quick length, one lazy length. Speed comes from rhythm, not from thrashing.',
    durationsMin: [15, 60],
    sets: [
      {
        label: 'Fast and easy',
        counts: [6, 16],
        restSec: 20,
        efforts: [
          { label: 'Fast', distanceM: 25, zone: 5 },
          { label: 'Easy', distanceM: 25, zone: 1 },
        ],
      },
    ],
    filler: { label: 'Aerobic freestyle', distanceM: 100, zone: 2, restSec: 20 },
  },
  {
    id: 'swim-fast-50s',
    purpose: 'speed',
    title: 'Fast 50s',
    description: 'Take all of the rest, and stop the set if your stroke falls apart.',
    durationsMin: [25, 90],
    warmUp: [BUILD_WARM_UP],
    sets: [{ label: 'Fast', counts: [6, 16], distanceM: 50, zone: 5, restSec: 30 }],
  },
  {
    id: 'swim-start-and-settle',
    purpose: 'speed',
    title: 'Start fast and settle',
    audience: 'experienced',
    description: 'Rehearse a race start: get clear, then recover your breath without slowing much.',
    durationsMin: [35, 90],
    levels: [4, 9],
    warmUp: [BUILD_WARM_UP],
    sets: [
      {
        label: 'Race starts',
        counts: [2, 6],
        restSec: 45,
        efforts: [
          { label: 'Fast', distanceM: 50, zone: 5 },
          { label: 'Tempo', distanceM: 150, zone: 3 },
        ],
      },
    ],
  },
  {
    id: 'swim-test',
    purpose: 'test',
    title: 'Swim test (400 m and 200 m)',
    description:
      'Push off from the wall and time both swims. Log the two times to set your swim zones.',
    durationsMin: [35, 90],
    leadShare: 1,
    maxLeadMin: 10,
    sets: [
      {
        label: 'Time trials',
        counts: [1, 1],
        efforts: [
          { ...TIME_TRIAL, label: 'First time trial', distanceM: 400, zone: 4 },
          { label: 'Recovery', workMin: 4, zone: 1, targetText: 'Rest or paddle gently' },
          { ...TIME_TRIAL, label: 'Second time trial', distanceM: 200, zone: 5 },
        ],
      },
    ],
    filler: { label: 'Loosen off', distanceM: 100, zone: 2, restSec: 20 },
  },
]);
