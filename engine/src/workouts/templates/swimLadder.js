// From not swimming to the race distance: three lessons, then one longer non-stop swim at a time.
import { defineEnduranceTemplates } from './defineTemplates.js';
import { COOL_DOWN } from './enduranceDefaults.js';
import { OPEN_WATER, SAFETY_NOTE } from './swimRace.js';
import { BEGINNER_SWIM, DRILL } from './swimSets.js';

const LESSON_NOTE =
  'Stay where you can stand, with a lifeguard on duty. A few lessons with a teacher help most of all.';

const PRACTICE = { workSec: 40, restSec: 20, zone: 1, targetText: 'Calm and unhurried' };
const SINGLE_LENGTH = {
  label: 'One length at a time',
  distanceM: 25,
  zone: 2,
  restSec: 45,
  targetText: 'Stand up whenever you need to',
};

/** Returns the fields of a swim with a timed warm-up and cool-down, which lengthSet fills. */
function createShallowWaterFields(lengthSet) {
  return {
    audience: 'beginner',
    easyTemplateId: 'swim-lesson-lengths',
    warmUp: [
      { label: 'Warm-up', workMin: 3, zone: 1, targetText: 'Walk in the water and blow bubbles' },
    ],
    coolDown: { ...COOL_DOWN, workMin: 2, targetText: 'Float on your back, or walk' },
    leadSet: lengthSet,
    tempoSet: { ...BEGINNER_SWIM.tempoSet, distanceM: 25 },
    longFiller: null,
    filler: lengthSet,
    leftoverSet: lengthSet,
  };
}

/** In the order of progression. */
const LESSON_ENTRIES = [
  {
    ...createShallowWaterFields({
      ...SINGLE_LENGTH,
      label: 'Glide, stand and repeat',
      restSec: 75,
    }),
    id: 'swim-lesson-floating',
    title: 'Learn to swim: float and glide',
    description: `Breathe out under water, and let the water hold you up. ${LESSON_NOTE}`,
    sets: [
      { ...PRACTICE, label: 'Hold the wall, face in, blow bubbles', counts: [4, 6] },
      { ...PRACTICE, label: 'Float face down, then stand up', counts: [4, 6] },
      { ...PRACTICE, label: 'Float on your back, then stand up', counts: [4, 6] },
    ],
  },
  {
    ...createShallowWaterFields({
      ...SINGLE_LENGTH,
      label: 'Six strokes, then stand',
      restSec: 60,
    }),
    id: 'swim-lesson-breathing',
    title: 'Learn to swim: kick and breathe',
    description: `Kick from the hips, and roll your head to the side for air. ${LESSON_NOTE}`,
    sets: [
      { ...PRACTICE, label: 'Push off, glide and kick', counts: [4, 6] },
      { ...PRACTICE, label: 'Kick at the wall, breathing to the side', counts: [4, 6] },
      { ...PRACTICE, label: 'Stand, lean forward, stroke and breathe', counts: [4, 6] },
    ],
  },
  {
    ...createShallowWaterFields(SINGLE_LENGTH),
    id: 'swim-lesson-lengths',
    title: 'Learn to swim: first lengths',
    description: `Swim slowly in any stroke, and rest until your breathing is calm. ${LESSON_NOTE}`,
  },
];

// The prescription's continuousSwimM replaces distanceM.
const NON_STOP_SET = { label: 'Without stopping', counts: [1, 1], distanceM: 100, zone: 2 };
const OPEN_WATER_SET = { ...NON_STOP_SET, label: 'Without stopping, sighting often' };
const SHORE_SET = { ...BEGINNER_SWIM.filler, label: 'Along the shore, sighting often' };
const BEGINNER_NOTE =
  'Start slower than feels natural. Change stroke if you need to, and keep moving.';

const CONTINUOUS_ENTRIES = [
  {
    ...createShallowWaterFields(SINGLE_LENGTH),
    id: 'swim-non-stop-first',
    title: 'Joining lengths together',
    description: BEGINNER_NOTE,
    leadShare: 0.5,
    sets: [{ ...NON_STOP_SET, distanceM: 50 }],
  },
  {
    ...BEGINNER_SWIM,
    id: 'swim-non-stop-short',
    title: 'A little further without stopping',
    description: BEGINNER_NOTE,
    leadShare: 0.6,
    maxLeadMin: 10,
    leadSet: { ...DRILL, label: 'Catch-up: hands meet in front', distanceM: 25, restSec: 30 },
    sets: [NON_STOP_SET],
  },
  {
    id: 'swim-non-stop',
    title: 'Building to race distance',
    description: 'One unbroken swim, on the way to the distance of your race. Calm and even.',
    sets: [NON_STOP_SET],
    filler: { label: 'Loosen off', distanceM: 100, zone: 2, restSec: 20 },
  },
  {
    ...OPEN_WATER,
    ...BEGINNER_SWIM,
    id: 'swim-open-water-non-stop-short',
    title: 'Along the shore without stopping',
    description: `Stay where you can stand, and roll on to your back if you need to. ${SAFETY_NOTE}`,
    easyTemplateId: 'swim-open-water-first',
    sets: [OPEN_WATER_SET],
    filler: SHORE_SET,
  },
  {
    ...OPEN_WATER,
    id: 'swim-open-water-non-stop',
    title: 'Non-stop open-water swim',
    description: `Let your breathing settle first, then hold one calm rhythm. ${SAFETY_NOTE}`,
    durationsMin: [30, 90],
    sets: [{ ...OPEN_WATER_SET, distanceM: 400 }],
  },
  {
    ...OPEN_WATER,
    id: 'swim-open-water-race-build',
    // Only the open-water stage selects this purpose. The distance follows the level, so that a
    // progression limit on the level shortens it too.
    purpose: 'raceBuild',
    distanceShares: [0.1, 0.12, 0.18, 0.26, 0.38, 0.55, 0.75, 1, 1, 1],
    title: 'Open water: towards race distance',
    description: `One calm, unbroken swim, which grows to the length of your race. ${SAFETY_NOTE}`,
    easyTemplateId: 'swim-open-water-first',
    sets: [OPEN_WATER_SET],
    longFiller: null,
  },
];

export const SWIM_LADDER_TEMPLATES = [
  ...defineEnduranceTemplates(
    { sport: 'swim', purpose: 'learnToSwim', durationsMin: [15, 45] },
    LESSON_ENTRIES,
  ),
  ...defineEnduranceTemplates(
    { sport: 'swim', purpose: 'continuous', isContinuous: true, durationsMin: [15, 90] },
    CONTINUOUS_ENTRIES,
  ),
];
