// Technique and endurance swims. None has hard minutes, and none needs a float, fins or paddles.
import { defineEnduranceTemplates } from './defineTemplates.js';
import { BEGINNER_SWIM, DRILL, DRILL_WARM_UP } from './swimSets.js';

const DRILL_50 = { ...DRILL, distanceM: 50, restSec: 15 };
const DRILL_25 = { ...DRILL, distanceM: 25, restSec: 30 };

export const SWIM_EASY_TEMPLATES = defineEnduranceTemplates({ sport: 'swim' }, [
  {
    ...BEGINNER_SWIM,
    id: 'swim-first-breathing',
    purpose: 'technique',
    title: 'Breathing basics',
    description:
      'Breathe out steadily under water, then roll to the air with one goggle still wet.',
    durationsMin: [15, 50],
    sets: [
      { ...DRILL_25, label: 'Bubble, bubble, breathe', counts: [4, 6] },
      { ...DRILL_25, label: 'Kick on your side', counts: [2, 6] },
    ],
  },
  {
    ...BEGINNER_SWIM,
    id: 'swim-first-balance',
    purpose: 'technique',
    title: 'Float and reach',
    description: 'Look straight down so that your hips rise. Take more rest whenever you need it.',
    durationsMin: [15, 50],
    sets: [
      { ...DRILL_25, label: 'Push off, glide, then swim', counts: [2, 4] },
      { ...DRILL_25, label: 'Catch-up: hands meet in front', counts: [4, 8] },
    ],
  },
  {
    id: 'swim-catch',
    purpose: 'technique',
    title: 'Catch and pull drills',
    description: 'Tip your fingers down, keep the elbow high and press the water straight back.',
    durationsMin: [25, 90],
    sets: [
      { ...DRILL_50, label: 'Scull out, swim back', counts: [2, 6] },
      { ...DRILL_50, label: 'Closed-fist freestyle', counts: [2, 6] },
      { label: 'Swim with a high elbow', counts: [2, 6], distanceM: 100, zone: 2, restSec: 15 },
    ],
  },
  {
    id: 'swim-rotation',
    purpose: 'technique',
    title: 'Balance and rotation drills',
    description: 'Roll hips and shoulders together while your head stays still.',
    durationsMin: [15, 75],
    sets: [
      { ...DRILL_50, label: 'Kick on your side', counts: [2, 4], restSec: 20 },
      { ...DRILL_50, label: 'Six kicks, three strokes', counts: [4, 8] },
    ],
    filler: { label: 'Swim with the same roll', distanceM: 150, zone: 2, restSec: 20 },
  },
  {
    id: 'swim-stroke-count',
    purpose: 'technique',
    title: 'Stroke-count swim',
    description: 'Count your strokes for a length, then try to take one fewer at the same speed.',
    durationsMin: [15, 90],
    sets: [
      { ...DRILL_50, label: 'Catch-up: hands meet in front', counts: [2, 4] },
      { label: 'Count your strokes', counts: [6, 12], distanceM: 50, zone: 2, restSec: 20 },
    ],
    filler: { label: 'Hold your best count', distanceM: 200, zone: 2, restSec: 20 },
  },
  {
    id: 'swim-breathing',
    purpose: 'technique',
    title: 'Breathing to both sides',
    description: 'On race day the sun or the waves may choose your side, so practise both.',
    durationsMin: [25, 90],
    sets: [
      { ...DRILL_50, label: 'Single arm, change each length', counts: [2, 6] },
      { label: 'Breathe to your weaker side', counts: [4, 6], distanceM: 50, zone: 2, restSec: 15 },
      { label: 'Breathe every third stroke', counts: [2, 4], distanceM: 150, zone: 2, restSec: 20 },
    ],
  },
  {
    id: 'swim-drill-swim',
    purpose: 'technique',
    title: 'Drill into swim',
    description: 'Trail your fingertips along the surface, then keep that loose arm as you swim.',
    durationsMin: [20, 90],
    sets: [
      {
        label: 'Drill, then swim',
        counts: [4, 10],
        restSec: 20,
        efforts: [
          { ...DRILL, label: 'Fingertip drag', distanceM: 50 },
          { label: 'Freestyle', distanceM: 50, zone: 2 },
        ],
      },
    ],
    filler: { label: 'Aerobic freestyle', distanceM: 250, zone: 2, restSec: 20 },
  },
  {
    ...BEGINNER_SWIM,
    id: 'swim-short-repeats',
    purpose: 'endurance',
    title: 'Short easy repeats',
    description: 'Short swims with plenty of rest, so that every length is a calm one.',
    durationsMin: [15, 35],
    levels: [0, 4],
  },
  {
    ...BEGINNER_SWIM,
    id: 'swim-first-100s',
    purpose: 'endurance',
    title: 'Stepping up to 100s',
    description: 'Start each 100 slower than feels natural. Breaststroke a length if you need to.',
    durationsMin: [20, 60],
    sets: [
      { label: 'Settle in', counts: [2, 4], distanceM: 50, zone: 2, restSec: 20 },
      { label: 'Go further', counts: [4, 12], distanceM: 100, zone: 2, restSec: 40 },
    ],
  },
  {
    id: 'swim-easy',
    purpose: 'endurance',
    title: 'Easy swim',
    description: 'Relaxed freestyle. The last repeat should feel like the first.',
    durationsMin: [15, 60],
    leadShare: 0.5,
  },
  {
    id: 'swim-aerobic-400s',
    purpose: 'endurance',
    title: 'Aerobic 400s',
    audience: 'experienced',
    description:
      'Long repeats at an even pace. Check the clock at halfway and match it coming home.',
    durationsMin: [40, 90],
    warmUp: [DRILL_WARM_UP],
    sets: [{ label: 'Even 400s', counts: [3, 8], distanceM: 400, zone: 2, restSec: 30 }],
    filler: { label: 'Smooth 100s', distanceM: 100, zone: 2, restSec: 15 },
  },
  {
    id: 'swim-aerobic-ladder',
    purpose: 'endurance',
    title: 'Aerobic ladder',
    description: 'The swims get longer while the pace stays the same.',
    durationsMin: [30, 90],
    sets: [
      { label: 'First rung', counts: [2, 4], distanceM: 100, zone: 2, restSec: 15 },
      { label: 'Second rung', counts: [1, 3], distanceM: 200, zone: 2, restSec: 20 },
      { label: 'Third rung', counts: [1, 2], distanceM: 300, zone: 2, restSec: 30 },
      { label: 'Top rung', counts: [1, 2], distanceM: 400, zone: 2, restSec: 30 },
    ],
  },
  {
    id: 'swim-short-rest-100s',
    purpose: 'endurance',
    title: 'Aerobic 100s on short rest',
    description: 'Ten seconds is enough to reset your stroke, and short enough to build stamina.',
    durationsMin: [20, 90],
    sets: [{ label: 'Even 100s', counts: [10, 24], distanceM: 100, zone: 2, restSec: 10 }],
  },
  {
    id: 'swim-long-repeats',
    purpose: 'endurance',
    title: 'Long aerobic repeats',
    audience: 'experienced',
    description: 'Think about one part of your stroke at a time to keep your form from fading.',
    durationsMin: [55, 90],
    levels: [3, 9],
    warmUp: [DRILL_WARM_UP],
    sets: [{ label: 'Steady 800s', counts: [2, 4], distanceM: 800, zone: 2, restSec: 45 }],
  },
  {
    id: 'swim-continuous',
    purpose: 'endurance',
    title: 'Continuous swim',
    description: 'One unbroken swim. Start gently, and do not pause at the walls.',
    durationsMin: [20, 50],
    audience: 'experienced',
    levels: [4, 9],
    longFiller: null,
    filler: { label: 'Swim without stopping', distanceM: 50, zone: 2 },
  },
]);
