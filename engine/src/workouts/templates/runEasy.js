// Runs with no hard minutes.
import { defineEnduranceTemplates } from './defineTemplates.js';
import { BEGINNER_RUN, RUN_WALK_SET } from './runSets.js';

const LONG_RUN = { purpose: 'long', easyTemplateId: 'run-long' };
const HILL_TARGET = 'Easy breathing: ignore your pace';

export const RUN_EASY_TEMPLATES = defineEnduranceTemplates({ sport: 'run' }, [
  {
    ...BEGINNER_RUN,
    id: 'run-walk-recovery',
    purpose: 'recovery',
    title: 'Gentle run-walk',
    description: 'As much walking as jogging. This one is only to keep your legs moving.',
    durationsMin: [15, 45],
    filler: { ...RUN_WALK_SET, label: 'Gentle jogging', workMin: 1, zone: 1 },
  },
  {
    id: 'run-recovery',
    purpose: 'recovery',
    title: 'Recovery jog',
    description: 'Slower than feels natural, on soft ground if you can find it.',
    durationsMin: [15, 60],
    filler: { label: 'Gentle jogging', workMin: 1, zone: 1 },
  },
  {
    ...BEGINNER_RUN,
    id: 'run-walk-2-1',
    purpose: 'endurance',
    title: 'Run-walk: short runs',
    description: 'Walk before you need to. Run slowly enough to speak in whole sentences.',
    durationsMin: [15, 45],
    levels: [1, 1],
    filler: { ...RUN_WALK_SET, workMin: 2 },
  },
  {
    ...BEGINNER_RUN,
    id: 'run-walk-4-1',
    purpose: 'endurance',
    title: 'Easy run-walk',
    description: 'Keep the running gentle and the walking brisk.',
    durationsMin: [15, 75],
    levels: [0, 4],
  },
  {
    ...BEGINNER_RUN,
    id: 'run-walk-9-1',
    purpose: 'endurance',
    title: 'Run-walk: longer runs',
    description: 'Nearly continuous now. Use each walk to drop your shoulders and reset.',
    durationsMin: [20, 75],
    levels: [3, 6],
    filler: { ...RUN_WALK_SET, workMin: 9 },
  },
  {
    id: 'run-easy',
    purpose: 'endurance',
    title: 'Easy run',
    description: 'Run at a pace where you could hold a conversation. Slower is fine.',
    durationsMin: [15, 90],
  },
  {
    id: 'run-cadence',
    purpose: 'endurance',
    title: 'Quick-feet run',
    description: 'Take slightly shorter, quicker steps without speeding up. Land quietly.',
    durationsMin: [15, 75],
    sets: [
      {
        label: 'Cadence practice',
        counts: [4, 8],
        efforts: [
          { label: 'Quick steps', workMin: 1, zone: 2 },
          { label: 'Natural stride', workMin: 2, zone: 2 },
        ],
      },
    ],
  },
  {
    id: 'run-drills',
    isStrenuous: true,
    purpose: 'endurance',
    title: 'Easy run with form drills',
    description: 'Stop somewhere flat for the drills, then take that tall posture into the run.',
    durationsMin: [25, 75],
    sets: ['High-knee skips', 'Heel flicks', 'Fast, tiny steps'].map((label) => ({
      label,
      counts: [2, 4],
      workSec: 20,
      zone: 2,
      restSec: 40,
      restLabel: 'Walk',
      targetText: 'Light and springy',
    })),
  },
  {
    id: 'run-rolling',
    isStrenuous: true,
    purpose: 'endurance',
    title: 'Easy run on rolling ground',
    description:
      'Shorten your stride uphill and stay light downhill. A treadmill incline works too.',
    durationsMin: [25, 90],
    levels: [1, 7],
    sets: [
      {
        label: 'Gentle ups and downs',
        counts: [3, 8],
        workMin: 5,
        zone: 2,
        targetText: HILL_TARGET,
      },
    ],
  },
  {
    ...BEGINNER_RUN,
    id: 'run-walk-long',
    purpose: 'long',
    title: 'Long run-walk',
    description: 'Time on your feet is the goal. Take every walk break, from the very first.',
    durationsMin: [15, 180],
    levels: [0, 3],
    filler: { ...RUN_WALK_SET, workMin: 3 },
  },
  {
    ...LONG_RUN,
    id: 'run-long',
    title: 'Long run',
    description: 'Start slowly and keep it conversational. Carry a drink beyond an hour.',
    durationsMin: [15, 180],
  },
  {
    ...LONG_RUN,
    id: 'run-long-hills',
    isStrenuous: true,
    title: 'Long run with easy hills',
    audience: 'experienced',
    description: 'Hills or trails in the middle build strong legs. Walk anything steep.',
    durationsMin: [40, 150],
    levels: [1, 6],
    sets: [
      { label: 'Hills or trails', counts: [2, 6], workMin: 10, zone: 2, targetText: HILL_TARGET },
    ],
  },
  {
    ...LONG_RUN,
    id: 'run-long-aid-stations',
    title: 'Long run with aid-station walks',
    description: 'Walk and drink as you will in the race. Beyond an hour, try your race food too.',
    durationsMin: [40, 180],
    levels: [4, 9],
    filler: { ...RUN_WALK_SET, workMin: 14, restLabel: 'Walk and drink' },
  },
]);
