// Swims that prepare for race day: the full distance, open water and race-week openers.
import { RACE_GOALS } from '../goals.js';
import { defineEnduranceTemplates } from './defineTemplates.js';
import { BEGINNER_SWIM, DRILL } from './swimSets.js';

export const SAFETY_NOTE =
  'Never swim alone: go with a partner or group, with a tow float and a bright cap, near the shore. In cold water, wear a wetsuit, get in slowly, and get out as soon as you shiver or your hands go numb.';

const SIGHTING_SET = {
  label: 'Steady, sighting every 8 strokes',
  distanceM: 200,
  zone: 2,
  restSec: 20,
};

export const OPEN_WATER = {
  purpose: 'openWater',
  equipment: ['openWater'],
  easyTemplateId: 'swim-open-water-easy',
  restLabel: 'Float',
  leadSet: SIGHTING_SET,
  longFiller: { ...SIGHTING_SET, distanceM: 400 },
  filler: SIGHTING_SET,
};

export const SWIM_RACE_TEMPLATES = defineEnduranceTemplates({ sport: 'swim' }, [
  {
    id: 'swim-race-distance',
    purpose: 'raceDistance',
    title: 'Race-distance swim',
    description: 'Swim the whole distance of your race without stopping. Calm and even beats fast.',
    durationsMin: [20, 90],
    easyTemplateId: 'swim-continuous',
    // The prescription's raceSwimM replaces this distance.
    sets: [{ label: 'Race distance, non-stop', counts: [1, 1], distanceM: 1500, zone: 2 }],
    filler: { label: 'Loosen off', distanceM: 100, zone: 2, restSec: 20 },
  },
  {
    ...OPEN_WATER,
    ...BEGINNER_SWIM,
    id: 'swim-open-water-first',
    title: 'Open-water confidence',
    description: `Stay where you can stand, and practise rolling on to your back to rest. ${SAFETY_NOTE}`,
    durationsMin: [15, 50],
    easyTemplateId: 'swim-open-water-first',
    filler: {
      ...SIGHTING_SET,
      label: 'Along the shore, sighting often',
      distanceM: 50,
      restSec: 30,
    },
  },
  {
    ...OPEN_WATER,
    id: 'swim-open-water-easy',
    title: 'Steady open-water swim',
    description: `Enter slowly, let your breathing settle, then find a rhythm. ${SAFETY_NOTE}`,
    durationsMin: [15, 90],
    audience: 'experienced',
    longFiller: null,
    filler: { label: SIGHTING_SET.label, distanceM: 50, zone: 2 },
  },
  {
    ...OPEN_WATER,
    id: 'swim-open-water-sighting',
    title: 'Open-water sighting and turns',
    description: `Lift only your eyes to sight, then turn your head to breathe. ${SAFETY_NOTE}`,
    durationsMin: [20, 90],
    sets: [
      {
        label: 'Sight a landmark every 6 strokes',
        counts: [4, 8],
        distanceM: 100,
        zone: 2,
        restSec: 20,
      },
      {
        ...DRILL,
        label: 'Turn round a buoy or your partner',
        counts: [2, 6],
        distanceM: 50,
        restSec: 20,
      },
    ],
  },
  {
    ...OPEN_WATER,
    id: 'swim-open-water-tempo',
    title: 'Open-water tempo',
    description: `Hold a firm effort and a straight line, sighting as you go. ${SAFETY_NOTE}`,
    durationsMin: [25, 90],
    levels: [1, 9],
    audience: 'experienced',
    leadShare: 0.5,
    sets: [
      {
        label: 'Tempo, sighting every 8 strokes',
        counts: [3, 7],
        distanceM: 200,
        zone: 3,
        restSec: 30,
      },
    ],
  },
  {
    ...OPEN_WATER,
    id: 'swim-open-water-starts',
    title: 'Open-water race starts',
    description: `Start from treading water, then settle and sight. ${SAFETY_NOTE}`,
    durationsMin: [25, 90],
    levels: [1, 9],
    leadShare: 0.5,
    sets: [
      {
        label: 'Start, settle and sight',
        counts: [3, 8],
        restSec: 45,
        efforts: [
          { label: 'Strong', distanceM: 50, zone: 4 },
          { label: 'Steady', distanceM: 100, zone: 2 },
        ],
      },
    ],
  },
  {
    id: 'swim-pool-sighting',
    purpose: 'poolSighting',
    title: 'Sighting practice in the pool',
    description:
      'Put a bottle at the end of the lane and sight it twice a length, eyes just clear.',
    durationsMin: [15, 90],
    sets: [
      {
        ...DRILL,
        label: 'Six strokes head up, then swim',
        counts: [2, 6],
        distanceM: 50,
        restSec: 20,
      },
      {
        label: 'Turn without touching the wall',
        counts: [2, 6],
        distanceM: 100,
        zone: 2,
        restSec: 20,
      },
    ],
    filler: SIGHTING_SET,
  },
  ...RACE_GOALS.map((goal) => ({
    id: `swim-opener-${goal}`,
    purpose: 'opener',
    goal,
    title: 'Swim openers',
    description:
      'A few lengths at race pace to keep your feel for the water. Get out wanting more.',
    durationsMin: [15, 40],
    leadShare: 0.5,
    sets: [
      { label: 'Race pace', counts: [4, 6], distanceM: 50, zone: 'race', restSec: 30 },
      { label: 'Pick-ups', counts: [2, 4], distanceM: 25, zone: 4, restSec: 20 },
    ],
    filler: { label: 'Relaxed freestyle', distanceM: 100, zone: 2, restSec: 20 },
  })),
]);
