// Rides at the effort of the athlete's race, and the rides of race week.
import { RACE_GOALS } from '../goals.js';
import { BIKE_WARM_UP, FUELLED_RIDING, FUELLING_NOTE } from './bikeSets.js';
import { defineEnduranceTemplates } from './defineTemplates.js';
import { SHORT_WARM_UP } from './enduranceDefaults.js';

const SHARED_FIELDS = { sport: 'bike', warmUp: BIKE_WARM_UP };
const RACE_EFFORT = { label: 'Race effort', zone: 'race' };
const LONG_RIDE = {
  purpose: 'longRacePace',
  easyTemplateId: 'bike-long',
  leadShare: 0.7,
  filler: FUELLED_RIDING,
};

const RACE_FINISH_GOALS = [
  { goal: 'sprint', counts: [2, 4] },
  { goal: 'olympic', counts: [3, 8] },
  { goal: 'half', counts: [6, 14] },
];

export const BIKE_RACE_TEMPLATES = defineEnduranceTemplates(SHARED_FIELDS, [
  {
    id: 'bike-race-sprint',
    purpose: 'racePace',
    goal: 'sprint',
    title: 'Sprint race-effort repeats',
    description: 'Reach race effort within 20 seconds and hold it in your race position.',
    durationsMin: [15, 120],
    warmUp: SHORT_WARM_UP,
    leadShare: 0.7,
    sets: [{ ...RACE_EFFORT, counts: [3, 9], workMin: 3, restMin: 1 }],
  },
  {
    id: 'bike-race-olympic',
    purpose: 'racePace',
    goal: 'olympic',
    title: 'Olympic race-effort repeats',
    description: 'Strong and even, in your race position. You should feel able to run afterwards.',
    durationsMin: [15, 120],
    warmUp: SHORT_WARM_UP,
    leadShare: 0.7,
    sets: [{ ...RACE_EFFORT, counts: [3, 8], workMin: 5, restMin: 1 }],
  },
  {
    id: 'bike-race-half',
    purpose: 'racePace',
    goal: 'half',
    title: '70.3 race-effort ride',
    description: 'One steady block in your race position. Learn how restrained this effort feels.',
    durationsMin: [15, 120],
    warmUp: SHORT_WARM_UP,
    leadShare: 0.7,
    sets: [{ ...RACE_EFFORT, counts: [3, 9], workMin: 5 }],
  },
  {
    id: 'bike-race-full',
    purpose: 'racePace',
    goal: 'full',
    title: 'Full-distance effort with rises',
    description: 'Lift the effort a little, as on a short hill, then settle straight back.',
    durationsMin: [15, 120],
    warmUp: SHORT_WARM_UP,
    sets: [
      {
        label: 'Race effort with rises',
        counts: [4, 12],
        efforts: [
          { ...RACE_EFFORT, workMin: 5 },
          { label: 'Rise', workMin: 2, zone: 3 },
        ],
      },
    ],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-sprint',
    goal: 'sprint',
    title: 'Long ride with sprint race efforts',
    description: 'Race effort on tired legs. Practise your race fuelling: drink between efforts.',
    durationsMin: [25, 360],
    sets: [{ ...RACE_EFFORT, counts: [2, 5], workMin: 5, restMin: 3 }],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-olympic',
    goal: 'olympic',
    title: 'Long ride with Olympic race efforts',
    description: `Hold your race position through each effort. ${FUELLING_NOTE}`,
    durationsMin: [30, 360],
    sets: [{ ...RACE_EFFORT, counts: [1, 4], workMin: 10, restMin: 4 }],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-half',
    goal: 'half',
    title: 'Long ride with 70.3 race efforts',
    description: `Keep the effort level, uphill too. ${FUELLING_NOTE}`,
    durationsMin: [40, 360],
    sets: [{ ...RACE_EFFORT, counts: [1, 5], workMin: 15, restMin: 5 }],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-full',
    goal: 'full',
    title: 'Long ride at full-distance effort',
    description: `Use the kit and the position that you will race in. ${FUELLING_NOTE}`,
    durationsMin: [30, 360],
    sets: [
      {
        label: 'Race effort with rises',
        counts: [4, 12],
        efforts: [
          { ...RACE_EFFORT, workMin: 12 },
          { label: 'Rise', workMin: 3, zone: 3 },
        ],
      },
    ],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-steady-full',
    goal: 'full',
    title: 'Long ride at a steady race effort',
    description: `Settle in for the day, and lift the effort only for the rises. ${FUELLING_NOTE}`,
    durationsMin: [45, 360],
    levels: [7, 9],
    sets: [
      {
        label: 'Race effort with rises',
        counts: [3, 9],
        efforts: [
          { ...RACE_EFFORT, workMin: 27 },
          { label: 'Rise', workMin: 3, zone: 3 },
        ],
      },
    ],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-tempo-finish',
    title: 'Long ride with a tempo finish',
    description: `Ride patiently, then finish stronger than you started. ${FUELLING_NOTE}`,
    durationsMin: [25, 240],
    leadShare: 1,
    sets: [{ label: 'Tempo finish', counts: [2, 6], workMin: 5, zone: 3 }],
  },
  ...RACE_FINISH_GOALS.map(({ goal, counts }) => ({
    ...LONG_RIDE,
    id: `bike-long-finish-${goal}`,
    goal,
    title: 'Long ride with a race-effort finish',
    description: `End with one unbroken block at race effort. ${FUELLING_NOTE}`,
    durationsMin: [45, 360],
    levels: [6, 9],
    leadShare: 1,
    sets: [{ ...RACE_EFFORT, counts, workMin: 5 }],
  })),
  ...RACE_GOALS.map((goal) => ({
    id: `bike-opener-${goal}`,
    purpose: 'opener',
    goal,
    title: 'Bike openers',
    description: 'Short reminders of race effort, in your race position. Finish wanting more.',
    durationsMin: [15, 40],
    warmUp: SHORT_WARM_UP,
    leadShare: 0.7,
    sets: [
      { ...RACE_EFFORT, counts: [3, 4], workSec: 90, restSec: 90 },
      { label: 'Pick-ups', counts: [2, 3], workSec: 20, zone: 4, restSec: 40 },
    ],
  })),
  {
    id: 'bike-check',
    purpose: 'bikeCheck',
    title: 'Easy spin and bike check',
    description: 'Try every gear and both brakes, check your tyres, then put your feet up.',
    durationsMin: [15, 40],
    easyTemplateId: 'bike-recovery',
    zone: 1,
    warmUp: SHORT_WARM_UP,
    sets: [{ label: 'Pick-ups', counts: [2, 4], workSec: 30, zone: 3, restSec: 90 }],
    filler: { label: 'Light spinning', workMin: 1, zone: 1 },
  },
]);
